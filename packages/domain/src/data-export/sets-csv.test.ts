import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { buildSetLog } from '../../../../test/support/records/workout.ts';
import { createCatalog, getExercise } from '../exercises/index.ts';
import { formatSetsCsv } from './sets-csv.ts';

const CATALOG = createCatalog([{ ...getExercise('backSquat'), code: 'own1', name: '=Sled push' }]);

test.each([
  [
    { exerciseCode: 'backSquat', reps: 8 },
    { reps: '8', seconds: '' },
  ],
  [
    { exerciseCode: 'hamstringStretch', reps: 30 },
    { reps: '', seconds: '30' },
  ],
  [{ exerciseCode: 'easyRun', distanceM: 5000 }, { distanceM: '5000' }],
  [{ exerciseCode: 'pullUp', assistanceKg: 20 }, { assistanceKg: '20' }],
  [{ exerciseCode: 'own1' }, { exerciseName: "'=Sled push" }],
])('exports %j as %j', (fields, expected) => {
  const csv = formatSetsCsv([buildSetLog(fields)], CATALOG);

  expect(Papa.parse(csv, { header: true }).data).toMatchObject([expected]);
});

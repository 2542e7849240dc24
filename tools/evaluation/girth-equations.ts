// Usage: node tools/evaluation/girth-equations.ts CSV_PATH
// Columns: sex, statureCm, weightKg, and <site>BreadthCm, <site>DepthCm, <site>CircumferenceCm.
import { readFileSync } from 'node:fs';
import { estimateGirthCm, GIRTH_SITES, type GirthSite } from '@fettle/domain/body-scan';
import type { Sex } from '@fettle/domain/profile';
import Papa from 'papaparse';
import { mean } from 'simple-statistics';

type NumericColumn =
  | 'statureCm'
  | 'weightKg'
  | `${GirthSite}${'Breadth' | 'Depth' | 'Circumference'}Cm`;
type Row = { sex: Sex } & Record<NumericColumn, number>;

function formatMeanError(rows: Row[], site: GirthSite, biasCm = 0): string {
  const errorsCm = rows.map((row) => {
    const girthCm = estimateGirthCm(
      site,
      { sex: row.sex, heightCm: row.statureCm, weightKg: row.weightKg },
      { breadthCm: row[`${site}BreadthCm`] + biasCm, depthCm: row[`${site}DepthCm`] + biasCm },
    );
    return Math.abs(girthCm - row[`${site}CircumferenceCm`]);
  });
  return mean(errorsCm).toFixed(2);
}

const [csvPath] = process.argv.slice(2);
if (!csvPath) throw new Error('The CSV_PATH argument is required');
const { data: allRows } = Papa.parse<Row>(readFileSync(csvPath, 'utf8'), {
  header: true,
  dynamicTyping: true,
  skipEmptyLines: true,
});
const femaleRows = allRows.filter((row) => row.sex === 'female');
const maleRows = allRows.filter((row) => row.sex === 'male');
const unspecifiedRows = allRows.map((row): Row => ({ ...row, sex: 'unspecified' }));

console.log(`Mean absolute error in cm, for ${femaleRows.length} women and ${maleRows.length} men`);
console.table(
  GIRTH_SITES.map((site) => ({
    site,
    female: formatMeanError(femaleRows, site),
    male: formatMeanError(maleRows, site),
    unspecified: formatMeanError(unspecifiedRows, site),
    'widths +2 cm': formatMeanError(allRows, site, 2),
  })),
);

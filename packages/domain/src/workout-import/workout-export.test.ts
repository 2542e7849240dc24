import { describe, expect, test } from 'vitest';
import {
  buildStrongCsv,
  HEVY_HEADER,
  repeatWorkout,
  type StrongRow,
} from '../../../../test/support/workout-exports.ts';
import { parseWorkoutExport } from './workout-export.ts';

function parseText(text: string) {
  return parseWorkoutExport(text, { unitSystem: 'metric' });
}

function parseRows(...rows: StrongRow[]) {
  return parseText(buildStrongCsv(rows));
}

function listSets({ workouts }: ReturnType<typeof parseText>) {
  return workouts.flatMap(({ exercises }) => exercises).flatMap(({ sets }) => sets);
}

describe('layouts', () => {
  test.each([
    ['Strong without a unit', buildStrongCsv([{}]), 45.36],
    [
      'Strong in German',
      buildStrongCsv(
        [{}],
        'Datum,Workout-Name,Dauer,Name der Übung,Reihenfolge festlegen,Gewicht,Wiederh.,Entfernung,Sekunden,Notizen,Workout-Notizen,RPE',
      ),
      45.36,
    ],
    [
      'Strong with the unit in the header',
      'Workout #;Date;Workout Name;Duration (sec);Exercise Name;Set Order;Weight (kg);Reps\n7;2027-01-05 18:05:00;Legs;3840;Squat (Barbell);1;82,5;5',
      82.5,
    ],
    [
      'Strong with a unit column',
      'Date;Workout Name;Exercise Name;Set Order;Weight;Weight Unit;Reps\n2027-01-05 18:05:00;Legs;Squat (Barbell);1;80;kg;5',
      80,
    ],
    [
      'the oldest Strong',
      'Date,Workout Name,Exercise Name,Set Order,kg,Reps,km,Seconds,Notes\n2027-01-05 18:05:00,Legs,Squat,0,80.0,5,0.0,0,""',
      80,
    ],
    [
      'Hevy',
      `${HEVY_HEADER}\nLegs,"5 Jan 2027, 18:05","5 Jan 2027, 19:09",,Squat (Barbell),,,0,normal,225,5,,,`,
      102.06,
    ],
  ])('reads %s for a member who uses pounds', (_layout, text, expectedKg) => {
    expect(parseWorkoutExport(text, { unitSystem: 'imperial' }).workouts).toMatchObject([
      {
        name: 'Legs',
        startTime: '2027-01-05T18:05',
        exercises: [{ code: 'backSquat', sets: [{ reps: 5, kg: expect.closeTo(expectedKg) }] }],
      },
    ]);
  });

  test.each([
    ['a byte order mark', (text: string) => `\ufeff${text}`],
    ['CRLF line endings', (text: string) => text.replaceAll('\n', '\r\n')],
    ['tabs', (text: string) => text.replaceAll(',', '\t')],
    ['a title', (text: string) => `My workouts\n\n${text}`],
    ['blank rows', (text: string) => `${text}\n,,,\n\n`],
  ])('gives the same result with %s', (_change, changeText) => {
    const text = buildStrongCsv([{}, { reps: 4 }]);

    expect(parseText(changeText(text))).toEqual(parseText(text));
  });

  test('loses no row where a chunk ends inside a quoted note', () => {
    const rows = repeatWorkout(1000, [{ note: 'One,\n"two"\nthree'.repeat(20) }]);

    expect(listSets(parseText(buildStrongCsv(rows)))).toHaveLength(1000);
  });
});

describe('dates', () => {
  test.each([
    '2026-02-13 18:05',
    '13 Feb 2026, 18:05',
    'Feb 13, 2026, 6:05\u202fPM',
    '13 de fev. de 2026, 18:05',
    '13 févr. 2026, 18:05',
    '2026年2月13日 18:05',
    '13.02.2026 18:05',
    '2/13/26 6:05 PM',
  ])('reads %s', (date) => {
    expect(parseRows({ date }).workouts[0]?.startTime).toBe('2026-02-13T18:05');
  });

  test('takes the order of day and month from another row', () => {
    const { workouts } = parseRows({ date: '02/03/2026 18:05' }, { date: '02/13/2026 18:05' });

    expect(workouts[0]?.startTime).toBe('2026-02-03T18:05');
  });

  test.each([
    ['45s', 0],
    ['38min', 38],
    ['2h 18m', 138],
    ['1小时13分钟', 73],
    ['3840', 64],
    ['3,840', 64],
  ])('reads the duration %s as %d minutes', (duration, expected) => {
    expect(parseRows({ duration }).workouts[0]?.durationMin).toBe(expected);
  });
});

describe('sets', () => {
  test.each([
    [{ setOrder: 'W' }, { kind: 'warmUp' }],
    [{ setOrder: 'D' }, { kind: 'drop' }],
    [{ setOrder: 'F' }, { kind: 'working' }],
    [{ rpe: '' }, { rpe: null }],
    [{ rpe: 8.5 }, { rpe: 9 }],
    [
      { exercise: 'Pull Up (Assisted)', weight: 20 },
      { kg: 0, assistanceKg: 20 },
    ],
    [
      { reps: 0, distance: 5.123, seconds: 1500 },
      { distanceM: 5123, seconds: 1500 },
    ],
  ])('reads %j as %j', (row, expected) => {
    expect(listSets(parseRows(row))).toMatchObject([expected]);
  });

  test('a rest timer is neither a set nor a skipped row', () => {
    const restRow = { setOrder: 'Ruhezeit', weight: 0, reps: 0, seconds: 90 };

    expect(parseRows({}, restRow)).toEqual(parseRows({}));
  });

  test('joins the notes of a workout in one line', () => {
    const { workouts } = parseRows(
      { workoutNote: 'Slept\\nbadly', note: 'Belt' },
      { note: 'Belt' },
    );

    expect(workouts[0]?.note).toBe('Slept badly · Squat (Barbell): Belt');
  });

  test.each([
    [{ reps: 3310 }, 'has 3,310 reps'],
    [{ reps: 0 }, 'has no reps, time or distance'],
    [{ weight: 900 }, 'has a weight of 900 kg'],
    [{ weight: -5 }, 'has a negative number'],
    [{ weight: 'heavy' }, 'has “heavy” as its weight'],
    [{ date: '2027-02-30 18:05' }, 'has “2027-02-30 18:05” as its date and time'],
  ])('skips %j with a reason', (row, reason) => {
    expect(parseRows({}, row).skippedRows).toEqual([{ rowNumber: 3, reason }]);
  });

  test('skips the 101st set of an exercise', () => {
    const { skippedRows } = parseRows(...Array.from({ length: 101 }, () => ({})));

    expect(skippedRows).toMatchObject([{ rowNumber: 102 }]);
  });
});

test.each([
  ['another kind of file', 'Name,Price\nTea,2', /isn’t a workout export/],
  ['a missing column', 'Date,Workout Name,Exercise Name,Set Order,Reps\n', /no weight column/],
  ['ambiguous dates', buildStrongCsv([{ date: '02/03/2026 18:05' }]), /day from the month/],
  ['dates without a time', buildStrongCsv([{ date: '2026-02-03' }]), /time of day/],
  ['another encoding', buildStrongCsv([{ title: 'R\ufffdcken' }]), /UTF-8/],
  ['an unclosed quotation mark', `${buildStrongCsv([{}])}\n"2027`, /row 3 is never closed/],
  ['over 20 MB', ' '.repeat(20_000_001), /over 20 MB/],
])('rejects %s', (_problem, text, message) => {
  expect(() => parseText(text)).toThrow(message);
});

describe('a unit in a number cell', () => {
  test.each([
    [{ weight: '80 kg' }, { kg: 80 }],
    [{ weight: '82,5KG' }, { kg: 82.5 }],
    [{ weight: '225 lbs.' }, { kg: expect.closeTo(102.06) }],
    [{ reps: '8 reps' }, { reps: 8 }],
    [{ seconds: '45s' }, { seconds: 45 }],
    [{ seconds: '1.5 min' }, { seconds: 90 }],
    [{ distance: '400 m' }, { distanceM: 400 }],
  ])('%j is read as %j', (row, expected) => {
    expect(listSets(parseRows(row))).toMatchObject([expected]);
  });

  test('does not apply to other rows', () => {
    expect(listSets(parseRows({ weight: '225 lb' }, { weight: 100 }))[1]).toMatchObject({
      kg: 100,
    });
  });

  test('is rejected if it measures another quantity', () => {
    expect(parseRows({}, { weight: '5 km' }).skippedRows).toEqual([
      { rowNumber: 3, reason: 'has “5 km” as its weight' },
    ]);
  });
});

import { describe, expect, test } from 'vitest';
import {
  buildCalibration,
  buildDumbbellInventory,
  buildExerciseSetting,
  buildInventory,
  buildLoadContext,
  buildPerformance,
  prescribeLift,
  repeatSet,
  trainLift,
} from '../../../../../test/support/load-context.ts';
import { POUND, toMetricValue } from '../../common/index.ts';
import { getExercise } from '../../exercises/index.ts';
import { formatLoad, type SetLog } from '../../training-records/index.ts';
import { listInventoryOffers } from './inventory-offers.ts';

const PRESS = { code: 'dumbbellBenchPress', targetReps: 10 };

describe('available loads', () => {
  test('a rack in 2 kg steps gives 10, 12 and 14 kg', () => {
    const member = { inventory: buildInventory({ dumbbells: { type: 'rack', stepKg: 2 } }) };
    const workouts = [buildPerformance({ ...PRESS, targetKg: 8 })];

    const { prescriptions } = trainLift(PRESS, [repeatSet(), repeatSet()], { member, workouts });

    expect(prescriptions.map(({ targetKg }) => targetKg)).toEqual([10, 12, 14]);
  });

  test('26 weeks with only 5 kg dumbbells add reps, then a harder variant', () => {
    const member = { inventory: buildDumbbellInventory([5]) };

    const { prescriptions } = trainLift(
      PRESS,
      Array.from({ length: 26 }, () => repeatSet()),
      { member },
    );

    expect([0, 1, 10, 11].map((index) => prescriptions[index])).toMatchObject([
      { targetKg: 5, targetReps: 10 },
      { targetKg: 5, targetReps: 11 },
      { targetKg: 5, targetReps: 20 },
      { code: 'pushUp' },
    ]);
  });

  test('a miss at 135 lb with 5 lb plates gives 125 lb', () => {
    const inventory = buildInventory({
      units: 'imperial',
      smallestPlateKg: toMetricValue(5, POUND),
    });
    const workout = buildPerformance(
      { targetKg: toMetricValue(135, POUND) },
      { sets: [{ reps: 6 }] },
    );

    const { targetKg } = prescribeLift({}, { member: { inventory }, workouts: [workout] });

    expect(formatLoad(targetKg, 'imperial')).toBe('125 lb');
  });

  test('a 15 kg bar is the first load', () => {
    expect(
      prescribeLift({}, { member: { inventory: buildInventory({ barKg: 15 }) } }).targetKg,
    ).toBe(15);
  });

  test('the steps of a calibrated load count from the bar', () => {
    const member = { inventory: buildInventory({ barKg: 7, smallestPlateKg: 2.5 }) };

    expect(prescribeLift({}, { member, calibrations: [buildCalibration()] }).targetKg).toBe(52);
  });

  test.each(['kettlebellSquat', 'kettlebellPress'])('%s rises from 16 to 20 kg', (code) => {
    const workouts = [buildPerformance({ code, targetKg: 16 })];

    expect(prescribeLift({ code }, { workouts }).targetKg).toBe(20);
  });

  test.each([
    ['legPress', { stepKg: 7 }, 49],
    ['backSquat', { maxLoadKg: 42 }, 42],
    ['kettlebellSquat', { stepKg: 7 }, 49],
    ['dumbbellRow', { stepKg: 6 }, 48],
  ])('an inventory keeps the setting of %s, %j', (code, setting, expected) => {
    const options = {
      member: { inventory: buildInventory() },
      settings: [buildExerciseSetting({ id: code, ...setting })],
      workouts: [buildPerformance({ code, targetKg: 42 })],
    };

    expect(prescribeLift({ code }, options).targetKg).toBe(expected);
  });
});

describe('two locations', () => {
  const member = { homeInventory: buildDumbbellInventory([5, 8]) };
  const gymWorkout = buildPerformance({ ...PRESS, targetKg: 10 });
  const atHome = trainLift(PRESS, [repeatSet()], {
    member,
    workouts: [gymWorkout],
    checkIns: ['atHome'],
  });

  test('lighter weights at home get more reps', () => {
    expect(atHome.prescriptions[0]).toMatchObject({ targetKg: 8, targetReps: 20 });
  });

  test('a workout with the heaviest weights at home leaves the gym target unchanged', () => {
    const { workouts, today } = atHome;

    expect(prescribeLift(PRESS, { member, workouts, today }).targetKg).toBe(12.5);
  });
});

describe('offers after a lighter workout', () => {
  function listOffers(code: string, targetKg: number, set: Partial<SetLog>) {
    const workouts = [buildPerformance({ code, targetKg }, { sets: repeatSet(set) })];
    return {
      workouts,
      offers: listInventoryOffers(getExercise(code), buildLoadContext({ workouts })),
    };
  }

  test.each([
    ['dumbbellRow', 12.5, 12, 'Mine go up in steps of 2 kg', { targetKg: 14 }],
    ['dumbbellRow', 7.5, 5, '5 kg is my heaviest', { targetKg: 5, targetReps: 9 }],
    ['kettlebellRow', 16, 14, 'Add 14 kg to my weights', { targetKg: 14 }],
    ['latPulldown', 62.5, 60, '60 kg is my heaviest', { targetKg: 60, targetReps: 9 }],
    ['benchPress', 20, 15, 'My bar weighs 15 kg', { targetKg: 15 }],
  ])(
    '%s with a target of %d kg lifted at %d kg follows "%s"',
    (code, targetKg, kg, label, expected) => {
      const { workouts, offers } = listOffers(code, targetKg, { kg });

      const { inventory, setting } = offers.find((offer) => offer.label === label)!;

      const settings = [buildExerciseSetting({ id: code, ...setting })];
      expect(prescribeLift({ code }, { workouts, settings, member: { inventory } })).toMatchObject(
        expected,
      );
    },
  );

  test.each([{ kg: 10, rpe: 9 }, { kg: 10, rpe: null }, { kg: 12.5 }])(
    'sets of %j get no offer',
    (set) => {
      expect(listOffers('dumbbellRow', 12.5, set).offers).toEqual([]);
    },
  );
});

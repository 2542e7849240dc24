import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { advanceTimers, pressButton, pressControl, renderApp, typeText } from '../support/app.tsx';
import { addExercise, setSwitch, submitTargets } from './support.ts';

const REST_SECONDS = 2;

interface Lift {
  name: string;
  reps: number;
  kg: number;
  /** Present for an exercise that the member creates. */
  muscle?: string;
  isLinkedToNext?: boolean;
}

const SPLIT: { name: string; weekday: string; date: string; lifts: Lift[] }[] = [
  {
    name: 'Heavy upper',
    weekday: 'Mon',
    date: '2027-01-04',
    lifts: [
      { name: 'Bench press', reps: 5, kg: 100, isLinkedToNext: true },
      { name: 'Barbell row', reps: 6, kg: 80 },
    ],
  },
  {
    name: 'Heavy lower',
    weekday: 'Tue',
    date: '2027-01-05',
    lifts: [{ name: 'Back squat', reps: 3, kg: 140 }],
  },
  {
    name: 'Light upper',
    weekday: 'Thu',
    date: '2027-01-07',
    lifts: [{ name: 'Bench press', reps: 12, kg: 60 }],
  },
  {
    name: 'Light lower',
    weekday: 'Fri',
    date: '2027-01-08',
    lifts: [{ name: 'Belt squat', reps: 10, kg: 90, muscle: 'Quads' }],
  },
];

async function createExercise(name: string, muscle: string) {
  await pressButton('Add an exercise');
  await typeText('Search exercises', name);
  await pressButton(`Create “${name}”`);
  await pressControl('checkbox', muscle);
  await pressButton('Save exercise');
}

async function createRoutine(name: string, weekday: string, lifts: Lift[]) {
  await pressButton('New');
  await typeText('Name', name);
  await pressControl('checkbox', weekday);
  for (const lift of lifts) {
    await (lift.muscle ? createExercise(lift.name, lift.muscle) : addExercise(lift.name));
  }
  for (const lift of lifts) {
    await pressButton(new RegExp(lift.name));
    if (lift.isLinkedToNext) await setSwitch('Superset with the next', true);
    await submitTargets({ Sets: 2, Reps: lift.reps, Load: lift.kg, Rest: REST_SECONDS });
  }
  await pressButton('Save');
}

/** Logs today's workout with one tap a set, and rates it on the summary. */
async function logWorkout(lifts: Lift[]) {
  await pressButton('Start workout');
  for (let setIndex = 0; setIndex < 2 * lifts.length; setIndex++) {
    await pressButton('Log set');
    await advanceTimers((REST_SECONDS + 1) * 1000);
  }
  await pressButton('Finish workout');
  for (let index = 0; index < lifts.length; index++) await pressControl('radio', 'Effort 7');
}

test('a lifter sets up a four-day split, logs it with one tap a set, and gets every next load', async () => {
  const phone = await renderApp('/plan', { currentTime: '2027-01-04T08:00' });
  for (const { name, weekday, lifts } of SPLIT) await createRoutine(name, weekday, lifts);
  for (const { date, lifts } of SPLIT) {
    jest.setSystemTime(new Date(`${date}T18:00`));
    await phone.launchApp('/');
    await logWorkout(lifts);
  }

  jest.setSystemTime(new Date('2027-01-11T08:00'));
  await phone.launchApp('/plan');
  for (const { name } of SPLIT) await pressButton(new RegExp(`${name}.* min`));

  expect(screen.getAllByText(/^2 × /).map(({ children }) => children[0])).toEqual([
    '2 × 5 · 102.5 kg',
    '2 × 6 · 82.5 kg',
    '2 × 3 · 145 kg',
    '2 × 12 · 62.5 kg',
    '2 × 10 · 95 kg',
  ]);
});

import type { SessionExercise, SetLog } from '@fettle/domain/training-records';
import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildSessionExercise } from '../../support/records/workout.ts';
import { advanceTimers, pressButton, pressControl, renderApp, typeText } from '../support/app.tsx';
import { openWorkout, pressAndWait } from '../workout/support.ts';
import { listSetLogs, sayCommands } from './support.ts';

function buildSingleSet(code: string, overrides: Partial<SessionExercise> = {}) {
  return buildSessionExercise({ code, targetSets: 1, targetKg: 0, restSeconds: 0, ...overrides });
}

const PLANK = buildSingleSet('plank', { targetReps: 20 });
const WALK = buildSingleSet('briskWalk', { targetReps: 480, role: 'conditioning' });

function omitOrigin(set: SetLog) {
  return { ...set, id: '', sessionId: '', at: '', updatedAt: '', loggedVia: '' };
}

test('a workout by voice stores the same sets as the same workout by touch', async () => {
  const exercises = [
    buildSingleSet('backSquat', { targetKg: 60, restSeconds: 90 }),
    buildSingleSet('pullUp'),
    buildSingleSet('pushUp'),
    buildSingleSet('dip'),
    PLANK,
    WALK,
  ];
  const touchPhone = await openWorkout({ exercises });
  await typeText('Reps', '9');
  await pressAndWait('Log set');
  await pressControl('radio', /^Effort 7/);
  await pressButton(/^Set 1 logged/);
  await pressButton('Add a drop set');
  await pressButton('Save');
  await pressAndWait('Skip rest');
  await pressButton('Add assistance');
  await typeText('Assistance', '20');
  await pressAndWait('Log set');
  await pressAndWait('Skip exercise');
  await pressButton('Add weight');
  await pressAndWait('Log set');
  await pressAndWait('Start timer');
  await advanceTimers(20_000);
  await pressAndWait('Log set');
  await pressButton('Add distance');
  await typeText('Distance', '0,8');
  await pressAndWait('Log set');
  const touchSets = await listSetLogs(touchPhone);
  await screen.unmount();

  const voicePhone = await openWorkout({ exercises });
  await sayCommands(voicePhone, '9 reps', 'effort 7', 'drop set 9 reps', 'skip rest');
  await sayCommands(
    voicePhone,
    '8 reps 20 assistance',
    'skip this exercise',
    '8 reps plus 2.5',
    'start',
  );
  await advanceTimers(20_000);
  await sayCommands(voicePhone, 'log set', 'log 800 metres');
  const voiceSets = await listSetLogs(voicePhone);

  expect(touchSets).toHaveLength(6);
  expect(voiceSets.map(omitOrigin)).toEqual(touchSets.map(omitOrigin));
});

test('"log set" logs the typed values', async () => {
  const phone = await openWorkout();
  await typeText('Reps', '10');
  await typeText('Load', '70');
  await pressControl('radio', /^Effort 7/);

  await sayCommands(phone, 'log set');

  expect(await listSetLogs(phone)).toMatchObject([{ reps: 10, kg: 70, rpe: 7 }]);
});

test('a correction changes the last set', async () => {
  const phone = await openWorkout();

  await sayCommands(phone, 'log set', 'oops that was 9 reps');

  expect(await listSetLogs(phone)).toMatchObject([{ reps: 9, kg: 60 }]);
});

describe('with the set timer', () => {
  test('"log set" logs the elapsed seconds', async () => {
    const phone = await openWorkout({ exercises: [PLANK] });
    await sayCommands(phone, 'start');
    await advanceTimers(4000);

    await sayCommands(phone, 'log set');

    expect(await listSetLogs(phone)).toMatchObject([{ reps: 4 }]);
  });

  test('"start" counts down from the typed time', async () => {
    const phone = await openWorkout({ exercises: [WALK] });
    await typeText('Time', '20');
    await sayCommands(phone, 'start');
    phone.services.clock.advanceTime(1_200_000);
    await advanceTimers(1000);

    await sayCommands(phone, 'log set');

    expect(await listSetLogs(phone)).toMatchObject([{ reps: 1200 }]);
  });

  test('"I’m done" twice logs one set and continues the workout', async () => {
    const phone = await openWorkout({ sets: [{}] });

    await sayCommands(phone, 'start', 'I’m done', 'I’m done');

    expect(screen.getByText('Up next · Set 3 of 3')).toBeOnTheScreen();
  });

  test('"other side" restarts the countdown', async () => {
    const phone = await openWorkout({ exercises: [{ ...PLANK, code: 'sidePlank' }] });
    await sayCommands(phone, 'start');
    await advanceTimers(20_000);

    await sayCommands(phone, 'other side');

    expect(screen.getByText('0:20')).toBeOnTheScreen();
  });

  test('the coach speaks once the time is up', async () => {
    const phone = await openWorkout({ exercises: [PLANK] });
    await sayCommands(phone, 'start');

    await advanceTimers(21_000);

    expect(phone.services.speechSynthesizer.spokenTexts.at(-1)).toBe('Time’s up. Say log set');
  });

  test('a reply is shown with a vibration', async () => {
    const phone = await openWorkout({ exercises: [PLANK] });
    await pressAndWait('Start timer');

    await sayCommands(phone, '10 reps');

    expect(screen.getByText(/^Not logged/)).toBeVisible();
    expect(phone.services.playedCues).toEqual(['caption']);
  });
});

describe('undo', () => {
  test.each(['I have a cold', 'skip this exercise', 'actually 9 reps', 'log set'])(
    'reverses "%s" and keeps the set before it',
    async (command) => {
      const phone = await openWorkout({ sets: [{}] });

      await sayCommands(phone, command, 'undo');

      expect(screen.getByRole('heading', { name: 'Set 2 of 3' })).toBeOnTheScreen();
      expect(await listSetLogs(phone)).toMatchObject([{ reps: 8 }]);
    },
  );

  test('reverses a check-in by touch after a restart', async () => {
    const phone = await openWorkout();
    await sayCommands(phone, 'I have a cold');
    await phone.restartApp();

    await pressButton('Workout overview');
    await pressButton('Undo check-in');
    await pressButton('Close');

    expect(screen.getByLabelText('Load')).toHaveDisplayValue('60');
  });

  test('removes one check-in by its chip and keeps the later one', async () => {
    const phone = await openWorkout({ intensity: 'moderate' });
    await sayCommands(phone, 'sore legs', 'I’m tired');

    await pressButton('Workout overview');
    await pressControl('checkbox', 'Sore legs');
    await pressButton('Close');

    expect(screen.getByLabelText('Load')).toHaveDisplayValue('47.5');
  });
});

test('a cold during a workout keeps the day’s next workout gentle', async () => {
  const phone = await renderApp('/', { profile: { trainingWeekdays: ['thursday'] } });
  await pressAndWait('Start workout');

  await sayCommands(phone, 'log set', 'I have a cold', 'finish', 'finish');
  await phone.launchApp('/');

  expect(await screen.findByText('Gentle mobility')).toBeOnTheScreen();
});

test('a tap on Tired says when the workout is already at its lightest', async () => {
  await openWorkout({ intensity: 'low' });
  await pressButton('Workout overview');

  await pressControl('checkbox', 'Tired');

  expect(screen.getByText('Today’s session is already at its lightest.')).toBeOnTheScreen();
});

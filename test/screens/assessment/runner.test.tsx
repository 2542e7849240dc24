import { createUpsert } from '@fettle/domain/sync';
import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildCalibration } from '../../support/load-context.ts';
import { advanceTimers, pressButton, pressControl, renderApp, typeText } from '../support/app.tsx';
import { listStoredResults, saveEntry } from './support.ts';

const LEAD_IN_MS = 5000;

describe('entry', () => {
  test('zero push-ups are saved and scored', async () => {
    const phone = await renderApp('/tests/pushUp');
    await saveEntry('Your count', '0');

    expect(await listStoredResults(phone)).toMatchObject([
      { rawValue: 0, score: 1, cameraVerified: false },
    ]);
  });

  test('a negative reach is entered without a minus key, in the member’s units', async () => {
    const phone = await renderApp('/tests/sitAndReach', { profile: { units: 'imperial' } });
    await pressControl('radio', 'Short of toes');
    await saveEntry('Distance from your toes', '1,5');

    expect(await listStoredResults(phone)).toMatchObject([{ rawValue: -3.81 }]);
  });

  test('an implausible count shows the accepted range', async () => {
    await renderApp('/tests/pushUp');
    await saveEntry('Your count', '220');

    expect(screen.getByText('Enter 0 to 150 push-ups')).toBeOnTheScreen();
  });

  test('correcting one field clears the error that it caused in another', async () => {
    const phone = await renderApp('/tests/sitAndReach');
    await saveEntry('Distance from your toes', '5');
    await saveEntry('Distance from your toes', '0');

    expect(await listStoredResults(phone)).toMatchObject([{ rawValue: 0 }]);
  });

  test('an invalid walk entry is also reported beside the save button', async () => {
    await renderApp('/tests/vo2Max');
    await pressButton(/1-mile walk/);
    await pressButton('Save');

    expect(screen.getByText('Check your figures below the steps.')).toBeOnTheScreen();
  });

  test('a link prefills the waist', async () => {
    await renderApp('/tests/waistToHeightRatio?waistCm=84');

    expect(screen.getByText('Your result: 0.47 × height')).toBeOnTheScreen();
  });

  test('a waist that is saved from a scan is marked in the history', async () => {
    const phone = await renderApp('/tests/waistToHeightRatio?waistCm=84');
    await pressButton('Save');
    await phone.launchApp('/areas/bodyComposition');

    expect(screen.getByLabelText('From a body scan')).toBeOnTheScreen();
  });

  test('the weight of a BMI test becomes the current weight', async () => {
    const phone = await renderApp('/tests/bmi', { profile: { weightKg: 85 } });
    await saveEntry('Weight', '79');

    expect((await phone.openStoredSession()).store.getProfile()?.weightKg).toBe(79);
  });

  test('a bench press calibration is offered as a test and prefills it', async () => {
    const calibration = buildCalibration({ exerciseCode: 'benchPress', weightKg: 75, reps: 6 });
    const phone = await renderApp('/areas/strength', {
      changes: [createUpsert('calibrations', calibration)],
    });
    await pressButton(/Score 75 kg × 6 from your calibration/);
    await pressButton('Save');

    expect(await listStoredResults(phone)).toMatchObject([{ rawValue: 1.125 }]);
  });

  test('going back returns to the choice of version', async () => {
    await renderApp('/tests/vo2Max');
    await pressButton(/5 km run/);
    await pressButton('Back');

    expect(screen.getByText('Which version will you do?')).toBeOnTheScreen();
  });

  test('a typed count is kept while the camera is open', async () => {
    await renderApp('/tests/pushUp');
    await typeText('Your count', '22');
    await pressButton('Count with camera');
    await pressButton('Back');

    expect(screen.getByLabelText('Your count')).toHaveDisplayValue('22');
  });

  test('a member of unspecified sex is asked for the push-up variant', async () => {
    const phone = await renderApp('/tests/pushUp', { profile: { sex: 'unspecified' } });
    await pressButton(/On knees/);
    await saveEntry('Your count', '15');

    expect(await listStoredResults(phone)).toMatchObject([{ variant: 'knees', score: 60 }]);
  });

  test('a failed save is shown and keeps the entry', async () => {
    const phone = await renderApp('/tests/pushUp');
    phone.keyValueStore.writeLimit = 0;
    await saveEntry('Your count', '22');

    expect(await screen.findByText(/That wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your count')).toHaveDisplayValue('22');
  });

  test('leaving with an unsaved entry asks first', async () => {
    await renderApp('/assess');
    await pressButton('Start: Push-ups');
    await typeText('Your count', '22');
    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('screening', () => {
  test('a flag shows the advice notice before a maximal test', async () => {
    await renderApp('/tests/pushUp', { profile: { screeningFlags: ['medicalCondition'] } });

    expect(screen.getByText('Check with a health professional')).toBeOnTheScreen();
  });

  test('the member is told beforehand that a test will have no score', async () => {
    await renderApp('/tests/bmi', { profile: { screeningFlags: ['pregnancy'] } });

    expect(screen.getByText(/isn’t scored during pregnancy/)).toBeOnTheScreen();
  });
});

describe('timer', () => {
  async function startTimer(path: string) {
    const phone = await renderApp(path);
    await pressButton('Start timer');
    return phone;
  }

  async function startVo2MaxTimer(variantName: RegExp) {
    const phone = await renderApp('/tests/vo2Max');
    await pressButton(variantName);
    await pressButton('Start timer');
    return phone;
  }

  /** Moves the clock without running the timers in between, as on a locked phone. */
  async function advanceClock(phone: Awaited<ReturnType<typeof renderApp>>, durationMs: number) {
    phone.services.clock.advanceTime(durationMs - 100);
    await advanceTimers(100);
  }

  test('a countdown plays three ticks, a start cue and a finish cue', async () => {
    const phone = await startTimer('/tests/chairStand30s');
    for (let second = 0; second < 35; second++) await advanceClock(phone, 1000);

    expect(phone.services.playedCues).toEqual(['tick', 'tick', 'tick', 'start', 'finish']);
  });

  test('a countdown keeps running while the phone is locked', async () => {
    const phone = await startTimer('/tests/sitToStand1Min');
    await advanceClock(phone, LEAD_IN_MS + 40_000);

    expect(screen.getByText('0:20')).toBeOnTheScreen();
  });

  test('a running timer holds a wake lock', async () => {
    const phone = await startTimer('/tests/sitToStand1Min');

    expect(phone.services.wakeLocks.size).toBe(1);
  });

  test('closing the timer releases its wake lock', async () => {
    const phone = await startTimer('/tests/sitToStand1Min');
    await pressButton('Close');

    expect(phone.services.wakeLocks.size).toBe(0);
  });

  test('a tap stops the stopwatch and fills the next empty attempt', async () => {
    const phone = await renderApp('/tests/singleLegStanceEyesClosed');
    await typeText('Try 1', '8');
    await pressButton('Start timer');
    await advanceClock(phone, LEAD_IN_MS + 12_300);
    await pressButton('Stop');

    expect(screen.getByLabelText('Try 2')).toHaveDisplayValue('12.3');
  });

  test.each([
    ['Keep 8 s', '8'],
    ['Use 3 s', '3'],
  ])('after a fourth try, "%s" leaves the shortest at %s', async (choice, expected) => {
    const phone = await renderApp('/tests/singleLegStanceEyesClosed');
    await typeText('Try 1', '8');
    await typeText('Try 2', '9');
    await typeText('Try 3', '10');
    await pressButton('Start timer');
    await advanceClock(phone, LEAD_IN_MS + 3000);
    await pressButton('Stop');
    await pressButton(choice);

    expect(screen.getByLabelText('Try 1')).toHaveDisplayValue(expected);
  });

  test('a walk that reaches 30 minutes fills in no time', async () => {
    const phone = await startVo2MaxTimer(/1-mile walk/);
    await advanceClock(phone, LEAD_IN_MS + 1_800_000);

    expect(screen.getByText(/The clock ran out at 30 minutes/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Walk minutes')).toHaveDisplayValue('');
  });

  test('repeating the pulse count keeps the time of the walk', async () => {
    const phone = await renderApp('/tests/vo2Max');
    await pressButton(/1-mile walk/);
    await typeText('Walk minutes', '15');
    await pressButton('Count pulse');
    await advanceClock(phone, LEAD_IN_MS + 15_000);

    expect(screen.getByLabelText('Walk minutes')).toHaveDisplayValue('15');
  });

  test('the one-leg stand stops at 45 seconds', async () => {
    const phone = await startTimer('/tests/singleLegStanceEyesClosed');
    await advanceClock(phone, 60_000);

    expect(screen.getByLabelText('Try 1')).toHaveDisplayValue('45');
  });

  test('the rest before a pulse count can be skipped', async () => {
    await startTimer('/tests/restingHeartRate');
    await pressButton('I’m already rested');

    expect(screen.getByText('Find your pulse')).toBeOnTheScreen();
  });

  test('the walk’s stopwatch fills the minutes and seconds', async () => {
    const phone = await startVo2MaxTimer(/1-mile walk/);
    await advanceClock(phone, LEAD_IN_MS + 930_000);
    await pressButton('Stop');
    await advanceClock(phone, LEAD_IN_MS + 15_000);

    expect(screen.getByLabelText('Walk minutes')).toHaveDisplayValue('15');
    expect(screen.getByLabelText('Seconds')).toHaveDisplayValue('30');
  });

  test('the walk’s stopwatch keeps running after a cancelled close', async () => {
    const phone = await startVo2MaxTimer(/1-mile walk/);
    await advanceClock(phone, LEAD_IN_MS + 600_000);
    await pressButton('Close');
    await pressButton('Keep going');

    expect(screen.getByText('10:00')).toBeOnTheScreen();
  });

  test('the 12-minute run schedules a notification for its end', async () => {
    const { services } = await startVo2MaxTimer(/12-minute run/);

    expect(services.notifications.scheduledById.get('test-timer')?.deliveryTime).toEqual(
      new Date('2027-01-07T09:12:05'),
    );
  });

  test('discarding the 12-minute run cancels its notification', async () => {
    const { services } = await startVo2MaxTimer(/12-minute run/);
    await pressButton('Close');
    await pressButton('Discard');

    expect(services.notifications.scheduledById.size).toBe(0);
  });
});

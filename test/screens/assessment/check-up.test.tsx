import { createUpsert } from '@fettle/domain/sync';
import { describe, expect, test } from '@jest/globals';
import { screen, within } from '@testing-library/react-native';
import {
  buildAssessmentResult,
  buildCheckUp,
  buildScoredResult,
} from '../../support/records/assessment.ts';
import { pressAsSecondTap, pressButton, renderApp, typeText } from '../support/app.tsx';
import { listStoredResults, saveEntry } from './support.ts';

describe('steps', () => {
  async function completeFirstStep() {
    const phone = await renderApp('/check-up');
    await pressButton('Start check-up');
    await saveEntry('Beats in 30 s', '31');
    return phone;
  }

  test('a result leads to the next test', async () => {
    await completeFirstStep();
    await pressButton('Next: Flexibility');

    expect(await screen.findByText('Flexibility test')).toBeOnTheScreen();
  });

  test('a check-up resumes at the next test after a restart', async () => {
    const phone = await completeFirstStep();
    await phone.launchApp('/assess');
    await pressButton(/Resume your check-up/);
    await pressButton('Continue');

    expect(await screen.findByText('Flexibility test')).toBeOnTheScreen();
  });

  test('a test can be skipped', async () => {
    await completeFirstStep();
    await pressButton('Back');
    await pressButton('Skip: Sit and reach');

    expect(screen.getByText('4 tests to go')).toBeOnTheScreen();
  });

  test('ending a check-up opens its report', async () => {
    await completeFirstStep();
    await pressButton('Back');
    await pressButton('End check-up');
    await pressButton('End now');

    expect(await screen.findByText('First result · 62 bpm')).toBeOnTheScreen();
  });

  test('a third-trimester check-up ends in a report that names its comparison group', async () => {
    await renderApp('/check-up', {
      profile: { sex: 'female', screeningFlags: ['pregnancy'], dueDate: '2027-02-10' },
    });
    await pressButton('Start check-up');
    await typeText('Left foot', '8');
    await saveEntry('Right foot', '8');
    await pressButton('Next: Balance');
    await saveEntry('Try 1', '30');
    await pressButton('Finish check-up');

    expect(await screen.findByRole('heading', { name: 'Your check-up' })).toBeOnTheScreen();
    expect(screen.getByText(/women who are not pregnant/)).toBeOnTheScreen();
  });

  test('skipping every area gives no report', async () => {
    await renderApp('/check-up');
    await pressButton('Start check-up');
    await pressButton('Back');
    for (let areaIndex = 0; areaIndex < 6; areaIndex++) await pressButton(/^Skip/);

    expect(screen.getByText('Nothing tested')).toBeOnTheScreen();
    expect(screen.queryByText(/complete|report/)).not.toBeOnTheScreen();
  });

  test('a double tap skips one area', async () => {
    await completeFirstStep();
    await pressButton('Back');
    await pressButton(/^Skip/);
    await pressAsSecondTap(/^Skip/);

    expect(screen.getByText('4 tests to go')).toBeOnTheScreen();
  });

  test('a double tap that opens the BMI test does not save its prefilled weight', async () => {
    const phone = await renderApp('/areas/bodyComposition');
    await pressButton(/^Body mass index/);
    await pressAsSecondTap('Save');

    expect(await listStoredResults(phone)).toEqual([]);
  });
});

describe('report', () => {
  async function openSyncedReport() {
    const results = [
      buildScoredResult({ rawValue: 15, takenOn: '2026-11-12' }),
      buildScoredResult({ rawValue: 22 }),
      buildScoredResult({ testCode: 'sitAndReach', rawValue: -20 }),
      buildScoredResult({ testCode: 'waistToHeightRatio', rawValue: 0.61 }),
    ];
    await renderApp('/assess', {
      changes: [
        ...results.map((result) => createUpsert('assessmentResults', result)),
        ...['2026-11-12', '2027-01-07'].map((date) => createUpsert('checkUps', buildCheckUp(date))),
      ],
    });
    await pressButton(/^Your last check-up/);
  }

  test('a report without a score does not say that no score needs work', async () => {
    const result = buildAssessmentResult({
      testCode: 'restingHeartRate',
      rawValue: 110,
      score: null,
      unscoredReason: 'highHeartRate',
    });
    const checkUp = buildCheckUp('2027-01-07');
    const changes = [createUpsert('assessmentResults', result), createUpsert('checkUps', checkUp)];

    await renderApp(`/check-ups/${checkUp.id}`, { changes });

    expect(await screen.findByText('Worth mentioning to your doctor')).toBeOnTheScreen();
    expect(screen.queryByText('Carry on with your plan')).toBeNull();
  });

  test('a report from another phone shows its changes, prompts and priorities', async () => {
    await openSyncedReport();

    expect(screen.getByText('Improved · 7 more push-ups')).toBeOnTheScreen();
    expect(screen.getByText('Worth mentioning to your doctor')).toBeOnTheScreen();
    expect(screen.getByText(/^Hamstring stretch, /)).toBeOnTheScreen();
  });

  test('the share card has no prompt', async () => {
    await openSyncedReport();
    await pressButton('Share check-up');

    const sheet = within(screen.getByLabelText('Share your check-up'));
    expect(sheet.getByText('Body composition')).toBeOnTheScreen();
    expect(sheet.queryByText(/doctor|linked with/)).not.toBeOnTheScreen();
  });

  test('after a deletion, the previous report is the last one', async () => {
    await openSyncedReport();
    await pressButton('Delete report');
    await pressButton('Delete');

    expect(
      await screen.findByRole('button', { name: /Your last check-up\s*12 November/ }),
    ).toBeOnTheScreen();
  });
});

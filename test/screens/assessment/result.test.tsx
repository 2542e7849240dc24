import type { AssessmentResult } from '@fettle/domain/assessment';
import { expect, test } from '@jest/globals';
import { screen, within } from '@testing-library/react-native';
import {
  buildAssessmentResult,
  buildDomainScores,
  buildScoredResult,
} from '../../support/records/assessment.ts';
import { pressButton, renderApp } from '../support/app.tsx';
import { renderWithResults, saveEntry } from './support.ts';

const LATER_INSTANT = '2027-01-07T08:30:00.000Z';

function renderResult(result: AssessmentResult, otherResults: AssessmentResult[] = []) {
  return renderWithResults(`/results/${result.id}`, [result, ...otherResults]);
}

test.each([
  ['percentile', 'Better than 73% of men aged 40–49'],
  ['next ten', '3 more push-ups reach 80'],
  ['source', 'Source: CSEP-PATH push-up ratings, 2019'],
  ['disclaimer', 'wellness estimate, not a diagnosis'],
])('a result shows its %s', async (_, expected) => {
  await renderResult(buildScoredResult({ rawValue: 22 }));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a result from age 39 keeps its percentile after the 40th birthday', async () => {
  await renderResult(buildScoredResult({ rawValue: 22, age: 39, takenOn: '2026-12-01' }));

  expect(screen.getByText('Better than 60% of men aged 30–39')).toBeOnTheScreen();
});

test('a BMI result keeps its value when the profile has another weight', async () => {
  await renderResult(
    buildScoredResult({ testCode: 'bmi', rawValue: 27.8, measurements: { weightKg: 90 } }),
  );

  expect(screen.getByText('27.8 kg/m²')).toBeOnTheScreen();
});

test('a score for unspecified sex is labelled as the average of both tables', async () => {
  await renderApp('/tests/restingHeartRate', { profile: { sex: 'unspecified' } });
  await saveEntry('Beats in 30 s', '35');

  expect(await screen.findByText(/the average of your scores/)).toBeOnTheScreen();
});

test('a resting heart rate over 100 shows the advice notice and no score', async () => {
  await renderApp('/tests/restingHeartRate');
  await saveEntry('Beats in 30 s', '55');

  expect(await screen.findByText('Saved without a score')).toBeOnTheScreen();
  expect(screen.getByText('Worth mentioning to your doctor')).toBeOnTheScreen();
});

test('a retest shows the test’s history', async () => {
  const earlier = buildScoredResult({ rawValue: 17, takenOn: '2027-01-02' });
  await renderResult(buildScoredResult({ rawValue: 22 }), [earlier]);

  expect(screen.getByLabelText('Results over time. 2 Jan: 17. Today: 22')).toBeOnTheScreen();
});

test('a real change shows its effect on the wellness age', async () => {
  await renderResult(
    buildAssessmentResult({ rawValue: 30, score: 70, takenAt: LATER_INSTANT }),
    buildDomainScores([60, 70, 80]),
  );

  expect(screen.getByText('1.0 year younger')).toBeOnTheScreen();
});

test('a difference within measurement error is not announced as years', async () => {
  await renderResult(
    buildAssessmentResult({ rawValue: 23, score: 70, takenAt: LATER_INSTANT }),
    buildDomainScores([60, 70, 80]),
  );

  expect(screen.getAllByText('About the same')).toHaveLength(2);
  expect(screen.queryByText(/younger/)).not.toBeOnTheScreen();
});

test('uneven ankles show each side and their difference', async () => {
  await renderResult(
    buildScoredResult({
      testCode: 'kneeToWall',
      rawValue: 11,
      measurements: { left: 6, right: 16 },
    }),
  );

  expect(screen.getByText('Left 6 cm, right 16 cm')).toBeOnTheScreen();
  expect(screen.getByText('Your two sides differ')).toBeOnTheScreen();
});

test('a risk prompt is on the result and not on its share card', async () => {
  await renderResult(buildScoredResult({ testCode: 'chairStand30s', rawValue: 6, age: 74 }));
  expect(screen.getByText(/higher chance of falls/)).toBeOnTheScreen();
  await pressButton('Share result');

  expect(within(screen.getByLabelText('Share your result')).queryByText(/falls/)).toBeNull();
});

test.each([
  ['In your plan', 'sitAndReach', -20],
  ['Try this', 'kneeToWall', 20],
] as const)('the advice reads "%s" for a %s of %d', async (expected, testCode, rawValue) => {
  await renderResult(buildScoredResult({ testCode, rawValue }));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a first result in a fourth area says that the estimate now includes it', async () => {
  const balance = buildAssessmentResult({ domain: 'balance', takenAt: LATER_INSTANT });
  await renderResult(balance, buildDomainScores([60, 70, 80]));

  expect(screen.getByText('Your estimate now includes this area.')).toBeOnTheScreen();
});

test('a result from before a pregnancy shows no weight target', async () => {
  const result = buildScoredResult({ testCode: 'bmi', rawValue: 30 });
  await renderWithResults(`/results/${result.id}`, [result], { screeningFlags: ['pregnancy'] });

  expect(screen.getByText('30 kg/m²')).toBeOnTheScreen();
  expect(screen.queryByText(/would reach/)).not.toBeOnTheScreen();
});

test('deleting a result recomputes the wellness age', async () => {
  const mistake = buildAssessmentResult({ score: 99, takenAt: LATER_INSTANT });
  const phone = await renderResult(mistake, buildDomainScores([60, 70, 80]));
  await pressButton('Delete result');
  await pressButton('Delete');
  await phone.launchApp('/assess');

  expect(screen.getByText('34.0')).toBeOnTheScreen();
});

test('a failed deletion is reported', async () => {
  const phone = await renderResult(buildScoredResult());
  phone.keyValueStore.writeLimit = 0;
  await pressButton('Delete result');
  await pressButton('Delete');

  expect(await screen.findByText(/That wasn’t saved/)).toBeOnTheScreen();
});

test('the share card carries the fixed wording', async () => {
  await renderResult(buildScoredResult());
  await pressButton('Share result');

  const sheet = within(screen.getByLabelText('Share your result'));
  expect(sheet.getByText('wellness estimate, not a diagnosis')).toBeOnTheScreen();
});

test('the share card is shared as an image', async () => {
  const phone = await renderResult(buildScoredResult());
  await pressButton('Share result');
  await pressButton('Share');

  expect(phone.services.sharing.sharedViewTitles).toEqual(['Share your result']);
});

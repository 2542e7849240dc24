import { describe, expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { openArea } from '../../../apps/mobile/components/assessment/navigation.ts';
import { buildAssessmentResult, buildDomainScores } from '../../support/records/assessment.ts';
import { pressButton, renderApp } from '../support/app.tsx';
import { renderWithResults } from './support.ts';

describe('hub', () => {
  test('a new member sees the empty state', async () => {
    await renderApp('/assess');

    expect(screen.getByText('No assessments yet — start with any test')).toBeOnTheScreen();
  });

  test('the start button opens the test of the first untested area', async () => {
    await renderWithResults('/assess', buildDomainScores([60, 70]));
    await pressButton('Start: Sit and reach');

    expect(await screen.findByText('You need a ruler and a box.')).toBeOnTheScreen();
  });

  test('a tile prompts a retest after 8 weeks', async () => {
    await renderWithResults('/assess', [buildAssessmentResult({ takenOn: '2026-11-01' })]);

    expect(
      screen.getByRole('button', { name: /^Strength\s*73\s*1 Nov\s*Retest due$/ }),
    ).toBeOnTheScreen();
  });

  test('an area says why a test is left out', async () => {
    await renderApp('/areas/cardio', { profile: { screeningFlags: ['injury'] } });

    expect(
      screen.getByText(/left out the 12-minute run, .* because .* an injury/),
    ).toBeOnTheScreen();
  });

  test('an area says why its tests have no score', async () => {
    await renderApp('/areas/bodyComposition', { profile: { screeningFlags: ['pregnancy'] } });

    expect(screen.getByText(/isn’t scored during pregnancy/)).toBeOnTheScreen();
  });

  test('an area that a double tap opens twice is on the stack once', async () => {
    await renderApp('/assess');
    await act(async () => openArea('cardio'));
    await act(async () => openArea('cardio'));
    await pressButton('Back');

    expect(screen.queryByRole('button', { name: 'Back' })).not.toBeOnTheScreen();
  });

  test.each([
    ['/areas/speed', 'We can’t find that area'],
    ['/tests/plank', 'We can’t find that test'],
    ['/tests/armCurl', 'This test isn’t available'],
    ['/results/unknown', 'This result isn’t here'],
  ])('%s shows "%s"', async (path, expected) => {
    await renderApp(path);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('wellness age', () => {
  test('two areas give no estimate', async () => {
    await renderWithResults('/wellness-age', buildDomainScores([60, 70]));

    expect(screen.getByText('Complete 3 areas to see your estimate')).toBeOnTheScreen();
  });

  test('the share card is in the first person', async () => {
    await renderWithResults('/wellness-age', buildDomainScores([60, 70, 80]));
    await pressButton('Share wellness age');

    expect(screen.getByText('than my age')).toBeOnTheScreen();
  });

  test('after a birthday the chart ends at the displayed wellness age', async () => {
    const results = buildDomainScores([60, 70, 80]).map((result) => ({
      ...result,
      age: 39,
      takenOn: '2026-12-01',
    }));
    await renderWithResults('/wellness-age', results);

    expect(screen.getByLabelText('Wellness age over time. 1 Dec: 33. Today: 34')).toBeOnTheScreen();
  });

  test('in pregnancy the estimate names its comparison group', async () => {
    await renderWithResults('/wellness-age', buildDomainScores([20, 20, 20]), {
      screeningFlags: ['pregnancy'],
    });

    expect(screen.getByText(/women who are not pregnant/)).toBeOnTheScreen();
  });

  test('each area shows the years that it adds or removes', async () => {
    await renderWithResults('/wellness-age', buildDomainScores([30, 70, 80]));

    expect(screen.getByLabelText('Strength, score 30, +2.0 years')).toBeOnTheScreen();
    expect(screen.getByLabelText('Flexibility, score 80, −3.0 years')).toBeOnTheScreen();
  });
});

import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildAssessmentResult } from '../../support/records/assessment.ts';
import { createSignedInPhone, pressButton } from '../support/app.tsx';

test.each([
  [
    { testCode: 'sidePlank', variant: null, unit: 's' },
    '/areas/strength',
    /^22 s\s*Today · Side plank/,
  ],
  [{ variant: 'wideGrip' }, '/areas/strength', /^22 push-ups\s*Today · Push-ups, wide grip/],
  [
    { testCode: 'verticalJump', variant: null, unit: 'cm', domain: 'power' },
    '/assess',
    /^22 cm\s*Today · Vertical jump/,
  ],
])('a stored result with %j has a row on %s that opens it', async (fields, path, rowName) => {
  const phone = await createSignedInPhone();
  const result = { ...buildAssessmentResult(), ...fields };
  const key = `fettle:v1:${phone.user.account.id}:records:assessmentResults:all`;
  phone.keyValueStore.values.set(key, JSON.stringify([result]));
  await phone.launchApp(path);
  await pressButton(rowName);

  expect(screen.getByText(/saved with a newer version/)).toBeOnTheScreen();
});

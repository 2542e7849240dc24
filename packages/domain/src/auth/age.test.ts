import { expect, test } from 'vitest';
import { computeAge } from '../common/index.ts';
import { getInitialBirthDate } from './age.ts';

test.each(['2027-01-01', '2027-12-31'])('on %s the initial birth date gives age 17', (today) => {
  expect(computeAge(getInitialBirthDate(today), today)).toBe(17);
});

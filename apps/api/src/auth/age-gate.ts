import { MIN_AGE } from '@fettle/domain/auth';
import { type Clock, computeAge, type LocalDate, toLocalDate } from '@fettle/domain/common';
import { RequestError } from '../http/errors.ts';

const MAX_AGE = 120;

/** Throws unless `birthDate` gives an age from `MIN_AGE` to `MAX_AGE`. */
export function requireAdult(
  birthDate: LocalDate | undefined,
  clock: Clock,
): asserts birthDate is LocalDate {
  if (birthDate === undefined) {
    throw new RequestError(422, 'birth_date_required', 'Enter your date of birth.');
  }
  const age = computeAge(birthDate, toLocalDate(clock.getCurrentTime()));
  if (age < MIN_AGE) {
    throw new RequestError(
      403,
      'underage',
      `Fettle is for adults. You need to be ${MIN_AGE} or older.`,
    );
  }
  if (age > MAX_AGE) throw new RequestError(400, 'invalid_request', 'Check your year of birth.');
}

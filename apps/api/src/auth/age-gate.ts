import { MIN_AGE, UTC_OFFSET_MIN_RANGE } from '@fettle/domain/auth';
import { type Clock, computeAge, type LocalDate } from '@fettle/domain/common';
import { addMinutes } from 'date-fns/addMinutes';
import { RequestError } from '../http/errors.ts';

const MAX_AGE = 120;

/**
 * Throws unless `birthDate` gives an age from `MIN_AGE` to `MAX_AGE` on the calendar day at
 * `utcOffsetMin`. The default is the last time zone in which a day begins.
 */
export function requireAdult(
  birthDate: LocalDate | undefined,
  clock: Clock,
  utcOffsetMin: number = UTC_OFFSET_MIN_RANGE.min,
): asserts birthDate is LocalDate {
  if (birthDate === undefined) {
    throw new RequestError(422, 'birth_date_required', 'Enter your date of birth.');
  }
  const today = addMinutes(clock.getCurrentTime(), utcOffsetMin).toISOString().slice(0, 10);
  const age = computeAge(birthDate, today);
  if (age < MIN_AGE) {
    throw new RequestError(
      403,
      'underage',
      `Fettle is for adults. You need to be ${MIN_AGE} or older.`,
    );
  }
  if (age > MAX_AGE) throw new RequestError(400, 'invalid_request', 'Check your year of birth.');
}

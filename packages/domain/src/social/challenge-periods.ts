import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { format } from 'date-fns/format';
import { isEqual } from 'date-fns/isEqual';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { addCalendarDays, getWeekStart, type Instant, type LocalDate } from '../common/index.ts';
import { type ChallengePeriod, getChallengePhase } from './challenges.ts';

export const CHALLENGE_START_LABELS = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  nextMonday: 'Next Monday',
};
export type ChallengeStart = keyof typeof CHALLENGE_START_LABELS;

export function getChallengeStartDate(start: ChallengeStart, today: LocalDate): LocalDate {
  if (start === 'nextMonday') return addCalendarDays(getWeekStart(today), 7);
  return start === 'today' ? today : addCalendarDays(today, 1);
}

/** Covers `dayCount` whole days in the process's time zone, beginning with `startDate`. */
export function buildChallengePeriod(startDate: LocalDate, dayCount: number): ChallengePeriod {
  const startTime = parseISO(startDate);
  return {
    startAt: startTime.toISOString(),
    endAt: endOfDay(addDays(startTime, dayCount - 1)).toISOString(),
  };
}

/** Omits the time of day only if `time` is `dayBoundary`, as it is in the trainer's time zone. */
function formatBoundary(time: Instant, dayBoundary: Date): string {
  return format(time, isEqual(time, dayBoundary) ? 'd MMM' : 'd MMM, HH:mm');
}

function formatStart({ startAt }: ChallengePeriod): string {
  return formatBoundary(startAt, startOfDay(startAt));
}

function formatEnd({ endAt }: ChallengePeriod): string {
  return formatBoundary(endAt, endOfDay(endAt));
}

/** Formats `starts 11 Jan`, `ends 31 Jan, 15:59` or `ended 31 Jan`. */
export function formatChallengeTiming(period: ChallengePeriod, currentTime: Instant): string {
  const phase = getChallengePhase(period, currentTime);
  if (phase === 'upcoming') return `starts ${formatStart(period)}`;
  return `${phase === 'live' ? 'ends' : 'ended'} ${formatEnd(period)}`;
}

/** Like `formatChallengeTiming`, but an upcoming challenge has its end too: `11 Jan to 17 Jan`. */
export function formatChallengePeriod(period: ChallengePeriod, currentTime: Instant): string {
  return getChallengePhase(period, currentTime) === 'upcoming'
    ? `${formatStart(period)} to ${formatEnd(period)}`
    : formatChallengeTiming(period, currentTime);
}

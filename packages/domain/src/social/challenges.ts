import { addDays } from 'date-fns/addDays';
import { differenceInDays } from 'date-fns/differenceInDays';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import {
  addCalendarDays,
  buildTextSchema,
  formatDate,
  getWeekStart,
  idSchema,
  type Instant,
  instantSchema,
  type LocalDate,
  sortByKey,
  toLocalDate,
} from '../common/index.ts';
import {
  buildCompetitionTestSchema,
  competitionResultSchema,
  isChallengeTest,
} from './competition-tests.ts';

/** Counts the upcoming and live challenges of one group. */
export const MAX_OPEN_CHALLENGE_COUNT = 10;
/** Counts the entries of one member in one challenge. */
export const MAX_CHALLENGE_ENTRY_COUNT = 30;
const MAX_CHALLENGE_DAY_COUNT = 90;

export const challengeNameSchema = buildTextSchema(40, 'Give your challenge a name');

export const challengeRequestSchema = buildCompetitionTestSchema(
  isChallengeTest,
  'Must be a performance test',
)
  .safeExtend({
    groupId: idSchema,
    name: challengeNameSchema,
    startAt: instantSchema,
    endAt: instantSchema,
  })
  .refine(
    ({ startAt, endAt }) =>
      endAt > startAt && differenceInDays(endAt, startAt) <= MAX_CHALLENGE_DAY_COUNT,
    { path: ['endAt'], error: `Must be after startAt, by at most ${MAX_CHALLENGE_DAY_COUNT} days` },
  );
export type ChallengeRequest = z.infer<typeof challengeRequestSchema>;

export interface Challenge extends ChallengeRequest {
  id: string;
}

export interface ChallengeView extends Challenge {
  groupName: string;
  groupOwnerId: string;
}

/** The phone generates `id`, so a repeated request stores one entry. */
export const challengeEntryRequestSchema = competitionResultSchema.extend({
  id: idSchema,
  shared: z.boolean().default(false),
});
export type ChallengeEntryRequest = z.infer<typeof challengeEntryRequestSchema>;

export const entrySharingRequestSchema = z.object({ shared: z.boolean() });

export interface ChallengeEntry extends ChallengeEntryRequest {
  challengeId: string;
  groupId: string;
  userId: string;
  submittedAt: Instant;
}

type ChallengePeriod = Pick<Challenge, 'startAt' | 'endAt'>;

/** In display order. */
const CHALLENGE_PHASES = ['live', 'upcoming', 'ended'] as const;
export type ChallengePhase = (typeof CHALLENGE_PHASES)[number];

export function getChallengePhase(period: ChallengePeriod, currentTime: Instant): ChallengePhase {
  if (currentTime < period.startAt) return 'upcoming';
  return currentTime < period.endAt ? 'live' : 'ended';
}

/** Returns why a member with `entryCount` entries cannot submit another, or `null` if they can. */
export function findEntryErrorCode(
  period: ChallengePeriod,
  entryCount: number,
  currentTime: Instant,
): 'challenge_not_started' | 'challenge_ended' | 'entry_limit' | null {
  const phase = getChallengePhase(period, currentTime);
  if (phase === 'upcoming') return 'challenge_not_started';
  if (phase === 'ended') return 'challenge_ended';
  return entryCount >= MAX_CHALLENGE_ENTRY_COUNT ? 'entry_limit' : null;
}

export function sortChallengesByPhase(
  challenges: readonly ChallengeView[],
  currentTime: Instant,
): ChallengeView[] {
  return sortByKey(challenges, (challenge) =>
    CHALLENGE_PHASES.indexOf(getChallengePhase(challenge, currentTime)),
  );
}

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

/** Formats `starts 11 Jan`, `ends 31 Jan` or `ended 31 Jan`. */
export function formatChallengeTiming(period: ChallengePeriod, currentTime: Instant): string {
  const phase = getChallengePhase(period, currentTime);
  const verb = { upcoming: 'starts', live: 'ends', ended: 'ended' }[phase];
  const date = toLocalDate(phase === 'upcoming' ? period.startAt : period.endAt);
  return `${verb} ${formatDate(date, 'd MMM')}`;
}

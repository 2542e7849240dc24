import { differenceInDays } from 'date-fns/differenceInDays';
import { z } from 'zod';
import {
  buildTextSchema,
  idSchema,
  type Instant,
  instantSchema,
  sortByKey,
} from '../common/index.ts';
import {
  buildCompetitionTestSchema,
  isChallengeTest,
  resultRequestSchema,
} from './competition-tests.ts';
import { isResultOnTime } from './deadlines.ts';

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
export const challengeEntryRequestSchema = resultRequestSchema.extend({
  id: idSchema,
  shared: z.boolean().default(false),
});
export type ChallengeEntryRequest = z.infer<typeof challengeEntryRequestSchema>;

export const entrySharingRequestSchema = z.object({ shared: z.boolean() });

export interface ChallengeEntry extends Omit<ChallengeEntryRequest, 'recordedAt'> {
  challengeId: string;
  groupId: string;
  userId: string;
  submittedAt: Instant;
}

export type ChallengeEntryKey = Pick<ChallengeEntry, 'challengeId' | 'userId' | 'id'>;

export type ChallengePeriod = Pick<Challenge, 'startAt' | 'endAt'>;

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
  recordedAt?: Instant,
): 'challenge_not_started' | 'challenge_ended' | 'entry_limit' | null {
  if (getChallengePhase(period, currentTime) === 'upcoming') return 'challenge_not_started';
  if (!isResultOnTime(period.endAt, currentTime, recordedAt)) return 'challenge_ended';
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

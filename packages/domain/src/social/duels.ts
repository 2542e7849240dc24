import type { z } from 'zod';
import { getFitnessTest } from '../assessment/index.ts';
import { idSchema, type Instant, sortByKey } from '../common/index.ts';
import {
  buildCompetitionTestSchema,
  type CompetitionResult,
  type CompetitionTest,
  isCameraTest,
  type ResultRequest,
} from './competition-tests.ts';
import { isResultOnTime } from './deadlines.ts';
import type { Person } from './people.ts';

export const DUEL_DAY_COUNT = 7;
/** Counts the open duels of one user, sent and received. */
export const MAX_OPEN_DUEL_COUNT = 20;
export const OPEN_DUEL_STATUSES: readonly DuelStatus[] = ['pending', 'accepted'];

export type DuelStatus = 'pending' | 'accepted' | 'completed' | 'expired' | 'declined';
export type DuelSide = 'challenger' | 'opponent';
type DuelOutcome = 'won' | 'lost' | 'draw';

export const duelRequestSchema = buildCompetitionTestSchema(
  isCameraTest,
  'Must be a test that the camera counts',
).safeExtend({ opponentId: idSchema });
export type DuelRequest = z.infer<typeof duelRequestSchema>;

/** A member's id and result are `null` after their account is deleted. */
export interface Duel extends CompetitionTest {
  id: string;
  status: DuelStatus;
  challengerId: string | null;
  opponentId: string | null;
  challengerResult: CompetitionResult | null;
  opponentResult: CompetitionResult | null;
  /** Set if the status is `declined` because a member cancelled the duel or withdrew from it. */
  cancelledBy?: DuelSide | null;
  createdAt: Instant;
  expiresAt: Instant;
}

export interface DuelWithNames extends Duel {
  challengerName: string | null;
  opponentName: string | null;
}

/** A duel as one member reads it. The rival is the other member. */
export interface DuelView
  extends CompetitionTest, Pick<Duel, 'id' | 'status' | 'cancelledBy' | 'createdAt' | 'expiresAt'> {
  isChallenger: boolean;
  /** `null` if the rival's account is deleted. */
  rival: Person | null;
  ownResult: CompetitionResult | null;
  hasRivalSubmitted: boolean;
  /** `null` until both members have submitted. */
  rivalResult: CompetitionResult | null;
}

/** What a duel requires next, from the perspective of one member. */
type DuelStep = 'respond' | 'record' | 'wait' | 'closed';

type DuelLifetime = Pick<Duel, 'status' | 'expiresAt'>;

/** An open duel is expired from `expiresAt`, even if the stored status has not been updated. */
export function getDuelStatus(
  { status, expiresAt }: DuelLifetime,
  currentTime: Instant,
): DuelStatus {
  return OPEN_DUEL_STATUSES.includes(status) && currentTime >= expiresAt ? 'expired' : status;
}

export function isDuelOpen(duel: DuelLifetime, currentTime: Instant): boolean {
  return OPEN_DUEL_STATUSES.includes(getDuelStatus(duel, currentTime));
}

/** Only an accepted duel has a grace period. An unanswered one ends at `expiresAt`. */
export function isDuelResultOnTime(
  duel: DuelLifetime,
  arrivalTime: Instant,
  recordedAt?: Instant,
): boolean {
  if (duel.status === 'accepted') return isResultOnTime(duel.expiresAt, arrivalTime, recordedAt);
  return getDuelStatus(duel, arrivalTime) !== 'expired';
}

/** Returns a cached `duel` as it stands at `currentTime`, with the member's unsent result. */
export function updateDuelView(
  duel: DuelView,
  currentTime: Instant,
  unsentResult?: ResultRequest,
): DuelView {
  if (unsentResult && isDuelResultOnTime(duel, currentTime, unsentResult.recordedAt)) {
    return { ...duel, ownResult: duel.ownResult ?? unsentResult };
  }
  return { ...duel, status: getDuelStatus(duel, currentTime) };
}

/** `viewerId` must be a member of `duel`. */
export function toDuelView(duel: DuelWithNames, viewerId: string, currentTime: Instant): DuelView {
  const { id, testCode, variant, createdAt, expiresAt } = duel;
  const isChallenger = duel.challengerId === viewerId;
  const ownResult = isChallenger ? duel.challengerResult : duel.opponentResult;
  const rivalResult = isChallenger ? duel.opponentResult : duel.challengerResult;
  const rivalId = isChallenger ? duel.opponentId : duel.challengerId;
  const rivalName = isChallenger ? duel.opponentName : duel.challengerName;
  return {
    id,
    testCode,
    variant,
    createdAt,
    expiresAt,
    status: getDuelStatus(duel, currentTime),
    cancelledBy: duel.cancelledBy ?? null,
    isChallenger,
    rival: rivalId && rivalName ? { userId: rivalId, displayName: rivalName } : null,
    ownResult,
    hasRivalSubmitted: rivalResult !== null,
    rivalResult: ownResult === null ? null : rivalResult,
  };
}

export function getDuelStep({ status, isChallenger, ownResult }: DuelView): DuelStep {
  if (!OPEN_DUEL_STATUSES.includes(status)) return 'closed';
  if (status === 'pending' && !isChallenger) return 'respond';
  return ownResult === null ? 'record' : 'wait';
}

export function isDuelActionRequired(duel: DuelView): boolean {
  const step = getDuelStep(duel);
  return step === 'respond' || step === 'record';
}

/** The challenger can cancel until the answer. After it, either member can until they record. */
export function canCancelDuel({ status, isChallenger, ownResult }: DuelView): boolean {
  return status === 'pending' ? isChallenger : status === 'accepted' && ownResult === null;
}

/** Returns the duel that expires first among those that require an action from the user. */
export function findMostUrgentDuel(duels: readonly DuelView[]): DuelView | undefined {
  return sortByKey(duels.filter(isDuelActionRequired), (duel) => duel.expiresAt)[0];
}

/** Returns `null` until both members have submitted. */
export function getDuelOutcome({ testCode, ownResult, rivalResult }: DuelView): DuelOutcome | null {
  if (ownResult === null || rivalResult === null) return null;
  if (ownResult.value === rivalResult.value) return 'draw';
  const isHigher = ownResult.value > rivalResult.value;
  return isHigher === getFitnessTest(testCode).higherIsBetter ? 'won' : 'lost';
}

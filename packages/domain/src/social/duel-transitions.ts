import { addHours } from 'date-fns/addHours';
import { isPlausibleTestValue } from '../assessment/index.ts';
import type { Instant } from '../common/index.ts';
import type { CompetitionResult, ResultRequest } from './competition-tests.ts';
import {
  type Duel,
  DUEL_DAY_COUNT,
  type DuelRequest,
  type DuelSide,
  getDuelStatus,
  isDuelResultOnTime,
} from './duels.ts';

export type DuelAction =
  | { type: 'accept' }
  | { type: 'decline' }
  | { type: 'cancel' }
  | { type: 'submitResult'; result: ResultRequest };

type DuelErrorCode =
  | 'duel_expired'
  | 'duel_declined'
  | 'duel_not_accepted'
  | 'duel_already_accepted'
  | 'opponent_required'
  | 'camera_required'
  | 'implausible_value'
  | 'result_already_submitted';

type DuelTransition = { duel: Duel } | { errorCode: DuelErrorCode };

const RESULT_FIELDS = { challenger: 'challengerResult', opponent: 'opponentResult' } as const;

export function createDuel(
  fields: DuelRequest & { id: string; challengerId: string },
  currentTime: Instant,
): Duel {
  return {
    ...fields,
    status: 'pending',
    challengerResult: null,
    opponentResult: null,
    createdAt: currentTime,
    // `addDays` would change the duration across a daylight saving transition.
    expiresAt: addHours(currentTime, DUEL_DAY_COUNT * 24).toISOString(),
  };
}

function acceptDuel(duel: Duel): DuelTransition {
  if (duel.status === 'declined') return { errorCode: 'duel_declined' };
  return { duel: duel.status === 'pending' ? { ...duel, status: 'accepted' } : duel };
}

function declineDuel(duel: Duel): DuelTransition {
  if (duel.status === 'accepted' || duel.status === 'completed') {
    return { errorCode: 'duel_already_accepted' };
  }
  return { duel: { ...duel, status: 'declined' } };
}

function cancelDuel(duel: Duel, side: DuelSide): DuelTransition {
  if (duel.status === 'declined') return { duel };
  if (duel.status !== 'pending' && duel[RESULT_FIELDS[side]] !== null) {
    return { errorCode: 'result_already_submitted' };
  }
  return { duel: { ...duel, status: 'declined', cancelledBy: side } };
}

function addResult(duel: Duel, side: DuelSide, result: CompetitionResult): Duel {
  const updatedDuel = { ...duel, [RESULT_FIELDS[side]]: result };
  const isComplete = updatedDuel.challengerResult !== null && updatedDuel.opponentResult !== null;
  return isComplete ? { ...updatedDuel, status: 'completed' } : updatedDuel;
}

function submitResult(
  duel: Duel,
  side: DuelSide,
  { recordedAt, ...result }: ResultRequest,
  currentTime: Instant,
): DuelTransition {
  const storedResult = duel[RESULT_FIELDS[side]];
  // A result that has counted is not rejected when it is repeated after the deadline.
  if (storedResult?.value === result.value) return { duel };
  if (!isDuelResultOnTime(duel, currentTime, recordedAt)) return { errorCode: 'duel_expired' };
  if (duel.status === 'declined') return { errorCode: 'duel_declined' };
  if (duel.status === 'pending' && side === 'opponent') return { errorCode: 'duel_not_accepted' };
  if (!result.cameraVerified) return { errorCode: 'camera_required' };
  if (!isPlausibleTestValue(duel.testCode, result.value)) return { errorCode: 'implausible_value' };
  if (storedResult !== null) return { errorCode: 'result_already_submitted' };
  return { duel: addResult(duel, side, result) };
}

/** `userId` must be a member. Repeating a successful `action` returns `duel` unchanged. */
export function applyDuelAction(
  duel: Duel,
  userId: string,
  action: DuelAction,
  currentTime: Instant,
): DuelTransition {
  const side = userId === duel.challengerId ? 'challenger' : 'opponent';
  if (action.type === 'submitResult') return submitResult(duel, side, action.result, currentTime);
  if (getDuelStatus(duel, currentTime) === 'expired') return { errorCode: 'duel_expired' };
  if (action.type === 'cancel') return cancelDuel(duel, side);
  if (side === 'challenger') return { errorCode: 'opponent_required' };
  return action.type === 'accept' ? acceptDuel(duel) : declineDuel(duel);
}

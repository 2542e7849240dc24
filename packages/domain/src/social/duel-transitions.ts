import { addHours } from 'date-fns/addHours';
import { isPlausibleTestValue } from '../assessment/index.ts';
import type { Instant } from '../common/index.ts';
import type { CompetitionResult } from './competition-tests.ts';
import { type Duel, DUEL_DAY_COUNT, type DuelRequest, getDuelStatus } from './duels.ts';

export type DuelAction =
  | { type: 'accept' }
  | { type: 'decline' }
  | { type: 'submitResult'; result: CompetitionResult };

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

function submitResult(duel: Duel, userId: string, result: CompetitionResult): DuelTransition {
  const isChallenger = duel.challengerId === userId;
  if (duel.status === 'declined') return { errorCode: 'duel_declined' };
  if (duel.status === 'pending' && !isChallenger) return { errorCode: 'duel_not_accepted' };
  if (!result.cameraVerified) return { errorCode: 'camera_required' };
  if (!isPlausibleTestValue(duel.testCode, result.value)) return { errorCode: 'implausible_value' };

  const resultField = isChallenger ? 'challengerResult' : 'opponentResult';
  const storedResult = duel[resultField];
  if (storedResult !== null) {
    return storedResult.value === result.value
      ? { duel }
      : { errorCode: 'result_already_submitted' };
  }

  const updatedDuel = { ...duel, [resultField]: result };
  const isComplete = updatedDuel.challengerResult !== null && updatedDuel.opponentResult !== null;
  return { duel: isComplete ? { ...updatedDuel, status: 'completed' } : updatedDuel };
}

/** `userId` must be a member. Repeating a successful `action` returns `duel` unchanged. */
export function applyDuelAction(
  duel: Duel,
  userId: string,
  action: DuelAction,
  currentTime: Instant,
): DuelTransition {
  if (getDuelStatus(duel, currentTime) === 'expired') return { errorCode: 'duel_expired' };
  if (action.type === 'submitResult') return submitResult(duel, userId, action.result);
  if (userId !== duel.opponentId) return { errorCode: 'opponent_required' };
  return action.type === 'accept' ? acceptDuel(duel) : declineDuel(duel);
}

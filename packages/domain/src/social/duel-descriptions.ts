import { formatTestValue } from '../assessment/index.ts';
import { formatCount, type Instant, type UnitSystem } from '../common/index.ts';
import { DUEL_DAY_COUNT, type DuelView, getDuelOutcome, getDuelStep } from './duels.ts';

interface DuelDescription {
  headline: string;
  detail: string;
}

export function getRivalName({ rival }: DuelView): string {
  return rival?.displayName ?? 'Former member';
}

/** Formats `5 days left`, `3 hours left`, `Under an hour left` or `Time’s up`. */
export function formatTimeLeft(expiresAt: Instant, currentTime: Instant): string {
  if (currentTime >= expiresAt) return 'Time’s up';
  const hourCount = Math.floor((Date.parse(expiresAt) - Date.parse(currentTime)) / 3_600_000);
  if (hourCount < 1) return 'Under an hour left';
  if (hourCount < 48) return `${formatCount(hourCount, 'hour')} left`;
  return `${formatCount(Math.round(hourCount / 24), 'day')} left`;
}

function describeCompletedDuel(
  duel: DuelView,
  difference: number,
  unitSystem: UnitSystem,
): DuelDescription {
  const outcome = getDuelOutcome(duel);
  const margin = formatTestValue(duel.testCode, Math.abs(difference), unitSystem);
  if (outcome === 'draw') return { headline: 'It’s a draw', detail: 'A rematch would settle it.' };
  if (outcome === 'won') return { headline: 'You won', detail: `You finished ${margin} ahead.` };
  return { headline: `${getRivalName(duel)} won`, detail: `You finished ${margin} behind.` };
}

function describeClosedDuel(duel: DuelView, unitSystem: UnitSystem): DuelDescription {
  const { ownResult, rivalResult } = duel;
  if (ownResult && rivalResult) {
    return describeCompletedDuel(duel, ownResult.value - rivalResult.value, unitSystem);
  }
  if (duel.status === 'declined' && duel.cancelledBy) {
    const ownSide = duel.isChallenger ? 'challenger' : 'opponent';
    const subject = duel.cancelledBy === ownSide ? 'You' : getRivalName(duel);
    return { headline: 'Duel cancelled', detail: `${subject} called it off.` };
  }
  if (duel.status === 'declined') {
    const subject = duel.isChallenger ? getRivalName(duel) : 'You';
    return { headline: 'Duel declined', detail: `${subject} passed on this one.` };
  }
  const detail = duel.rival
    ? `It wasn’t finished within ${DUEL_DAY_COUNT} days.`
    : 'The other person has left Fettle.';
  return { headline: 'Duel expired', detail };
}

export function describeDuel(duel: DuelView, unitSystem: UnitSystem): DuelDescription {
  const rivalName = getRivalName(duel);
  switch (getDuelStep(duel)) {
    case 'respond':
      return {
        headline: `${rivalName} challenged you`,
        detail: 'Accept, then record when it suits you.',
      };
    case 'record':
      return {
        headline: `Your turn against ${rivalName}`,
        detail: duel.hasRivalSubmitted
          ? 'Their result is in. Record yours to see who won.'
          : 'You send one result, so warm up first.',
      };
    case 'wait':
      return {
        headline: duel.hasRivalSubmitted ? 'Sending your result' : `Waiting for ${rivalName}`,
        detail: 'You’ll see the winner once both results are in.',
      };
    case 'closed':
      return describeClosedDuel(duel, unitSystem);
  }
}

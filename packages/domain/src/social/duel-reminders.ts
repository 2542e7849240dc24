import { subHours } from 'date-fns/subHours';
import { formatCount, type Instant } from '../common/index.ts';
import { getRivalName } from './duel-descriptions.ts';
import { type DuelView, getDuelStep, isDuelActionRequired } from './duels.ts';

// Whole days, so that a reminder is delivered at the time of day at which the duel was created.
const REMAINING_DAY_COUNTS = [3, 1];

export interface DuelReminder {
  id: string;
  title: string;
  body: string;
  deliveryTime: Date;
}

function buildReminder(duel: DuelView, remainingDayCount: number): DuelReminder {
  const rivalName = getRivalName(duel);
  return {
    id: `duel-${duel.id}-${remainingDayCount}`,
    title: `${formatCount(remainingDayCount, 'day')} left in your duel`,
    body:
      getDuelStep(duel) === 'respond'
        ? `${rivalName} is waiting for your answer.`
        : `Record your result against ${rivalName}.`,
    deliveryTime: subHours(duel.expiresAt, remainingDayCount * 24),
  };
}

/** Returns the future reminders of the duels that require an action from the user. */
export function listDuelReminders(
  duels: readonly DuelView[],
  currentTime: Instant,
): DuelReminder[] {
  return duels
    .filter(isDuelActionRequired)
    .flatMap((duel) => REMAINING_DAY_COUNTS.map((dayCount) => buildReminder(duel, dayCount)))
    .filter((reminder) => reminder.deliveryTime.toISOString() > currentTime);
}

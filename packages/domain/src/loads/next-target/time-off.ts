import { MIN_LAYOFF_DAY_COUNT } from '../../exercise-history/index.ts';

export interface Restart {
  minDayCount: number;
  factor: number;
  reason: string;
}

/** Longest first. */
const RESTARTS: Restart[] = [
  {
    minDayCount: 52 * 7,
    factor: 0.6,
    reason: 'A fresh start at 60% after a year or more without it',
  },
  { minDayCount: 26 * 7, factor: 0.75, reason: 'Eased by 25% after six months or more without it' },
  { minDayCount: 12 * 7, factor: 0.85, reason: 'Eased by 15% after 12 weeks or more without it' },
  {
    minDayCount: MIN_LAYOFF_DAY_COUNT,
    factor: 0.9,
    reason: 'Eased by 10% after four weeks or more without it',
  },
];

/** Returns the reduction for `dayCount` days without an exercise. */
export function findRestart(dayCount: number): Restart | undefined {
  return RESTARTS.find((restart) => dayCount >= restart.minDayCount);
}

export function isFreshStart(restart: Restart | undefined): boolean {
  return restart === RESTARTS[0];
}

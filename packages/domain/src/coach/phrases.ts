import {
  formatCount,
  formatList,
  formatQuantity,
  getMassUnit,
  type UnitSystem,
} from '../common/index.ts';
import type { CheckIn } from '../training-records/index.ts';
import type { CoachedSet, SpokenSet } from './context.ts';

const CHECK_IN_PHRASES: Record<CheckIn, string> = {
  tired: 'take it easy',
  soreLegs: 'rest your legs',
  cold: 'keep it gentle',
  atHome: 'use what you have at home',
};

function describeAmount(amount: number, { measure }: CoachedSet['exercise']): string {
  if (measure === 'reps') return formatCount(amount, 'rep');
  const isWholeMinutes = amount > 0 && amount % 60 === 0;
  return isWholeMinutes ? formatCount(amount / 60, 'minute') : formatCount(amount, 'second');
}

function describeLoad(kg: number, unitSystem: UnitSystem): string {
  return kg > 0 ? ` at ${formatQuantity(kg, getMassUnit(unitSystem))}` : '';
}

/** Formats `Back squat, set 2 of 3: 8 reps at 60 kg`. */
export function describeUpcomingSet(set: CoachedSet | null, unitSystem: UnitSystem): string {
  if (!set) return 'That’s every set. Say finish to save your workout';
  const { exercise, setNo, setCount, targetReps, targetKg } = set;
  const amount = describeAmount(targetReps, exercise) + (exercise.isPerSide ? ' each side' : '');
  return `${exercise.name}, set ${setNo} of ${setCount}: ${amount}${describeLoad(targetKg, unitSystem)}`;
}

/** Formats `Logged 8 reps at 60 kg, effort 7`. */
export function describeLoggedSet(
  { reps, kg, rpe }: SpokenSet,
  exercise: CoachedSet['exercise'],
  unitSystem: UnitSystem,
): string {
  const effort = rpe === null ? '' : `, effort ${rpe}`;
  return `Logged ${describeAmount(reps, exercise)}${describeLoad(kg, unitSystem)}${effort}`;
}

export function describeCheckIns(checkIns: readonly CheckIn[]): string {
  return `Got it. We’ll ${formatList(checkIns.map((checkIn) => CHECK_IN_PHRASES[checkIn]))}`;
}

/** Expands unit symbols, which some voices read letter by letter. */
export function toSpokenText(text: string): string {
  return text.replace(/\bkg\b/g, 'kilos').replace(/\blb\b/g, 'pounds');
}

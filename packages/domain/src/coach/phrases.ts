import { formatCount, formatList, type UnitSystem } from '../common/index.ts';
import { type Exercise, hasLoad } from '../exercises/index.ts';
import type { SetValues } from '../loads/index.ts';
import {
  type CheckIn,
  formatDistance,
  formatLoad,
  getNetLoadKg,
  type SetLoad,
} from '../training-records/index.ts';
import type { CoachedWorkoutState } from './context.ts';

const CHECK_IN_PHRASES: Record<CheckIn, string> = {
  tired: 'take it easy',
  soreLegs: 'rest your legs',
  cold: 'keep it gentle',
  atHome: 'use what you have at home',
};

function describeAmount(amount: number, { measure }: Exercise): string {
  if (measure === 'reps') return formatCount(amount, 'rep');
  if (amount < 60) return formatCount(amount, 'second');
  const minutes = formatCount(Math.floor(amount / 60), 'minute');
  return amount % 60 === 0 ? minutes : `${minutes} ${formatCount(amount % 60, 'second')}`;
}

function describeLoad(set: SetLoad, exercise: Exercise, unitSystem: UnitSystem): string {
  const netLoadKg = getNetLoadKg(set);
  if (netLoadKg === 0) return '';
  const load = formatLoad(Math.abs(netLoadKg), unitSystem);
  if (hasLoad(exercise)) return ` at ${load}`;
  return ` with ${load} ${netLoadKg > 0 ? 'added' : 'of assistance'}`;
}

/** Formats `Back squat, set 2 of 3: 8 reps at 60 kg`, or the command that is due. */
export function describeNextStep(
  { currentSet, lastSet, timerStatus }: CoachedWorkoutState,
  unitSystem: UnitSystem,
): string {
  if (!currentSet && !lastSet) return 'Add an exercise to get started';
  if (!currentSet) return 'That’s every set. Say finish to save your workout';
  const { exercise, setNo, setCount, target } = currentSet;
  if (timerStatus === 'ended') {
    return `Time’s up. Say ${exercise.isPerSide ? 'other side or log set' : 'log set'}`;
  }
  const amount = describeAmount(target.reps, exercise) + (exercise.isPerSide ? ' each side' : '');
  return `${exercise.name}, set ${setNo} of ${setCount}: ${amount}${describeLoad(target, exercise, unitSystem)}`;
}

/** Formats `8 reps at 60 kg, effort 7` or `5 km in 30 minutes`. */
export function describeSet(set: SetValues, exercise: Exercise, unitSystem: UnitSystem): string {
  const distance = set.distanceM ? `${formatDistance(set.distanceM, unitSystem)} in ` : '';
  const effort = set.rpe === null ? '' : `, effort ${set.rpe}`;
  return (
    distance + describeAmount(set.reps, exercise) + describeLoad(set, exercise, unitSystem) + effort
  );
}

export function describeCheckIns(checkIns: readonly CheckIn[]): string {
  return `Got it. We’ll ${formatList(checkIns.map((checkIn) => CHECK_IN_PHRASES[checkIn]))}`;
}

/** Expands unit symbols, which some voices read letter by letter. */
export function toSpokenText(text: string): string {
  return text
    .replace(/\bkg\b/g, 'kilos')
    .replace(/\blb\b/g, 'pounds')
    .replace(/\bkm\b/g, 'kilometres')
    .replace(/\bmi\b/g, 'miles');
}

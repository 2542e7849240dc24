import { isLighter, type SessionExercise, type SetTarget } from '../../training-records/index.ts';
import type { LoadLimits } from './limits.ts';
import { roundToAvailable } from './rounding.ts';

/** A working load from this weight gets the longer ramp. */
const HEAVY_LOAD_KG = 50;
const LIGHT_RAMP = [{ fraction: 0.5, reps: 8 }];
const HEAVY_RAMP = [
  { fraction: 0.35, reps: 8 },
  { fraction: 0.6, reps: 5 },
  { fraction: 0.8, reps: 3 },
];

/** Returns the warm-up sets of a main lift, with increasing loads below its target. */
export function suggestWarmUps(
  { role, targetKg: workingKg }: Pick<SessionExercise, 'role' | 'targetKg'>,
  limits: LoadLimits,
): SetTarget[] {
  if (role !== 'main') return [];
  const ramp = workingKg >= HEAVY_LOAD_KG ? HEAVY_RAMP : LIGHT_RAMP;
  const warmUps: SetTarget[] = [];
  for (const { fraction, reps } of ramp) {
    const kg = roundToAvailable(workingKg * fraction, limits, workingKg);
    const previousKg = warmUps.at(-1)?.kg ?? 0;
    if (isLighter(previousKg, kg) && isLighter(kg, workingKg)) warmUps.push({ kg, reps });
  }
  return warmUps;
}

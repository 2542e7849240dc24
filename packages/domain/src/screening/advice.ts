import { EFFORT_CEILING } from './exercise-limits.ts';
import type { MemberLimits } from './limits.ts';
import { describeInjuredAreas, findImpactReason } from './reasons.ts';

const STOP_SIGNS = [
  'Pain or pressure in your chest, neck, jaw or arm',
  'Dizziness or feeling faint',
  'Breathlessness at rest or on light effort',
  'A racing or irregular heartbeat',
];
const PREGNANCY_STOP_SIGNS = [
  'Bleeding or leaking fluid',
  'Regular, painful contractions, or pain in your belly',
  'Your baby moving less than usual',
  'A headache, or weakness that affects your balance',
  'Pain or swelling in a calf',
];
const BIRTH_STOP_SIGNS = [
  'Bleeding that gets heavier with activity',
  'Pain at a wound, or heaviness in your pelvis',
  'Pain or swelling in a calf',
];
const INJURY_STOP_SIGN = 'Sharp or growing pain, or new swelling, where you’re injured';

export interface LimitEffect {
  topic: 'effort' | 'exercises' | 'tests';
  title: string;
  description: string;
}

/** Returns the signs at which the member should stop exercising and get advice. */
export function listStopSigns({ flags }: MemberLimits): string[] {
  const signs = [...STOP_SIGNS];
  if (flags.includes('pregnancy')) signs.push(...PREGNANCY_STOP_SIGNS);
  else if (flags.includes('recentBirth')) signs.push(...BIRTH_STOP_SIGNS);
  if (flags.includes('injury')) signs.push(INJURY_STOP_SIGN);
  return signs;
}

/** Returns one sentence on how hard the workouts of a member with a flag are. */
export function describeEffortLimit(limits: MemberLimits): string {
  if (limits.isGentleOnly) {
    return 'Until you’ve seen a doctor, we plan only gentle walking and mobility.';
  }
  const reserve = `with ${EFFORT_CEILING.repsInReserve} reps to spare`;
  if (limits.ceilingFlag) return `Stop every set ${reserve}.`;
  if (limits.injuredAreas.length > 0) {
    return `Stop lifts that use ${describeInjuredAreas(limits.injuredAreas)} ${reserve}.`;
  }
  return 'Workouts stay at moderate intensity or below.';
}

/** Returns what the limits of a member with a flag change in the app. */
export function listLimitEffects(limits: MemberLimits): LimitEffect[] {
  const effects: LimitEffect[] = [
    { topic: 'effort', title: 'Gentler workouts', description: describeEffortLimit(limits) },
  ];
  if (limits.injuredAreas.length > 0) {
    const description = `We leave out the exercises that load ${describeInjuredAreas(limits.injuredAreas)} most.`;
    effects.push({ topic: 'exercises', title: 'Less load where it hurts', description });
  }
  const impactReason = findImpactReason(limits);
  if (impactReason !== null) {
    effects.push({ topic: 'exercises', title: 'Low impact', description: impactReason });
  }
  if (limits.needsPelvicFloorWork) {
    const description = 'Every workout includes two minutes of it.';
    effects.push({ topic: 'exercises', title: 'Pelvic-floor work', description });
  }
  effects.push({
    topic: 'tests',
    title: 'Fewer all-out tests',
    description: 'Tests that may not suit you are left out.',
  });
  return effects;
}

/** True when `current` needs advice that the member did not get for `previous`. */
export function hasNewLimit(previous: MemberLimits, current: MemberLimits): boolean {
  if (current.isGentleOnly && !previous.isGentleOnly) return true;
  return current.flags.some((flag) => !previous.flags.includes(flag));
}

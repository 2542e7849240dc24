import type { BodyArea } from '../profile/index.ts';
import type { Exercise, LoadType, MovementPattern, Muscle } from './exercise.ts';

/** The joints that a muscle moves or stabilizes. */
const AREAS_BY_MUSCLE: Record<Muscle, readonly BodyArea[]> = {
  quadriceps: ['knee', 'hip'],
  hamstrings: ['knee', 'hip'],
  glutes: ['hip'],
  adductors: ['hip'],
  calves: ['ankle', 'knee'],
  chest: ['shoulder', 'elbow', 'wrist'],
  back: ['shoulder', 'elbow', 'wrist', 'lowerBack'],
  traps: ['neck', 'shoulder', 'lowerBack'],
  shoulders: ['shoulder', 'neck'],
  biceps: ['elbow', 'wrist'],
  triceps: ['elbow', 'wrist'],
  forearms: ['elbow', 'wrist'],
  core: ['lowerBack'],
};

const AREAS_BY_PATTERN: Partial<Record<MovementPattern, readonly BodyArea[]>> = {
  squat: ['ankle', 'lowerBack'],
  lunge: ['ankle', 'lowerBack'],
  hinge: ['lowerBack'],
  verticalPush: ['lowerBack'],
  power: ['ankle', 'lowerBack'],
};

const GRIP_AREAS: readonly BodyArea[] = ['wrist', 'elbow', 'shoulder'];

function isHandHeld(loadType: LoadType): boolean {
  return loadType !== 'none' && loadType !== 'machine';
}

/** True when `exercise` puts any load on `area`. `stressedAreas` lists only the highest loads. */
export function loadsArea(exercise: Exercise, area: BodyArea): boolean {
  return (
    exercise.stressedAreas.includes(area) ||
    exercise.muscles.some((muscle) => AREAS_BY_MUSCLE[muscle].includes(area)) ||
    (AREAS_BY_PATTERN[exercise.pattern] ?? []).includes(area) ||
    (isHandHeld(exercise.loadType) && GRIP_AREAS.includes(area))
  );
}

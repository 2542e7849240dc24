import { sortByKey } from '../common/index.ts';
import { BUILT_IN_CATALOG, type ExerciseCatalog } from '../exercises/index.ts';
import type { PlannedExercise } from '../training-records/index.ts';
import { acceptCandidates } from './candidates.ts';
import { estimateWorkoutSeconds } from './duration.ts';
import { MIN_SET_COUNT } from './lift-targets.ts';
import { getMovementGroup, isSteadyCardio } from './movements.ts';

type WorkKind = 'steadyCardio' | 'support' | 'main' | 'multiJoint' | 'singleJoint' | 'conditioning';

function getWorkKind({ code, role }: PlannedExercise, catalog: ExerciseCatalog): WorkKind {
  const exercise = catalog.getExercise(code);
  if (isSteadyCardio(exercise)) return 'steadyCardio';
  if (role === 'focus' || exercise.pattern === 'power') return 'support';
  if (role !== 'accessory') return role;
  return getMovementGroup(exercise) ? 'multiJoint' : 'singleJoint';
}

function limitSets<Item extends PlannedExercise>(
  items: readonly Item[],
  maxSetCount: number,
): Item[] {
  return items.map((item) => ({ ...item, targetSets: Math.min(item.targetSets, maxSetCount) }));
}

/** Each round adds a set to every item, fewest sets first. The last round completes all of them. */
function listSetRounds<Item extends PlannedExercise>(items: readonly Item[]): Item[] {
  const reducibleItems = items.filter(({ targetSets }) => targetSets > MIN_SET_COUNT);
  if (reducibleItems.length === 0) return [...items];
  const reducedItems = reducibleItems.map((item) => ({ ...item, targetSets: item.targetSets - 1 }));
  return [...listSetRounds(reducedItems), ...sortByKey(items, ({ targetSets }) => targetSets)];
}

/** Returns `cardio` at each length up to its own, in steps of a minute. */
function listCardioLengths<Item extends PlannedExercise>(cardio: Item): Item[] {
  const lengths: Item[] = [];
  for (let seconds = cardio.targetReps; seconds > 0; seconds -= 60) {
    lengths.unshift({ ...cardio, targetReps: seconds });
  }
  return lengths;
}

/** Returns ever longer versions of each of `exercises`, in the order in which they get time. */
function listByPriority<Item extends PlannedExercise>(
  exercises: readonly Item[],
  catalog: ExerciseCatalog,
): Item[] {
  function listKind(kind: WorkKind): Item[] {
    return exercises.filter((item) => getWorkKind(item, catalog) === kind);
  }

  return [
    ...listKind('steadyCardio').flatMap(listCardioLengths),
    ...limitSets([...listKind('support'), ...listKind('main')], 1),
    ...limitSets(listKind('main'), MIN_SET_COUNT),
    ...listSetRounds(listKind('support')),
    ...limitSets([...listKind('multiJoint'), ...listKind('singleJoint')], MIN_SET_COUNT),
    ...listSetRounds(listKind('main')),
    ...listSetRounds(listKind('multiJoint')),
    ...listSetRounds(listKind('singleJoint')),
    ...listSetRounds(listKind('conditioning')),
  ];
}

/** Returns the part of `exercises` that has the highest priority and fits `sessionMin`. */
export function fitToSessionLength<Item extends PlannedExercise>(
  exercises: readonly Item[],
  sessionMin: number,
  catalog: ExerciseCatalog = BUILT_IN_CATALOG,
): Item[] {
  function fitsSession(items: readonly Item[]): boolean {
    return estimateWorkoutSeconds(items, catalog) <= sessionMin * 60;
  }

  if (fitsSession(exercises)) return [...exercises];
  const accepted = acceptCandidates(listByPriority(exercises, catalog), fitsSession);
  return exercises.flatMap(({ code }) => accepted.filter((item) => item.code === code));
}

import { getMassUnit, toMetricValue, type UnitSystem } from '../../common/index.ts';
import {
  type ExerciseEntry,
  listCountedEntries,
  listWorkingSets,
} from '../../exercise-history/index.ts';
import { type Exercise, hasLoad } from '../../exercises/index.ts';
import {
  type Dumbbells,
  type WeightInventory,
  weightInventorySchema,
} from '../../profile/index.ts';
import {
  type ExerciseSetting,
  formatLoad,
  isLighter,
  isSameLoad,
  roundToStep,
} from '../../training-records/index.ts';
import {
  createDefaultInventory,
  DEFAULT_KETTLEBELL_KGS,
  findInventory,
} from '../available/inventory.ts';
import type { LoadLimits } from '../available/limits.ts';
import { isAvailableLoad, roundDownToAvailable } from '../available/rounding.ts';
import { getMaxRpe, MAX_RPE_FOR_INCREASE } from '../next-target/outcome.ts';
import { getExerciseLimits, isAtHome, type LoadContext } from './context.ts';

/** In display units, largest first. */
const COMMON_STEPS = { metric: [2.5, 2, 1.25, 1, 0.5], imperial: [5, 2.5, 2, 1.25] };

/** One of the two fields is present. */
interface WeightsChange {
  inventory?: WeightInventory;
  setting?: Partial<Pick<ExerciseSetting, 'stepKg' | 'maxLoadKg'>>;
}

export interface InventoryOffer extends WeightsChange {
  label: string;
}

/** A load that was lifted instead of the target, and the weights known at the time. */
interface LighterLoad {
  kg: number;
  exercise: Exercise;
  limits: LoadLimits;
  inventory: WeightInventory;
}

/** Returns the largest common step of which `loadKg` is a multiple. */
function inferStepKg(loadKg: number, units: UnitSystem): number | undefined {
  return COMMON_STEPS[units]
    .map((step) => toMetricValue(step, getMassUnit(units)))
    .find((stepKg) => isSameLoad(loadKg, roundToStep(loadKg, stepKg)));
}

function usesDumbbells({ loadType }: Exercise): boolean {
  return loadType === 'oneDumbbell' || loadType === 'twoDumbbells';
}

function recordHeaviestLoad({ kg, exercise, limits, inventory }: LighterLoad): WeightsChange {
  const lighterKgs = limits.loadKgs?.filter((listedKg) => isLighter(listedKg, kg));
  if (exercise.loadType === 'kettlebell') {
    return { inventory: { ...inventory, kettlebellKgs: [...(lighterKgs ?? []), kg] } };
  }
  if (!usesDumbbells(exercise)) return { setting: { maxLoadKg: kg } };

  const minKg = Math.min(limits.minLoadKg, kg);
  const dumbbells: Dumbbells = lighterKgs
    ? { type: 'list', loadKgs: [...lighterKgs, kg] }
    : { type: 'adjustable', minKg, maxKg: kg, stepKg: limits.stepKg };
  return { inventory: { ...inventory, dumbbells } };
}

function findStepOffer(load: LighterLoad, units: UnitSystem): InventoryOffer | undefined {
  const { kg, exercise, inventory } = load;
  const { dumbbells, kettlebellKgs } = inventory;
  const addLabel = `Add ${formatLoad(kg, units)} to my weights`;
  if (exercise.loadType === 'kettlebell') {
    const ownedKgs =
      kettlebellKgs.length > 0 ? kettlebellKgs : DEFAULT_KETTLEBELL_KGS[inventory.units];
    return { label: addLabel, inventory: { ...inventory, kettlebellKgs: [...ownedKgs, kg] } };
  }
  if (usesDumbbells(exercise) && dumbbells.type === 'list') {
    const loadKgs = [...dumbbells.loadKgs, kg];
    return { label: addLabel, inventory: { ...inventory, dumbbells: { ...dumbbells, loadKgs } } };
  }

  const startsAtMinLoad =
    exercise.loadType === 'barbell' || (usesDumbbells(exercise) && dumbbells.type === 'adjustable');
  const stepKg = inferStepKg(startsAtMinLoad ? kg - load.limits.minLoadKg : kg, inventory.units);
  if (stepKg === undefined) return undefined;
  const label = `Mine go up in steps of ${formatLoad(stepKg, inventory.units)}`;
  return usesDumbbells(exercise) && dumbbells.type !== 'list'
    ? { label, inventory: { ...inventory, dumbbells: { ...dumbbells, stepKg } } }
    : { label, setting: { stepKg } };
}

/** Returns the heaviest load of `entry`, if all were under the target at RPE 8 or below. */
function findLighterLoadKg(entry: ExerciseEntry, limits: LoadLimits): number | undefined {
  const { targetKg } = entry.prescription;
  const sets = listWorkingSets(entry);
  const kg = Math.max(...sets.map((set) => set.kg));
  const isUnderTarget = isLighter(kg, Math.min(targetKg, roundDownToAvailable(targetKg, limits)));
  const isEasy = sets.at(-1)?.rpe !== null && getMaxRpe(sets) <= MAX_RPE_FOR_INCREASE;
  return kg > 0 && isUnderTarget && isEasy ? kg : undefined;
}

/** Returns the corrections to the member's weights that would explain an easy, lighter workout. */
export function listInventoryOffers(exercise: Exercise, context: LoadContext): InventoryOffer[] {
  const [entry] = listCountedEntries(context.history, exercise.code, context.today);
  if (!hasLoad(exercise) || entry?.session.isAtHome !== isAtHome(context)) return [];
  const limits = getExerciseLimits(exercise, context);
  const kg = findLighterLoadKg(entry, limits);
  if (kg === undefined) return [];

  const { units } = context.member;
  const inventory =
    findInventory(context.member, isAtHome(context)) ?? createDefaultInventory(units);
  const load = { kg, exercise, limits, inventory };
  const offers: InventoryOffer[] = [];
  if (exercise.loadType === 'barbell' && isLighter(kg, limits.minLoadKg)) {
    const label = `My bar weighs ${formatLoad(kg, units)}`;
    offers.push({ label, inventory: { ...inventory, barKg: kg } });
  } else {
    offers.push({ label: `${formatLoad(kg, units)} is my heaviest`, ...recordHeaviestLoad(load) });
    const stepOffer = isAvailableLoad(kg, limits) ? undefined : findStepOffer(load, units);
    if (stepOffer) offers.push(stepOffer);
  }
  return offers.filter(
    (offer) => !offer.inventory || weightInventorySchema.safeParse(offer.inventory).success,
  );
}

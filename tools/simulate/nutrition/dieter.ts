import {
  answerTargetOffer,
  estimateExpenditure,
  offerTargetChange,
  type WeighIn,
} from '@fettle/domain/body-weight';
import { addCalendarDays, type LocalDate } from '@fettle/domain/common';
import {
  type CheckInAnswer,
  computeTargetsOnDate,
  createEatenEntry,
  type FoodEntry,
  resolveMealPlan,
  sumNutrients,
} from '@fettle/domain/nutrition';
import type { Profile } from '@fettle/domain/profile';
import { BIRTH_DATE, START_DATE, WEEK_COUNT } from './members.ts';

const TISSUE_KCAL_PER_KG = 7700;
const ESTIMATE_DAY_INDEX = 8 * 7;

export interface Dieter {
  profile: Profile;
  /** The true expenditure divided by the formula's. */
  expenditureRatio: number;
  /** Returns the error of the next morning's weight. */
  sampleWeightNoiseKg: () => number;
}

export interface DietOutcome {
  /** The relative error of the estimate after eight weeks. */
  estimateError: number;
  lossKg: number;
  maxChangeKcal: number;
}

function computeTrueExpenditure(dieter: Dieter, weightKg: number, date: LocalDate): number {
  const context = { profile: { ...dieter.profile, weightKg }, birthDate: BIRTH_DATE };
  const { restingKcal, activityKcal } = computeTargetsOnDate(date, context);
  return (restingKcal + activityKcal) * dieter.expenditureRatio;
}

/** The dieter weighs in daily, eats exactly the planned meals and accepts each Monday's offer. */
export function simulateDiet(dieter: Dieter): DietOutcome {
  const weighIns: WeighIn[] = [];
  const logs: FoodEntry[] = [];
  const checkIns: CheckInAnswer[] = [];
  const outcome = { estimateError: Infinity, lossKg: 0, maxChangeKcal: 0 };

  for (let dayIndex = 0; dayIndex < WEEK_COUNT * 7; dayIndex++) {
    const today = addCalendarDays(START_DATE, dayIndex);
    const trueWeightKg = dieter.profile.weightKg - outcome.lossKg;
    const burnedKcal = computeTrueExpenditure(dieter, trueWeightKg, today);
    const profile = { ...dieter.profile, weightKg: trueWeightKg + dieter.sampleWeightNoiseKg() };
    const context = { profile, birthDate: BIRTH_DATE, today, storedPlans: [], checkIns };
    weighIns.push({ date: today, weightKg: profile.weightKg });

    const estimate =
      dayIndex % 7 === 0 && estimateExpenditure({ weighIns, logs, diaryDays: [] }, today);
    const offer = estimate && offerTargetChange(estimate, context, today);
    if (estimate && dayIndex === ESTIMATE_DAY_INDEX) {
      outcome.estimateError = Math.abs(estimate.kcal / burnedKcal - 1);
    }
    if (offer) {
      checkIns.push(answerTargetOffer(offer.offeredKcal, context, today));
      outcome.maxChangeKcal = Math.max(
        outcome.maxChangeKcal,
        Math.abs(offer.offeredKcal - offer.currentKcal),
      );
    }

    const { meals } = resolveMealPlan(today, context);
    logs.push(...meals.map((meal) => createEatenEntry(meal, today)));
    outcome.lossKg += (burnedKcal - sumNutrients(meals).kcal) / TISSUE_KCAL_PER_KG;
  }
  return outcome;
}

import { clampToRange, type LocalDate } from '../common/index.ts';
import {
  computeBmi,
  GOAL_PATH_LABELS,
  type GoalPath,
  listScreeningFlags,
  MIN_HEALTHY_BMI,
  type Profile,
  type Sex,
} from '../profile/index.ts';
import { getTrimester } from '../screening/index.ts';
import { KCAL_PER_GRAM, type Nutrients } from './nutrients.ts';

/** The Mifflin-St Jeor constant. Unspecified sex uses the mean of the other two. */
const RESTING_KCAL_OFFSETS: Record<Sex, number> = { male: 5, female: -161, unspecified: -78 };
const MIN_KCAL: Record<Sex, number> = { male: 1500, female: 1200, unspecified: 1500 };
const GLP1_MIN_KCAL: Record<Sex, number> = { male: 1800, female: 1200, unspecified: 1800 };
const PREGNANCY_KCAL_BY_TRIMESTER = { 1: 0, 2: 340, 3: 450 };
const MAX_DEFICIT_KCAL = 500;
const MAX_DEFICIT_FRACTION = 0.2;
const SURPLUS_FRACTION = 0.1;

const PROTEIN_GRAMS_PER_KG: Record<GoalPath, number> = {
  fatLoss: 1.6,
  muscleGain: 1.8,
  general: 1.4,
  sport: 1.6,
  health: 1.2,
};
const MAX_PROTEIN_BMI = 30;
const GLP1_PROTEIN_GRAMS_PER_KG = 1.2;
const GLP1_PROTEIN_GRAMS_RANGE = { min: 80, max: 120 };

const FAT_ENERGY_FRACTION = 0.3;

export interface EnergyAdjustment {
  kcal: number;
  reason: 'maintenance' | 'deficit' | 'surplus' | 'pregnancy' | 'lowWeight';
}

export interface ProteinTarget {
  grams: number;
  gramsPerKg: number;
  basis: 'bodyWeight' | 'cappedWeight' | 'glp1';
}

/** The five energy terms add up to `targets.kcal`. */
export interface TargetCalculation {
  restingKcal: number;
  activityKcal: number;
  adjustment: EnergyAdjustment;
  /** The sum of the changes accepted at weekly check-ins. */
  correctionKcal: number;
  /** The energy added to reach the minimum for an unsupervised diet. */
  floorKcal: number;
  protein: ProteinTarget;
  targets: Nutrients;
}

function getActivityFactor(trainingDayCount: number): number {
  if (trainingDayCount <= 3) return 1.375;
  return trainingDayCount <= 5 ? 1.55 : 1.725;
}

export function isOnGlp1Therapy(profile: Profile): boolean {
  return listScreeningFlags(profile).includes('glp1');
}

/** False in pregnancy and on GLP-1 therapy. */
export function canCheckInLowerTarget(profile: Profile): boolean {
  return !profile.screeningFlags.includes('pregnancy') && !isOnGlp1Therapy(profile);
}

export function getMinimumKcal(profile: Profile): number {
  return (isOnGlp1Therapy(profile) ? GLP1_MIN_KCAL : MIN_KCAL)[profile.sex];
}

/** Returns what the goal, or a pregnancy on `date`, adds to `maintenanceKcal`. */
export function computeEnergyAdjustment(
  profile: Profile,
  maintenanceKcal: number,
  date: LocalDate,
): EnergyAdjustment {
  const trimester = getTrimester(profile, date);
  if (trimester) return { kcal: PREGNANCY_KCAL_BY_TRIMESTER[trimester], reason: 'pregnancy' };
  if (profile.goalPath === 'muscleGain') {
    return { kcal: Math.round(maintenanceKcal * SURPLUS_FRACTION), reason: 'surplus' };
  }
  if (profile.goalPath !== 'fatLoss') return { kcal: 0, reason: 'maintenance' };
  if (computeBmi(profile) < MIN_HEALTHY_BMI) return { kcal: 0, reason: 'lowWeight' };
  const deficitKcal = Math.min(MAX_DEFICIT_KCAL, maintenanceKcal * MAX_DEFICIT_FRACTION);
  return { kcal: -Math.round(deficitKcal), reason: 'deficit' };
}

function computeProteinTarget(profile: Profile): ProteinTarget {
  const weightKg = profile.weightKg * Math.min(1, MAX_PROTEIN_BMI / computeBmi(profile));
  if (isOnGlp1Therapy(profile)) {
    const grams = clampToRange(weightKg * GLP1_PROTEIN_GRAMS_PER_KG, GLP1_PROTEIN_GRAMS_RANGE);
    return { grams: Math.round(grams), gramsPerKg: GLP1_PROTEIN_GRAMS_PER_KG, basis: 'glp1' };
  }
  const gramsPerKg = PROTEIN_GRAMS_PER_KG[profile.goalPath];
  const basis = weightKg < profile.weightKg ? 'cappedWeight' : 'bodyWeight';
  return { grams: Math.round(weightKg * gramsPerKg), gramsPerKg, basis };
}

/** Pregnancy replaces the goal's energy adjustment, so it also replaces the goal's label. */
export function getNutritionGoalLabel({ screeningFlags, goalPath }: Profile): string {
  return screeningFlags.includes('pregnancy') ? 'Pregnancy' : GOAL_PATH_LABELS[goalPath];
}

/** Computes the daily targets for `profile` on `date`, at `age` completed years. */
export function computeNutritionTargets(
  profile: Profile,
  age: number,
  date: LocalDate,
  acceptedCorrectionKcal = 0,
): TargetCalculation {
  const { weightKg, heightCm, sex, trainingWeekdays } = profile;
  const restingKcal = Math.round(
    10 * weightKg + 6.25 * heightCm - 5 * age + RESTING_KCAL_OFFSETS[sex],
  );
  const maintenanceKcal = Math.round(restingKcal * getActivityFactor(trainingWeekdays.length));
  const adjustment = computeEnergyAdjustment(profile, maintenanceKcal, date);
  // A reduction that was accepted before a pregnancy or the therapy is suspended during it.
  const correctionKcal = canCheckInLowerTarget(profile)
    ? acceptedCorrectionKcal
    : Math.max(0, acceptedCorrectionKcal);
  const adjustedKcal = maintenanceKcal + adjustment.kcal + correctionKcal;
  const kcal = Math.max(adjustedKcal, getMinimumKcal(profile));

  const protein = computeProteinTarget(profile);
  const fatG = Math.round((kcal * FAT_ENERGY_FRACTION) / KCAL_PER_GRAM.fat);
  const carbsKcal = kcal - protein.grams * KCAL_PER_GRAM.protein - fatG * KCAL_PER_GRAM.fat;
  const carbsG = Math.round(carbsKcal / KCAL_PER_GRAM.carbs);
  return {
    restingKcal,
    activityKcal: maintenanceKcal - restingKcal,
    adjustment,
    correctionKcal,
    floorKcal: kcal - adjustedKcal,
    protein,
    targets: { kcal, proteinG: protein.grams, carbsG, fatG },
  };
}

import { clampToRange, countDaysBetween, formatNumber, type LocalDate } from '../common/index.ts';
import {
  type CheckInAnswer,
  computeTargetsOnDate,
  findLatestCheckIn,
  type TargetContext,
} from '../nutrition/plan-context.ts';
import {
  canCheckInLowerTarget,
  computeEnergyAdjustment,
  getMinimumKcal,
} from '../nutrition/targets.ts';
import type { Profile } from '../profile/index.ts';
import { type ExpenditureEstimate, KCAL_PER_KG } from './expenditure.ts';
import { isLossTooFast } from './trend.ts';
import { formatWeightChange, isWeightSteady } from './units.ts';

export const CHECK_IN_INTERVAL_DAYS = 7;
const CHANGE_KCAL_RANGE = { min: -100, max: 100 };
const MIN_DIFFERENCE_KCAL = 50;
/** Relative to the formula. An estimate outside it is more likely to be an error in the logs. */
const PLAUSIBLE_EXPENDITURE_RATIOS = { min: 0.7, max: 1.4 };

const HOLD_REASONS = {
  onTrack: 'Your target is about right.',
  settling: 'Early changes are partly water, so your target stays for now.',
  minimum: 'Your target is already at the safe minimum.',
  screening: 'We never lower a target in pregnancy or on GLP-1 medication.',
  implausible: 'That is far from what we’d expect, so check your log for mistakes or missing food.',
};

export interface TargetOffer {
  currentKcal: number;
  /** Equals `currentKcal` if no change is offered. */
  offeredKcal: number;
  reason: string;
}

function roundToTens(kcal: number): number {
  return Math.round(kcal / 10) * 10;
}

function describeProgress(weeklyChangeKg: number, goalChangeKg: number, profile: Profile): string {
  const verb = weeklyChangeKg < 0 ? 'losing' : 'gaining';
  const progress = isWeightSteady(weeklyChangeKg)
    ? 'Your weight is steady'
    : `You’re ${verb} ${formatWeightChange(weeklyChangeKg, profile)} a week`;
  if (goalChangeKg === 0 || profile.screeningFlags.includes('pregnancy')) return `${progress}.`;
  const goal = `${goalChangeKg < 0 ? 'lose' : 'gain'} ${formatWeightChange(goalChangeKg, profile)}`;
  return `${progress}, and the aim is to ${goal} a week.`;
}

export function describeExpenditure({ kcal, dayCount }: ExpenditureEstimate): string {
  const burnedKcal = formatNumber(Math.max(0, roundToTens(kcal)));
  return `Your last ${Math.round(dayCount / 7)} weeks of meals and weights suggest you burn about ${burnedKcal} kcal a day.`;
}

/** Returns this week's check-in, or `null` if one was answered in the last seven days. */
export function offerTargetChange(
  estimate: ExpenditureEstimate,
  context: TargetContext,
  today: LocalDate,
): TargetOffer | null {
  const lastCheckIn = findLatestCheckIn(today, context);
  if (lastCheckIn && countDaysBetween(lastCheckIn.date, today) < CHECK_IN_INTERVAL_DAYS)
    return null;

  const { profile } = context;
  const { restingKcal, activityKcal, targets } = computeTargetsOnDate(today, context);
  const formulaKcal = restingKcal + activityKcal;
  const ratio = estimate.kcal / formulaKcal;
  const plausibleRatio = clampToRange(ratio, PLAUSIBLE_EXPENDITURE_RATIOS);
  const goalKcal = computeEnergyAdjustment(profile, formulaKcal * plausibleRatio, today).kcal;
  const differenceKcal = formulaKcal * plausibleRatio + goalKcal - targets.kcal;
  const progress = describeProgress(estimate.weeklyChangeKg, (goalKcal * 7) / KCAL_PER_KG, profile);
  const reason = `${progress} ${describeExpenditure(estimate)}`;

  function findHoldReason(): string | undefined {
    if (Math.abs(differenceKcal) < Math.max(MIN_DIFFERENCE_KCAL, estimate.standardErrorKcal)) {
      return ratio === plausibleRatio ? HOLD_REASONS.onTrack : HOLD_REASONS.implausible;
    }
    const isAheadOfGoal = differenceKcal * goalKcal < 0 && !isLossTooFast(estimate.weeklyChangeKg);
    if (isAheadOfGoal && !estimate.isSettled) return HOLD_REASONS.settling;
    if (differenceKcal > 0) return undefined;
    if (!canCheckInLowerTarget(profile)) return HOLD_REASONS.screening;
    return targets.kcal <= getMinimumKcal(profile) ? HOLD_REASONS.minimum : undefined;
  }

  const currentKcal = targets.kcal;
  const holdReason = findHoldReason();
  if (holdReason)
    return { currentKcal, offeredKcal: currentKcal, reason: `${reason} ${holdReason}` };

  const changeKcal = clampToRange(roundToTens(differenceKcal), CHANGE_KCAL_RANGE);
  const offeredKcal = Math.max(currentKcal + changeKcal, getMinimumKcal(profile));
  return { currentKcal, offeredKcal, reason };
}

/** Returns the answer that makes `chosenKcal` the target from `today` on. */
export function answerTargetOffer(
  chosenKcal: number,
  context: TargetContext,
  today: LocalDate,
): CheckInAnswer {
  const { correctionKcal, floorKcal, targets } = computeTargetsOnDate(today, context);
  if (chosenKcal === targets.kcal) return { date: today, correctionKcal };
  // The correction replaces `floorKcal`, or the minimum would absorb an increase.
  return { date: today, correctionKcal: correctionKcal + floorKcal + chosenKcal - targets.kcal };
}

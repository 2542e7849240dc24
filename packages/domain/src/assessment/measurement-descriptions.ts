import { formatQuantity, formatTimer, roundToDecimals, type UnitSystem } from '../common/index.ts';
import { getTestProtocol } from './catalog/index.ts';
import type { TestInputKey } from './fitness-test.ts';
import { formatTestAmount } from './format.ts';
import type { AssessmentResult } from './schema.ts';

const MAX_ANKLE_DIFFERENCE_CM = 2;
const MAX_GRIP_RATIO = 1.3;

function formatMeasurements(
  { testCode, variant, measurements }: AssessmentResult,
  unitSystem: UnitSystem,
): Partial<Record<TestInputKey, string>> {
  const texts: Partial<Record<TestInputKey, string>> = {};
  for (const input of getTestProtocol(testCode, variant).inputs) {
    const value = measurements[input.key];
    if (input.type === 'number' && value !== undefined) {
      texts[input.key] = formatQuantity(value, input.displayUnits[unitSystem]);
    }
  }
  return texts;
}

/** Returns what the raw value of `result` was derived from, or `null` if it was measured itself. */
export function describeMeasurements(
  result: AssessmentResult,
  unitSystem: UnitSystem,
): string | null {
  const { minutes, seconds = 0, beatCount, repCount } = result.measurements;
  if (minutes !== undefined) {
    const time = `Time ${formatTimer(minutes * 60 + seconds)}`;
    return beatCount === undefined ? time : `${time}, pulse ${beatCount * 4} bpm`;
  }
  const texts = formatMeasurements(result, unitSystem);
  if (texts.left) return `Left ${texts.left}, right ${texts.right}`;
  if (texts.liftedKg) return `${texts.liftedKg} × ${repCount}, weighing ${texts.weightKg}`;
  if (texts.distanceM) return `Distance ${texts.distanceM}`;
  if (texts.waistCm) return `Waist ${texts.waistCm}`;
  if (texts.weightKg) return `Weight ${texts.weightKg}`;
  if (texts.beatCount) return `${texts.beatCount} in 30 s`;
  const attempts = [texts.attempt1, texts.attempt2, texts.attempt3].filter(Boolean);
  return attempts.length > 1 ? `Tries: ${attempts.join(', ')}` : null;
}

/** Returns a sentence about a left-right difference that is larger than most people's. */
export function describeAsymmetry(
  { testCode, measurements: { left, right } }: AssessmentResult,
  unitSystem: UnitSystem,
): string | null {
  if (left === undefined || right === undefined) return null;
  const [lowerSide, higherSide] = left < right ? ['left', 'right'] : ['right', 'left'];
  const difference = roundToDecimals(Math.abs(left - right), 6);
  const amount = formatTestAmount(testCode, difference, unitSystem);
  const advice = 'If that’s new or it hurts, ask a physiotherapist or your doctor.';

  if (testCode === 'kneeToWall' && difference > MAX_ANKLE_DIFFERENCE_CM) {
    return `Your ${lowerSide} ankle reached ${amount} less than your ${higherSide}. ${advice}`;
  }
  if (testCode === 'gripStrength' && Math.max(left / right, right / left) > MAX_GRIP_RATIO) {
    return `Your ${lowerSide} hand gripped ${amount} less than your ${higherSide}. ${advice}`;
  }
  return null;
}

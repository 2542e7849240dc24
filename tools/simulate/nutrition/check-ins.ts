import { hash } from 'node:crypto';
import { formatSignedNumber } from '@fettle/domain/common';
import type { Profile } from '@fettle/domain/profile';
import { median, probit, quantile } from 'simple-statistics';
import type { Figure } from '../figure.ts';
import { type DietOutcome, simulateDiet } from './dieter.ts';
import { MAN, WOMAN } from './members.ts';

const RUN_COUNT = 50;
const WEIGHT_NOISE_KG = 0.5;
const MAX_ESTIMATE_ERROR = 0.05;
/** Twice what the woman who burns 15% less loses without check-ins. */
const MIN_LOSS_KG = 2.2;

/** Returns a reproducible source of independent, normally distributed noise. */
function createNoiseSource(seed: string): () => number {
  let sampleIndex = 0;
  return () => {
    const fraction = hash('sha256', `${seed} ${sampleIndex++}`, 'buffer').readUInt32BE() / 2 ** 32;
    return probit(fraction) * WEIGHT_NOISE_KG;
  };
}

function simulateDiets(profile: Profile, formulaErrorPercent: number): DietOutcome[] {
  return Array.from({ length: RUN_COUNT }, (_, runIndex) =>
    simulateDiet({
      profile,
      expenditureRatio: 1 + formulaErrorPercent / 100,
      sampleWeightNoiseKg: createNoiseSource(`${profile.sex} ${formulaErrorPercent} ${runIndex}`),
    }),
  );
}

function buildEstimateFigure(formulaErrorPercent: number, outcomes: DietOutcome[]): Figure {
  const errors = outcomes.map((outcome) => outcome.estimateError);
  const [medianText, percentileText, maxText] = [0.5, 0.95, 1].map(
    (fraction) => `${(100 * quantile(errors, fraction)).toFixed(1)}%`,
  );
  return {
    label: `Expenditure error at week 8, burning ${formatSignedNumber(formulaErrorPercent)}% of the formula`,
    value: `${percentileText} (median ${medianText}, worst of ${errors.length} ${maxText})`,
    target: '95th percentile at most 5%',
    isMet: quantile(errors, 0.95) <= MAX_ESTIMATE_ERROR,
  };
}

export function measureCheckIns(): Figure[] {
  const lowWomanOutcomes = simulateDiets(WOMAN, -15);
  const lowOutcomes = [...lowWomanOutcomes, ...simulateDiets(MAN, -15)];
  const highOutcomes = [...simulateDiets(WOMAN, 15), ...simulateDiets(MAN, 15)];
  const lossKg = median(lowWomanOutcomes.map((outcome) => outcome.lossKg));
  const maxChangeKcal = Math.max(
    ...[...lowOutcomes, ...highOutcomes].map((outcome) => outcome.maxChangeKcal),
  );
  return [
    buildEstimateFigure(-15, lowOutcomes),
    buildEstimateFigure(15, highOutcomes),
    {
      label: 'Median loss in 12 weeks of a woman who burns 15% less',
      value: `${lossKg.toFixed(1)} kg`,
      target: `at least ${MIN_LOSS_KG} kg`,
      isMet: lossKg >= MIN_LOSS_KG,
    },
    {
      label: 'Largest change at a check-in',
      value: `${maxChangeKcal} kcal`,
      target: 'at most 100 kcal',
      isMet: maxChangeKcal <= 100,
    },
  ];
}

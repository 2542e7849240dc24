import { buildPattern, isCoveredBy } from './patterns.ts';
import { rewriteQuantities, SET_VOCABULARY_PATTERN } from './set-vocabulary.ts';

/** A number with the words around it: `at 60 kg`. */
export interface Quantity {
  value: number;
  /** `at`, `for` or `x`. */
  connector: string | undefined;
  /** `reps`, `seconds`, `kg`, `lb`, `weight` or `rpe`. */
  label: string | undefined;
}

const QUANTITY_PATTERN = buildPattern(
  '(correction )*(?:(at|for|x) )?(\\d+(?:\\.\\d+)?)(?: (reps|seconds|kg|lb|weight|rpe))?',
);

function isWithinFactorOfTwo(left: Quantity, right: Quantity): boolean {
  return left.value <= right.value * 2 && right.value <= left.value * 2;
}

/** Returns the one quantity that `correction` can replace: by its label, else by its magnitude. */
function findCorrectedQuantity(quantities: Quantity[], correction: Quantity): Quantity | undefined {
  const { label } = correction;
  const sameLabel = quantities.find((quantity) => label && quantity.label === label);
  if (sameLabel) return sameLabel;
  const candidates = quantities.filter(
    (quantity) => !(label && quantity.label) && isWithinFactorOfTwo(quantity, correction),
  );
  return candidates.length === 1 ? candidates[0] : undefined;
}

/** Returns the quantity that `restated` repeats, as `at 65` does in "8 at 60, no, 9 at 65". */
function findRestatedQuantity(quantities: Quantity[], restated: Quantity): Quantity | undefined {
  const { label, connector } = restated;
  return quantities.find((quantity) =>
    label
      ? quantity.label === label
      : connector && quantity.connector === connector && isWithinFactorOfTwo(quantity, restated),
  );
}

/** Returns the quantities with corrections applied, or `null` if the text does not report a set. */
export function parseQuantities(normalizedText: string): Quantity[] | null {
  const text = rewriteQuantities(normalizedText);
  if (!isCoveredBy(text, QUANTITY_PATTERN, SET_VOCABULARY_PATTERN)) return null;

  const quantities: Quantity[] = [];
  let isAfterCorrection = false;
  for (const [, correction, connector, numeral, label] of text.matchAll(QUANTITY_PATTERN)) {
    const quantity = { value: Number(numeral), connector, label };
    let replaced: Quantity | undefined;
    if (correction) {
      replaced = findCorrectedQuantity(quantities, quantity);
      if (!replaced) return null;
      isAfterCorrection = true;
    } else if (isAfterCorrection) {
      replaced = findRestatedQuantity(quantities, quantity);
    }

    if (replaced) {
      replaced.value = quantity.value;
      replaced.label ??= label;
    } else {
      quantities.push(quantity);
    }
  }
  return quantities;
}

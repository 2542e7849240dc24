import {
  FITNESS_TESTS,
  type FitnessTest,
  listTestVariants,
  TEST_VARIANT_LABELS,
} from '@fettle/domain/assessment';
import { sortByKey } from '@fettle/domain/common';
import { type CompetitionTest, isCameraTest } from '@fettle/domain/social';
import { Fragment, type ReactNode } from 'react';
import { spacing } from '../../../theme.ts';
import { TestPoster } from './TestSummaryRow.tsx';
import { Column, FieldFrame, OptionCard, SegmentedControl } from '../../ui/index.ts';

export const DEFAULT_COMPETITION_TEST: CompetitionTest = { testCode: 'pushUp', variant: 'toes' };

export interface TestSelectionProps {
  value: CompetitionTest;
  onChange: (value: CompetitionTest) => void;
}

interface TestPickerProps extends TestSelectionProps {
  isTestAllowed: (test: FitnessTest) => boolean;
  /** Displayed below the selected test. */
  selectionDetail?: ReactNode;
}

/** Lists the tests that pass `isTestAllowed`, camera tests first. */
export function TestPicker({
  value,
  onChange,
  isTestAllowed,
  selectionDetail,
}: TestPickerProps): ReactNode {
  const tests = sortByKey(FITNESS_TESTS.filter(isTestAllowed), (test) =>
    isCameraTest(test) ? 0 : 1,
  );
  return (
    <Column role="radiogroup" aria-label="Test" gap={spacing.sm}>
      {tests.map(({ code, name, protocols: [protocol] }) => {
        const isSelected = code === value.testCode;
        const choice = isSelected ? value : { testCode: code, variant: protocol.variant };
        return (
          <Fragment key={code}>
            <OptionCard
              title={name}
              description={protocol.summary}
              leading={<TestPoster test={choice} />}
              isSelected={isSelected}
              onPress={() => onChange(choice)}
            />
            {isSelected && selectionDetail}
          </Fragment>
        );
      })}
    </Column>
  );
}

/** Renders nothing for a test that has no variants. */
export function VariantPicker({
  value,
  onChange,
  isLabelHidden,
}: TestSelectionProps & { isLabelHidden?: boolean }): ReactNode {
  const variants = listTestVariants(value.testCode);
  if (variants.length === 0) return null;
  return (
    <FieldFrame label="Version for everyone" isLabelHidden={isLabelHidden}>
      <SegmentedControl
        label="Version"
        options={variants.map((variant) => ({
          value: variant,
          label: TEST_VARIANT_LABELS[variant],
        }))}
        value={value.variant}
        onChange={(variant) => onChange({ ...value, variant })}
      />
    </FieldFrame>
  );
}

import { formatNumber, preventUnitBreaks } from '@fettle/domain/common';
import { formatLoad, formatLoadValue } from '@fettle/domain/training-records';
import type { ReactNode } from 'react';
import type { ImportPreview, Question } from '../../hooks/import/useImportPreview.ts';
import { useProfile } from '../../hooks/useProfile.ts';
import { spacing } from '../../theme.ts';
import {
  buildOptions,
  Card,
  FieldFrame,
  type Option,
  SegmentedControl,
  Text,
} from '../ui/index.ts';

const UNIT_OPTIONS = buildOptions({ metric: 'Kilograms', imperial: 'Pounds' });
const DUMBBELL_OPTIONS = buildOptions({ each: 'In each hand', pair: 'Both together' });

interface QuestionFieldProps<Answer> {
  label: string;
  options: readonly Option<Answer>[];
  question: Question<Answer>;
  isSubmitted: boolean;
}

function QuestionField<Answer>({
  label,
  options,
  question: { answer, setAnswer },
  isSubmitted,
}: QuestionFieldProps<Answer>): ReactNode {
  const error = isSubmitted && answer === null ? 'Choose one. The file doesn’t say.' : undefined;
  return (
    <FieldFrame label={label} isLabelHidden error={error}>
      <Text variant="label">{label}</Text>
      <SegmentedControl label={label} options={options} value={answer} onChange={setAnswer} />
    </FieldFrame>
  );
}

interface ImportQuestionsProps {
  preview: ImportPreview;
  isSubmitted: boolean;
}

/** Asks what the file cannot say. */
export function ImportQuestions({
  preview: { unitQuestion, dumbbellQuestion },
  isSubmitted,
}: ImportQuestionsProps): ReactNode {
  const { units } = useProfile();
  const { example: unitExample } = unitQuestion;
  const { example: dumbbellExample } = dumbbellQuestion;
  if (!unitExample && !dumbbellExample) return null;

  const formatWeight = unitExample && !unitQuestion.answer ? formatLoadValue : formatLoad;
  return (
    <Card gap={spacing.lg}>
      {unitExample && (
        <QuestionField
          label={`Your heaviest set of ${unitExample.name} is ${formatNumber(unitExample.weight, 1)}`}
          options={UNIT_OPTIONS}
          question={unitQuestion}
          isSubmitted={isSubmitted}
        />
      )}
      {dumbbellExample && (
        <QuestionField
          label={`Your heaviest set of ${dumbbellExample.name} is ${preventUnitBreaks(formatWeight(dumbbellExample.weight, unitQuestion.answer ?? units))}`}
          options={DUMBBELL_OPTIONS}
          question={dumbbellQuestion}
          isSubmitted={isSubmitted}
        />
      )}
    </Card>
  );
}

import { type AssessmentResult, formatTestName, formatTestValue } from '@fettle/domain/assessment';
import { formatRelativeDate, type LocalDate } from '@fettle/domain/common';
import type { ReactNode } from 'react';
import { useProfile } from '../../../hooks/useProfile.ts';
import { ListRow } from '../../ui/index.ts';
import { openResult } from '../navigation.ts';
import { ScoreFigure } from '../ScoreFigure.tsx';

export function ResultRow({
  result,
  today,
}: {
  result: AssessmentResult;
  today: LocalDate;
}): ReactNode {
  const { testCode, variant, rawValue, takenOn } = result;
  return (
    <ListRow
      title={formatTestValue(testCode, rawValue, useProfile().units)}
      description={`${formatRelativeDate(takenOn, today)} · ${formatTestName(testCode, variant)}`}
      trailing={<ScoreFigure result={result} />}
      onPress={() => openResult(result.id)}
    />
  );
}

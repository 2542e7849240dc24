import {
  type AssessmentResult,
  describeMeasurements,
  formatResultValue,
  formatTestName,
} from '@fettle/domain/assessment';
import { formatRelativeDate, type LocalDate, preventUnitBreaks } from '@fettle/domain/common';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useProfile } from '../../../hooks/useProfile.ts';
import { colors } from '../../../theme.ts';
import { Icon, ListRow } from '../../ui/index.ts';
import { openResult } from '../navigation.ts';
import { ScoreFigure } from '../ScoreFigure.tsx';

const CAMERA_MARK = {
  label: 'Camera verified',
  name: 'shield-checkmark',
  color: colors.green,
} as const;
const SCAN_MARK = { label: 'From a body scan', name: 'scan', color: colors.teal } as const;

function SourceMark({
  result: { cameraVerified, isFromScan },
}: {
  result: AssessmentResult;
}): ReactNode {
  if (!cameraVerified && !isFromScan) return null;
  const { label, ...iconProps } = cameraVerified ? CAMERA_MARK : SCAN_MARK;
  return (
    <View accessible role="img" aria-label={label}>
      <Icon {...iconProps} size={18} />
    </View>
  );
}

export function ResultRow({
  result,
  today,
}: {
  result: AssessmentResult;
  today: LocalDate;
}): ReactNode {
  const { testCode, variant, takenOn } = result;
  const { units } = useProfile();
  const heading = `${formatRelativeDate(takenOn, today)} · ${formatTestName(testCode, variant)}`;
  const measurements = describeMeasurements(result, units);
  return (
    <ListRow
      title={formatResultValue(result, units)}
      description={
        measurements === null ? heading : `${heading}\n${preventUnitBreaks(measurements)}`
      }
      trailing={
        <>
          <SourceMark result={result} />
          <ScoreFigure result={result} />
        </>
      }
      onPress={() => openResult(result.id)}
    />
  );
}

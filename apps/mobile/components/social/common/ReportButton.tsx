import type { ReportSubject } from '@fettle/domain/social';
import type { ReactNode } from 'react';
import { colors } from '../../../theme.ts';
import { IconButton } from '../../ui/index.ts';
import { openReport } from './navigation.ts';

export function ReportButton(subject: ReportSubject): ReactNode {
  return (
    <IconButton
      icon="flag-outline"
      label={`Report ${subject.subjectType}`}
      color={colors.mutedText}
      onPress={() => openReport(subject)}
    />
  );
}

import { formatTestName, type ScoredResult } from '@fettle/domain/assessment';
import { formatDate } from '@fettle/domain/common';
import type { ReactNode } from 'react';
import { ShareCardSheet } from '../../share/ShareCardSheet.tsx';
import { Column, Text } from '../../ui/index.ts';
import { Disclaimer } from '../Disclaimer.tsx';
import { ScoreSummary } from '../ScoreSummary.tsx';
import { DistributionCurve } from './DistributionCurve.tsx';

interface ResultShareSheetProps {
  result: ScoredResult;
  onClose: () => void;
}

export function ResultShareSheet({ result, onClose }: ResultShareSheetProps): ReactNode {
  return (
    <ShareCardSheet title="Share your result" onClose={onClose}>
      <Column gap={2}>
        <Text variant="overline">{formatDate(result.takenOn, 'd MMMM yyyy')}</Text>
        <Text variant="heading">{formatTestName(result.testCode, result.variant)}</Text>
      </Column>
      <ScoreSummary result={result} isOnShareCard />
      <DistributionCurve result={result} markerLabel="Me" />
      <Column align="center">
        <Disclaimer />
      </Column>
    </ShareCardSheet>
  );
}

import {
  formatTestName,
  formatTestValue,
  getFitnessTest,
  toDisplayedTestValue,
} from '@fettle/domain/assessment';
import { formatCount, formatRelativeDate, toLocalDate } from '@fettle/domain/common';
import { getResultTrend, type SharedResult } from '@fettle/domain/social';
import type { ReactNode } from 'react';
import { useToday } from '../../../hooks/useClock.ts';
import { useProfile } from '../../../hooks/useProfile.ts';
import { domainStyles, spacing } from '../../../theme.ts';
import { HistoryChart } from '../../assessment/HistoryChart.tsx';
import { Card, Column, IconTile, Row, Text } from '../../ui/index.ts';
import { VerifiedMark } from '../common/VerifiedMark.tsx';
import { TrendPill } from './TrendPill.tsx';

/** The minimum span of the chart's axis relative to the newest value, so that noise looks flat. */
const MIN_AXIS_SPAN_RATIO = 0.3;

/** `results` are of one test and variant, newest first. */
export function TestTrendCard({ results }: { results: SharedResult[] }): ReactNode {
  const { units } = useProfile();
  const today = useToday();
  const [latestResult] = results;
  if (!latestResult) return null;

  const { testCode, variant, rawValue, score, takenAt } = latestResult;
  const { icon, color } = domainStyles[getFitnessTest(testCode).domain];
  const date = formatRelativeDate(toLocalDate(takenAt), today);
  const history = results
    .map((result) => ({
      date: toLocalDate(result.takenAt),
      value: toDisplayedTestValue(testCode, result.rawValue, units),
    }))
    .reverse();
  return (
    <Card>
      <Row gap={spacing.md}>
        <IconTile name={icon} color={color} />
        <Column flex={1}>
          <Text variant="heading" role="heading">
            {formatTestName(testCode, variant)}
          </Text>
          <Text variant="caption">{score === null ? date : `${date} · score ${score}`}</Text>
        </Column>
      </Row>
      <Row>
        <Row flex={1} gap={6}>
          <Text variant="headline">{formatTestValue(testCode, rawValue, units)}</Text>
          {latestResult.cameraVerified && <VerifiedMark />}
        </Row>
        <TrendPill trend={getResultTrend(latestResult)} />
      </Row>
      {history.length > 1 && (
        <HistoryChart
          title={formatCount(history.length, 'shared result')}
          history={history}
          color={color}
          minSpan={Math.abs(toDisplayedTestValue(testCode, rawValue, units)) * MIN_AXIS_SPAN_RATIO}
        />
      )}
    </Card>
  );
}

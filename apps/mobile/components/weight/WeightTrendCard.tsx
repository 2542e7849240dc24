import {
  formatBodyWeight,
  formatWeightChange,
  isWeightSteady,
  type WeightTrendPoint,
} from '@fettle/domain/body-weight';
import { formatRelativeDate } from '@fettle/domain/common';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useClock.ts';
import { useProfile } from '../../hooks/useProfile.ts';
import { colors, spacing } from '../../theme.ts';
import { Card, Column, Pill, Row, Text } from '../ui/index.ts';
import { WeightChart } from './WeightChart.tsx';

/** Shows the numbers of a formatted weight large, and its unit symbols small. */
function WeightFigure({ text }: { text: string }): ReactNode {
  return (
    <Text variant="figure">
      {text.split(/( [a-z]+ ?)/).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={part} color={colors.mutedText}>
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}

function RatePill({ weeklyChangeKg }: { weeklyChangeKg: number }): ReactNode {
  const profile = useProfile();
  if (isWeightSteady(weeklyChangeKg)) return <Pill label="Steady" color={colors.teal} />;
  const direction = weeklyChangeKg < 0 ? 'Down' : 'Up';
  const label = `${direction} ${formatWeightChange(weeklyChangeKg, profile)} a week`;
  return <Pill label={label} color={colors.teal} />;
}

interface WeightTrendCardProps {
  /** The points of the selected period, oldest first. */
  points: readonly WeightTrendPoint[];
  weeklyChangeKg: number | null;
  /** The control that selects the period. */
  children: ReactNode;
}

export function WeightTrendCard({
  points,
  weeklyChangeKg,
  children,
}: WeightTrendCardProps): ReactNode {
  const profile = useProfile();
  const today = useToday();
  const [first] = points;
  const last = points.at(-1);
  const hasTrend = first && last && first !== last;

  function describePoint({ date, trendKg }: WeightTrendPoint): string {
    return `${formatRelativeDate(date, today)} · ${formatBodyWeight(trendKg, profile)}`;
  }

  return (
    <Card>
      <Row justify="space-between" style={styles.heading}>
        <Column accessible>
          <Text variant="overline">{hasTrend ? 'Trend' : 'Current weight'}</Text>
          <WeightFigure
            text={formatBodyWeight(hasTrend ? last.trendKg : profile.weightKg, profile)}
          />
        </Column>
        {weeklyChangeKg !== null && <RatePill weeklyChangeKg={weeklyChangeKg} />}
      </Row>
      {hasTrend ? (
        <Column gap={spacing.xs}>
          <WeightChart
            label={`Weight trend from ${describePoint(first)} to ${describePoint(last)}`}
            points={points}
          />
          <Row justify="space-between">
            <Text variant="caption">{describePoint(first)}</Text>
            <Text variant="caption">{formatRelativeDate(last.date, today)}</Text>
          </Row>
        </Column>
      ) : (
        <Text color={colors.mutedText}>
          Weigh yourself a few mornings a week. Your trend appears here, with the daily ups and
          downs smoothed out.
        </Text>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexWrap: 'wrap' },
});

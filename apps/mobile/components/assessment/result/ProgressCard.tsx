import {
  type AssessmentResult,
  buildProgressChart,
  computeTestProgress,
  describeTestProgress,
  formatHistoryDate,
  formatResultValue,
  hasSameComparisonGroup,
  RESULT_COMPARISON_LABELS,
  type TestProgress,
} from '@fettle/domain/assessment';
import { formatRelativeDate, preventUnitBreaks } from '@fettle/domain/common';
import { type ReactNode, useMemo } from 'react';
import { useToday } from '../../../hooks/useClock.ts';
import { useProfile } from '../../../hooks/useProfile.ts';
import { useRecords } from '../../../hooks/useRecords.ts';
import { colors, domainStyles, spacing } from '../../../theme.ts';
import { BandChart } from '../../charts/BandChart.tsx';
import { Card, Icon, IconCaption, Pill, Row, Text } from '../../ui/index.ts';
import { CardFooter } from '../CardFooter.tsx';
import { getComparisonColor } from '../comparison-colors.ts';

function PersonalBestFooter({
  progress: { result, personalBest },
}: {
  progress: TestProgress;
}): ReactNode {
  const { units } = useProfile();
  const today = useToday();
  if (!personalBest) return null;
  if (personalBest.id === result.id) {
    return (
      <CardFooter>
        <Icon name="trophy" size={16} color={colors.amber} />
        <Text variant="smallLabel" color={colors.amber}>
          Personal best
        </Text>
      </CardFooter>
    );
  }
  const date = formatRelativeDate(personalBest.takenOn, today);
  return (
    <CardFooter>
      <IconCaption
        icon="trophy-outline"
        text={`Your best: ${formatResultValue(personalBest, units)} · ${date}`}
      />
    </CardFooter>
  );
}

/** The test's recent values, and whether the difference from the previous one is a real change. */
export function ProgressCard({ result }: { result: AssessmentResult }): ReactNode {
  const results = useRecords('assessmentResults');
  const { units } = useProfile();
  const today = useToday();
  const progress = useMemo(() => computeTestProgress(result, results), [result, results]);
  const { previous, comparison } = progress;
  if (!previous && result.score === null) return null;

  const { points, unchangedRange, decimalCount } = buildProgressChart(progress, units);
  return (
    <Card gap={spacing.sm}>
      <Row justify="space-between">
        <Text variant="overline">{previous ? 'Since last time' : 'Your starting point'}</Text>
        {previous && (
          <Pill
            label={RESULT_COMPARISON_LABELS[comparison]}
            color={getComparisonColor(comparison)}
          />
        )}
      </Row>
      <BandChart
        label="Results over time"
        points={points.map(({ date, value }) => ({ label: formatHistoryDate(date, today), value }))}
        band={unchangedRange}
        decimalCount={decimalCount}
        color={domainStyles[result.domain].color}
      />
      <Text variant="caption">{preventUnitBreaks(describeTestProgress(progress, units))}</Text>
      {previous && !hasSameComparisonGroup(result, previous) && (
        <IconCaption
          icon="people-outline"
          text="Last time you were compared with a different group, which moves your score too."
        />
      )}
      {previous && <PersonalBestFooter progress={progress} />}
    </Card>
  );
}

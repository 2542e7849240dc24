import {
  type AssessmentResult,
  computeTestProgress,
  formatTestNumber,
  getFitnessTest,
  hasSameComparisonGroup,
  listScoreHistory,
} from '@fettle/domain/assessment';
import { formatRelativeDate, formatSignedNumber } from '@fettle/domain/common';
import { type ReactNode, useMemo } from 'react';
import { useToday } from '../../../hooks/useClock.ts';
import { useProfile } from '../../../hooks/useProfile.ts';
import { useRecords } from '../../../hooks/useRecords.ts';
import { colors } from '../../../theme.ts';
import { Card, IconCaption, MetricTile, Row } from '../../ui/index.ts';
import { ScoreHistoryChart } from '../ScoreHistoryChart.tsx';

/** The test's score history, the change since the previous result and the personal best. */
export function ProgressCard({ result }: { result: AssessmentResult }): ReactNode {
  const results = useRecords('assessmentResults');
  const { units } = useProfile();
  const today = useToday();
  const { history, change, personalBest } = useMemo(
    () => computeTestProgress(result, results, units),
    [result, results, units],
  );
  const scores = listScoreHistory(history);
  const chart = scores.length > 0 && (
    <ScoreHistoryChart title="Score over time" history={scores} domain={result.domain} />
  );

  if (!change) {
    return (
      chart && (
        <Card>
          {chart}
          <IconCaption icon="calendar-outline" text="Retest after 8 weeks to see your trend." />
        </Card>
      )
    );
  }

  const { displayUnits, plausibleRange } = getFitnessTest(result.testCode);
  const symbol = plausibleRange.isInteger ? undefined : displayUnits[units].symbol;
  const isNewBest = personalBest?.id === result.id;
  return (
    <Card>
      {chart}
      <Row>
        <MetricTile
          label="Change"
          value={formatSignedNumber(change.amount, displayUnits[units].decimalCount)}
          unit={symbol}
          hint={`Last time: ${formatTestNumber(result.testCode, change.previous.rawValue, units)}`}
          color={change.isImprovement ? colors.green : undefined}
        />
        {personalBest && (
          <MetricTile
            label="Personal best"
            value={formatTestNumber(result.testCode, personalBest.rawValue, units)}
            unit={symbol}
            hint={isNewBest ? 'This result' : formatRelativeDate(personalBest.takenOn, today)}
            color={isNewBest ? colors.amber : undefined}
          />
        )}
      </Row>
      {!hasSameComparisonGroup(result, change.previous) && (
        <IconCaption
          icon="people-outline"
          text="Last time you were compared with a different group, which moves your score too."
        />
      )}
    </Card>
  );
}

import { formatRelativeDate, getMassUnit } from '@fettle/domain/common';
import { type Exercise, getExercise, hasLoad } from '@fettle/domain/exercises';
import {
  findLastEntry,
  formatLoadValue,
  formatReps,
  formatSet,
  formatSets,
  isLatestVariant,
} from '@fettle/domain/loads';
import {
  type ExerciseHistory,
  formatEstimateValue,
  summarizeExerciseHistory,
} from '@fettle/domain/workout';
import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useToday } from '../../hooks/useClock.ts';
import { useProfile } from '../../hooks/useProfile.ts';
import { useDatedRecords } from '../../hooks/useRecords.ts';
import { useLoadContext } from '../../hooks/workout/useLoadContext.ts';
import {
  Card,
  EmptyState,
  ListCard,
  ListRow,
  LoadingState,
  MetricTile,
  Row,
  SectionHeader,
} from '../ui/index.ts';
import { LoadSettings } from '../workout/LoadSettings.tsx';
import { NextTargets } from '../workout/summary/NextTargets.tsx';
import { ProgressChart } from './ProgressChart.tsx';

const RECENT_SESSION_COUNT = 5;

interface HistoryProps {
  exercise: Exercise;
  history: ExerciseHistory;
}

function RecordTiles({
  exercise,
  history: { bestSet, heaviestSet, sessions },
}: HistoryProps): ReactNode {
  const { units } = useProfile();
  const today = useToday();
  const { symbol } = getMassUnit(units);
  if (!hasLoad(exercise)) {
    return (
      <Row>
        <MetricTile
          label="Best set"
          value={formatReps(exercise, bestSet.score)}
          hint={formatRelativeDate(bestSet.set.date, today)}
        />
        <MetricTile label="Sessions" value={String(sessions.length)} />
      </Row>
    );
  }
  return (
    <Row>
      <MetricTile
        label="Best est. 1RM"
        value={formatEstimateValue(bestSet.score, units)}
        unit={symbol}
        hint={formatSet(exercise, bestSet.set, units)}
      />
      <MetricTile
        label="Heaviest"
        value={formatLoadValue(heaviestSet.kg, units)}
        unit={symbol}
        hint={formatRelativeDate(heaviestSet.date, today)}
      />
    </Row>
  );
}

function RecentSessions({ exercise, history }: HistoryProps): ReactNode {
  const { units } = useProfile();
  const today = useToday();
  const recentSessions = history.sessions.slice(-RECENT_SESSION_COUNT).reverse();
  return (
    <>
      <SectionHeader title="Recent sessions" />
      <ListCard>
        {recentSessions.map(({ sessionId, date, sets }) => (
          <ListRow
            key={sessionId}
            title={formatSets(exercise, sets, units)}
            description={formatRelativeDate(date, today)}
            onPress={() => router.navigate(`/history/${sessionId}`)}
          />
        ))}
      </ListCard>
    </>
  );
}

/** The user's records, chart, next target, recent sessions and load settings for one exercise. */
export function ExerciseProgress({ exerciseCode }: { exerciseCode: string }): ReactNode {
  const exercise = getExercise(exerciseCode);
  const setLogs = useDatedRecords('setLogs');
  const history = useMemo(
    () => setLogs && summarizeExerciseHistory(exercise, setLogs),
    [exercise, setLogs],
  );
  const context = useLoadContext({ plannedCodes: [], codes: [exerciseCode] });
  const lastEntry = context && findLastEntry(context.history.index, exerciseCode);
  return (
    <>
      <SectionHeader title="Your progress" />
      {history === undefined && <LoadingState />}
      {history === null && (
        <EmptyState
          icon="trending-up"
          title="Nothing logged yet"
          message="Log a set in a workout to see your chart and records here."
        />
      )}
      {history && (
        <Card>
          <RecordTiles exercise={exercise} history={history} />
          <ProgressChart exercise={exercise} sessions={history.sessions} />
        </Card>
      )}
      {lastEntry && isLatestVariant(lastEntry.prescription, context) && (
        <NextTargets performed={[lastEntry.prescription]} />
      )}
      <LoadSettings exercise={exercise} />
      {history && <RecentSessions exercise={exercise} history={history} />}
    </>
  );
}

import { formatRelativeDate, getMassUnit } from '@fettle/domain/common';
import {
  type ExerciseSummary,
  listCountedEntries,
  summarizeExerciseHistory,
} from '@fettle/domain/exercise-history';
import { type Exercise, hasLoad } from '@fettle/domain/exercises';
import { isLatestVariant } from '@fettle/domain/loads';
import {
  formatDistance,
  formatLoadValue,
  formatReps,
  formatSet,
  formatSets,
} from '@fettle/domain/training-records';
import { formatEstimateValue } from '@fettle/domain/workout';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '../../hooks/useClock.ts';
import { useProfile } from '../../hooks/useProfile.ts';
import { useLoadContext } from '../../hooks/workout/useLoadContext.ts';
import { WeightsRow } from '../inventory/WeightsRow.tsx';
import {
  Card,
  EmptyState,
  ListCard,
  ListRow,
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
  history: ExerciseSummary;
}

function RecordTiles({
  exercise,
  history: { bestSet, heaviestSet, metric, metricBest, entryCount },
}: HistoryProps): ReactNode {
  const { units } = useProfile();
  const today = useToday();
  const { symbol } = getMassUnit(units);
  const isLoaded = hasLoad(exercise);
  const optionalBest = isLoaded || metric === 'reps' ? undefined : metricBest;
  return (
    <Row>
      {bestSet && !isLoaded && (
        <MetricTile
          label="Best set"
          value={formatReps(exercise, bestSet.score)}
          hint={formatRelativeDate(bestSet.set.date, today)}
        />
      )}
      {bestSet && isLoaded && (
        <MetricTile
          label="Best est. 1RM"
          value={formatEstimateValue(bestSet.score, units)}
          unit={symbol}
          hint={formatSet(exercise, bestSet.set, units)}
        />
      )}
      {heaviestSet && isLoaded && (
        <MetricTile
          label="Heaviest"
          value={formatLoadValue(heaviestSet.kg, units)}
          unit={symbol}
          hint={formatRelativeDate(heaviestSet.date, today)}
        />
      )}
      {optionalBest && metric === 'distance' && (
        <MetricTile
          label="Farthest"
          value={formatDistance(optionalBest.score, units)}
          hint={formatRelativeDate(optionalBest.set.date, today)}
        />
      )}
      {optionalBest && metric !== 'distance' && (
        <MetricTile
          label={metric === 'load' ? 'Most added' : 'Least assistance'}
          value={formatLoadValue(optionalBest.score, units)}
          unit={symbol}
          hint={formatRelativeDate(optionalBest.set.date, today)}
        />
      )}
      {!(bestSet && (isLoaded || optionalBest)) && (
        <MetricTile label="Sessions" value={String(entryCount)} />
      )}
    </Row>
  );
}

function RecentSessions({ exercise, history }: HistoryProps): ReactNode {
  const { units } = useProfile();
  const today = useToday();
  const recentSessions = history.recentEntries.slice(0, RECENT_SESSION_COUNT);
  return (
    <>
      <SectionHeader title="Recent sessions" />
      <ListCard>
        {recentSessions.map(({ session, sets }) => (
          <ListRow
            key={session.id}
            title={formatSets(exercise, sets, units)}
            description={formatRelativeDate(session.date, today)}
            onPress={() => router.navigate(`/history/${session.id}`)}
          />
        ))}
      </ListCard>
    </>
  );
}

/** The member's records, chart, next target, recent sessions and load settings for one exercise. */
export function ExerciseProgress({ exerciseCode }: { exerciseCode: string }): ReactNode {
  const context = useLoadContext();
  const exercise = context.catalog.getExercise(exerciseCode);
  const history = summarizeExerciseHistory(exercise, context.history);
  const [lastEntry] = listCountedEntries(context.history, exerciseCode, context.today);
  return (
    <>
      <SectionHeader title="Your progress" />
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
          <ProgressChart exercise={exercise} history={history} />
        </Card>
      )}
      {lastEntry && isLatestVariant(lastEntry.prescription, context) && (
        <NextTargets performed={[lastEntry.prescription]} />
      )}
      <LoadSettings exercise={exercise}>
        <WeightsRow />
      </LoadSettings>
      {history && <RecentSessions exercise={exercise} history={history} />}
    </>
  );
}

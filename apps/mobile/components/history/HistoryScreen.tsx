import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useClock.ts';
import { useFinishedSessions } from '../../hooks/workout/useFinishedSessions.ts';
import { spacing } from '../../theme.ts';
import { DetailScreen, EmptyState, LoadingState } from '../ui/index.ts';
import { SessionCard } from './SessionCard.tsx';
import { WeeklyVolumeCard } from './WeeklyVolumeCard.tsx';

const FIRST_SCREEN_CARD_COUNT = 4;

export function HistoryScreen(): ReactNode {
  const today = useToday();
  const { sessions, isLoading, loadNextPage } = useFinishedSessions();

  if (sessions.length === 0 && !isLoading) {
    return (
      <DetailScreen title="History">
        <EmptyState
          icon="time"
          title="No workouts yet"
          message="Finish a workout and it will appear here, with your weekly volume and records."
        />
      </DetailScreen>
    );
  }
  return (
    <DetailScreen title="History" isScrollable={false}>
      <FlatList
        data={sessions}
        keyExtractor={(session) => session.id}
        renderItem={({ item }) => <SessionCard session={item} today={today} />}
        ListHeaderComponent={<WeeklyVolumeCard today={today} />}
        ListFooterComponent={isLoading ? <LoadingState /> : undefined}
        initialNumToRender={FIRST_SCREEN_CARD_COUNT}
        windowSize={7}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        contentContainerStyle={styles.content}
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});

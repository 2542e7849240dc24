import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useClock.ts';
import { useHistoryItems } from '../../hooks/workout/useHistoryItems.ts';
import { spacing } from '../../theme.ts';
import { EmptyState, LoadingState } from '../ui/index.ts';
import { ActivityCard } from './ActivityCard.tsx';
import { SessionCard } from './SessionCard.tsx';
import { WeeklyVolumeCard } from './WeeklyVolumeCard.tsx';

const FIRST_SCREEN_CARD_COUNT = 4;

function EmptyHistory(): ReactNode {
  return (
    <EmptyState
      icon="time"
      title="No workouts yet"
      message="Finish a workout and it will appear here, with your weekly volume and records."
      action={{ label: 'Import from Strong or Hevy', onPress: () => router.navigate('/import') }}
    />
  );
}

export function WorkoutList(): ReactNode {
  const today = useToday();
  const { items, isLoading, loadNextPage } = useHistoryItems();
  return (
    <FlatList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) =>
        'exercises' in item ? (
          <SessionCard session={item} today={today} />
        ) : (
          <ActivityCard activity={item} today={today} />
        )
      }
      ListHeaderComponent={<WeeklyVolumeCard today={today} />}
      ListEmptyComponent={isLoading ? undefined : EmptyHistory}
      ListFooterComponent={isLoading ? <LoadingState /> : undefined}
      initialNumToRender={FIRST_SCREEN_CARD_COUNT}
      windowSize={7}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});

import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../../theme.ts';
import { CalendarCard } from './CalendarCard.tsx';
import { LiftTrends } from './LiftTrends.tsx';
import { MuscleSetsCard } from './MuscleSetsCard.tsx';

export function ProgressView(): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <CalendarCard />
      <MuscleSetsCard />
      <LiftTrends />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});

import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme.ts';
import { buildOptions, DetailScreen, SegmentedControl } from '../ui/index.ts';
import { AddToHistoryButton } from './AddToHistoryButton.tsx';
import { ProgressView } from './progress/ProgressView.tsx';
import { WorkoutList } from './WorkoutList.tsx';

const VIEW_OPTIONS = buildOptions({ workouts: 'Workouts', progress: 'Progress' });

export function HistoryScreen(): ReactNode {
  const [view, setView] = useState<'workouts' | 'progress'>('workouts');
  return (
    <DetailScreen title="History" headerAction={<AddToHistoryButton />} isScrollable={false}>
      <View style={styles.control}>
        <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
      </View>
      {view === 'workouts' ? <WorkoutList /> : <ProgressView />}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});

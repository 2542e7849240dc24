import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { colors } from '../../theme.ts';
import { ActivitySheet } from '../plan/ActivitySheet.tsx';
import { IconButton, IconTile, ListCard, ListRow, Sheet } from '../ui/index.ts';
import { PastWorkoutSheet } from './PastWorkoutSheet.tsx';

export function AddToHistoryButton(): ReactNode {
  const [openSheet, setOpenSheet] = useState<'menu' | 'workout' | 'activity' | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function openImport(): void {
    closeSheet();
    router.navigate('/import');
  }

  return (
    <>
      <IconButton icon="add" label="Add to history" onPress={() => setOpenSheet('menu')} />
      {openSheet !== null && (
        <Sheet title="Add to history" onClose={closeSheet}>
          <ListCard>
            <ListRow
              title="Log a past workout"
              description="Its sets count towards your next loads"
              leading={<IconTile name="barbell" />}
              onPress={() => setOpenSheet('workout')}
            />
            <ListRow
              title="Log an activity"
              description="A walk, run, ride, swim or sport"
              leading={<IconTile name="heart" color={colors.pink} />}
              onPress={() => setOpenSheet('activity')}
            />
            <ListRow
              title="Import workouts"
              description="From Strong or Hevy"
              leading={<IconTile name="document-text" color={colors.blue} />}
              onPress={openImport}
            />
          </ListCard>
          {openSheet === 'workout' && <PastWorkoutSheet onClose={closeSheet} />}
          {openSheet === 'activity' && <ActivitySheet activity={null} onClose={closeSheet} />}
        </Sheet>
      )}
    </>
  );
}

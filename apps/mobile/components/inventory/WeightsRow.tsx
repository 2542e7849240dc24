import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconTile, ListRow } from '../ui/index.ts';

export function WeightsRow(): ReactNode {
  return (
    <ListRow
      title="Your weights"
      description="Dumbbells, barbell and kettlebells"
      leading={<IconTile name="barbell" />}
      onPress={() => router.navigate('/weights')}
    />
  );
}

import { formatNumber } from '@fettle/domain/common';
import type { Nutrients } from '@fettle/domain/nutrition';
import type { ReactNode } from 'react';
import { Column, ListRow, Text } from '../ui/index.ts';

interface FoodRowProps {
  name: string;
  /** Precedes the protein in the second line. */
  detail: string;
  nutrients: Nutrients;
  onPress: () => unknown;
}

/** A food or a recipe that the user can choose. */
export function FoodRow({ name, detail, nutrients, onPress }: FoodRowProps): ReactNode {
  const energy = (
    <Column align="flex-end">
      <Text variant="label">{formatNumber(nutrients.kcal)}</Text>
      <Text variant="caption">kcal</Text>
    </Column>
  );
  const description = `${detail} · ${formatNumber(nutrients.proteinG)} g protein`;
  return <ListRow title={name} description={description} trailing={energy} onPress={onPress} />;
}

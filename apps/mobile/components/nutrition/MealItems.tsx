import { type FoodItem, formatServingAmount, listItemServings } from '@fettle/domain/nutrition';
import type { ReactNode } from 'react';
import { colors } from '../../theme.ts';
import { IconButton, ListCard, ListRow } from '../ui/index.ts';
import { formatKcal } from './display.ts';

function describeItem(item: FoodItem): string {
  const { serving, quantity } = listItemServings(item);
  return `${formatServingAmount(serving, quantity)} · ${formatKcal(item.kcal)}`;
}

interface MealItemsProps {
  items: readonly FoodItem[];
  onRemove?: (index: number) => void;
}

export function MealItems({ items, onRemove }: MealItemsProps): ReactNode {
  return (
    <ListCard>
      {items.map((item, index) => (
        <ListRow
          key={index}
          title={item.name}
          description={describeItem(item)}
          trailing={
            onRemove && (
              <IconButton
                icon="close"
                label={`Remove ${item.name}`}
                color={colors.mutedText}
                onPress={() => onRemove(index)}
              />
            )
          }
        />
      ))}
    </ListCard>
  );
}

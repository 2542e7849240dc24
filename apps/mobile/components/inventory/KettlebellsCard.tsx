import { DEFAULT_KETTLEBELL_KGS } from '@fettle/domain/loads';
import type { ReactNode } from 'react';
import { Card, Text } from '../ui/index.ts';
import type { InventoryProps } from './DumbbellsCard.tsx';
import { WeightGrid } from './WeightGrid.tsx';

/** Fills two rows, with the button that adds another weight. */
const SUGGESTION_COUNT = 9;

export function KettlebellsCard({ inventory, onChange }: InventoryProps): ReactNode {
  return (
    <Card>
      <Text variant="heading" role="heading">
        Kettlebells
      </Text>
      <WeightGrid
        name="kettlebell"
        units={inventory.units}
        suggestedKgs={DEFAULT_KETTLEBELL_KGS[inventory.units].slice(0, SUGGESTION_COUNT)}
        selectedKgs={inventory.kettlebellKgs}
        onChange={(kettlebellKgs) => onChange({ ...inventory, kettlebellKgs })}
      />
      <Text variant="caption">Tap each one you have. With none chosen, we assume a full set.</Text>
    </Card>
  );
}

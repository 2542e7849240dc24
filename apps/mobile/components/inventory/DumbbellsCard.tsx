import {
  COMMON_DUMBBELL_KGS,
  createDumbbells,
  describeDumbbells,
  RACK_STEP_KGS,
} from '@fettle/domain/loads';
import {
  type Dumbbells,
  FREE_WEIGHT_KG_RANGE,
  LOAD_STEP_KG_RANGE,
  type WeightInventory,
} from '@fettle/domain/profile';
import { formatLoad, formatLoadValue } from '@fettle/domain/training-records';
import { type ReactNode, useState } from 'react';
import { buildOptions, Card, ListRow, SegmentedControl, Text } from '../ui/index.ts';
import { LoadsSheet } from './LoadsSheet.tsx';
import { WeightGrid } from './WeightGrid.tsx';

const TYPE_OPTIONS = buildOptions({ list: 'A few', adjustable: 'Adjustable', rack: 'Full rack' });

export interface InventoryProps {
  inventory: WeightInventory;
  onChange: (inventory: WeightInventory) => void;
}

interface AdjustableRowProps extends Pick<WeightInventory, 'units'> {
  dumbbells: Extract<Dumbbells, { type: 'adjustable' }>;
  onChange: (dumbbells: Dumbbells) => void;
}

function AdjustableRow({ dumbbells, units, onChange }: AdjustableRowProps): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        title={`${formatLoadValue(dumbbells.minKg, units)} to ${formatLoad(dumbbells.maxKg, units)} each`}
        description={`In steps of ${formatLoad(dumbbells.stepKg, units)}`}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <LoadsSheet
          title="Adjustable dumbbells"
          units={units}
          fields={{
            minKg: { label: 'Lightest', range: FREE_WEIGHT_KG_RANGE, valueKg: dumbbells.minKg },
            maxKg: { label: 'Heaviest', range: FREE_WEIGHT_KG_RANGE, valueKg: dumbbells.maxKg },
            stepKg: { label: 'Step', range: LOAD_STEP_KG_RANGE, valueKg: dumbbells.stepKg },
          }}
          onSubmit={({ minKg, maxKg, stepKg }) =>
            onChange({
              type: 'adjustable',
              minKg: Math.min(minKg, maxKg),
              maxKg: Math.max(minKg, maxKg),
              stepKg,
            })
          }
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

export function DumbbellsCard({ inventory, onChange }: InventoryProps): ReactNode {
  const { dumbbells, units } = inventory;
  const [earlierEntries, setEarlierEntries] = useState<Dumbbells[]>([]);

  function setDumbbells(value: Dumbbells): void {
    onChange({ ...inventory, dumbbells: value });
  }

  function selectType(type: Dumbbells['type']): void {
    const entries = [dumbbells, ...earlierEntries];
    setEarlierEntries(entries);
    setDumbbells(entries.find((entry) => entry.type === type) ?? createDumbbells(type, units));
  }

  return (
    <Card>
      <Text variant="heading" role="heading">
        Dumbbells
      </Text>
      <SegmentedControl
        label="Kind of dumbbells"
        options={TYPE_OPTIONS}
        value={dumbbells.type}
        onChange={selectType}
      />
      {dumbbells.type === 'list' && (
        <WeightGrid
          name="dumbbell"
          units={units}
          suggestedKgs={COMMON_DUMBBELL_KGS[units]}
          selectedKgs={dumbbells.loadKgs}
          onChange={(loadKgs) => setDumbbells({ type: 'list', loadKgs })}
        />
      )}
      {dumbbells.type === 'adjustable' && (
        <AdjustableRow dumbbells={dumbbells} units={units} onChange={setDumbbells} />
      )}
      {dumbbells.type === 'rack' && RACK_STEP_KGS[units].length > 1 && (
        <SegmentedControl
          label="Dumbbell step"
          options={RACK_STEP_KGS[units].map((value) => ({
            value,
            label: `Every ${formatLoad(value, units)}`,
          }))}
          value={dumbbells.stepKg}
          onChange={(stepKg) => setDumbbells({ type: 'rack', stepKg })}
        />
      )}
      <Text variant="caption">{describeDumbbells(inventory)}</Text>
    </Card>
  );
}

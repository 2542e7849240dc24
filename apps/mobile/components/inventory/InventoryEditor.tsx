import { createDefaultInventory, describeBarbell, describeKettlebells } from '@fettle/domain/loads';
import { BAR_KG_RANGE, PLATE_KG_RANGE, type WeightInventory } from '@fettle/domain/profile';
import { type ReactNode, useState } from 'react';
import {
  buildOptions,
  Button,
  FieldFrame,
  IconTile,
  ListCard,
  ListRow,
  SegmentedControl,
  Sheet,
} from '../ui/index.ts';
import { DumbbellsCard, type InventoryProps } from './DumbbellsCard.tsx';
import { KettlebellsCard } from './KettlebellsCard.tsx';
import { LoadsSheet } from './LoadsSheet.tsx';

const UNIT_OPTIONS = buildOptions({ metric: 'Kilograms', imperial: 'Pounds' });

function BarbellRow({ inventory, onChange }: InventoryProps): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        title="Barbell"
        description={describeBarbell(inventory)}
        leading={<IconTile name="barbell" />}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <LoadsSheet
          title="Your barbell"
          units={inventory.units}
          fields={{
            barKg: { label: 'Bar weight', range: BAR_KG_RANGE, valueKg: inventory.barKg },
            smallestPlateKg: {
              label: 'Smallest plate',
              hint: 'One on each side makes your smallest jump.',
              range: PLATE_KG_RANGE,
              valueKg: inventory.smallestPlateKg,
            },
          }}
          onSubmit={(barbell) => onChange({ ...inventory, ...barbell })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

function KettlebellsRow(props: InventoryProps): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        title="Kettlebells"
        description={describeKettlebells(props.inventory)}
        leading={<IconTile name="bag" />}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <Sheet
          title="Your weights"
          onClose={() => setIsEditing(false)}
          footer={<Button label="Done" onPress={() => setIsEditing(false)} />}
        >
          <KettlebellsCard {...props} />
        </Sheet>
      )}
    </>
  );
}

export function InventoryEditor(props: InventoryProps): ReactNode {
  const { inventory, onChange } = props;
  const [otherUnitInventory, setOtherUnitInventory] = useState<WeightInventory>();

  function selectUnits(units: WeightInventory['units']): void {
    if (units === inventory.units) return;
    setOtherUnitInventory(inventory);
    onChange(otherUnitInventory ?? createDefaultInventory(units));
  }

  return (
    <>
      <DumbbellsCard key={inventory.units} {...props} />
      <ListCard>
        <BarbellRow {...props} />
        <KettlebellsRow {...props} />
      </ListCard>
      <FieldFrame label="These weights are marked in">
        <SegmentedControl
          label="Unit of these weights"
          options={UNIT_OPTIONS}
          value={inventory.units}
          onChange={selectUnits}
        />
      </FieldFrame>
    </>
  );
}

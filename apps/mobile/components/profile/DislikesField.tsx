import { DISLIKE_OPTIONS } from '@fettle/domain/nutrition';
import { type ReactNode, useState } from 'react';
import { useFieldContext } from '../form/index.ts';
import { Button, ChipGroup, FieldFrame, ListCard, ListRow, Sheet } from '../ui/index.ts';

const LABEL = 'Foods you dislike';

export function DislikesField(): ReactNode {
  const field = useFieldContext<string[] | null | undefined>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const values = field.state.value ?? [];
  const labels = DISLIKE_OPTIONS.filter(({ value }) => values.includes(value)).map(
    ({ label }) => label,
  );

  function closeSheet(): void {
    setIsSheetOpen(false);
  }

  return (
    <FieldFrame label="Dislikes">
      <ListCard>
        <ListRow
          title={LABEL}
          description={labels.length > 0 ? labels.join(', ') : 'None'}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && (
        <Sheet
          title={LABEL}
          onClose={closeSheet}
          footer={<Button label="Done" onPress={closeSheet} />}
        >
          <ChipGroup
            label={LABEL}
            options={DISLIKE_OPTIONS}
            values={values}
            onChange={field.handleChange}
          />
        </Sheet>
      )}
    </FieldFrame>
  );
}

import { createTypedMedication, searchMedications } from '@fettle/domain/medications';
import {
  MAX_MEDICATION_COUNT,
  MAX_MEDICATION_NAME_LENGTH,
  type Medication,
  medicationSchema,
} from '@fettle/domain/profile';
import { type ReactNode, useState } from 'react';
import { colors } from '../../theme.ts';
import { useFieldContext } from '../form/index.ts';
import {
  Button,
  FieldFrame,
  IconButton,
  ListCard,
  ListRow,
  Sheet,
  TextInput,
} from '../ui/index.ts';

interface MedicationSheetProps {
  onSelect: (medication: Medication) => void;
  onClose: () => void;
}

function MedicationSheet({ onSelect, onClose }: MedicationSheetProps): ReactNode {
  const [query, setQuery] = useState('');
  const { data: typedName, error } = medicationSchema.shape.name.safeParse(query);
  return (
    <Sheet title="Add a medication" onClose={onClose}>
      <TextInput
        label="Generic or brand name"
        icon="search"
        autoFocus
        autoCorrect={false}
        maxLength={MAX_MEDICATION_NAME_LENGTH}
        value={query}
        error={query.trim() === '' ? undefined : error?.issues[0]?.message}
        onChangeText={setQuery}
      />
      {typedName !== undefined && (
        <ListCard>
          {searchMedications(typedName).map((medication) => (
            <ListRow
              key={medication.name}
              title={medication.name}
              onPress={() => onSelect(medication)}
            />
          ))}
          <ListRow
            title={`Add “${typedName}”`}
            description="Not listed? Keep it as you typed it."
            onPress={() => onSelect(createTypedMedication(typedName))}
          />
        </ListCard>
      )}
    </Sheet>
  );
}

export function MedicationsField(): ReactNode {
  const field = useFieldContext<Medication[]>();
  const medications = field.state.value;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function listOthers(name: string): Medication[] {
    return medications.filter((medication) => medication.name !== name);
  }

  function addMedication(medication: Medication): void {
    field.handleChange([...listOthers(medication.name), medication]);
    setIsSheetOpen(false);
  }

  const isFull = medications.length >= MAX_MEDICATION_COUNT;
  return (
    <FieldFrame
      label="Medications"
      hint={isFull ? `You can list up to ${MAX_MEDICATION_COUNT}.` : undefined}
    >
      {medications.length > 0 && (
        <ListCard>
          {medications.map(({ name }) => (
            <ListRow
              key={name}
              title={name}
              trailing={
                <IconButton
                  icon="close"
                  label={`Remove ${name}`}
                  color={colors.mutedText}
                  onPress={() => field.handleChange(listOthers(name))}
                />
              }
            />
          ))}
        </ListCard>
      )}
      <Button
        label="Add a medication"
        icon="add"
        variant="outlined"
        size="medium"
        isDisabled={isFull}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MedicationSheet onSelect={addMedication} onClose={() => setIsSheetOpen(false)} />
      )}
    </FieldFrame>
  );
}

import { type Muscle, MUSCLE_LABELS } from '@fettle/domain/exercises';
import {
  buildOwnExerciseCode,
  findExerciseByName,
  MAX_EXERCISE_NAME_LENGTH,
  OWN_EQUIPMENT_LABELS,
  OWN_EXERCISE_KIND_LABELS,
  type OwnExercise,
  type OwnExerciseInput,
  ownExerciseInputSchema,
} from '@fettle/domain/own-exercises';
import type { ReactNode } from 'react';
import { useInvalidFieldsToast } from '../../hooks/profile/useInvalidFieldsToast.ts';
import { useCatalog } from '../../hooks/workout/useCatalog.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import { spacing } from '../../theme.ts';
import { useAppForm, useFieldContext, useFieldError } from '../form/index.ts';
import { buildOptions, ChipGroup, Column, FieldFrame } from '../ui/index.ts';
import { SubmitSheet } from '../form/SubmitSheet.tsx';
import { ChoiceField } from './ChoiceField.tsx';

const FIELD_SCHEMAS = ownExerciseInputSchema.shape;
const NEW_EXERCISE: OwnExerciseInput = {
  name: '',
  muscles: [],
  equipment: 'machine',
  kind: 'weighted',
};

/** Keeps the order of selection, because the first muscle is the primary one. */
function MusclesField(): ReactNode {
  const field = useFieldContext<Muscle[]>();
  const muscles = field.state.value;
  const [primaryMuscle] = muscles;

  function selectMuscles(selected: Muscle[]): void {
    const retainedMuscles = muscles.filter((muscle) => selected.includes(muscle));
    field.handleChange([...new Set([...retainedMuscles, ...selected])]);
  }

  return (
    <FieldFrame
      label="Muscles, main one first"
      hint={primaryMuscle && `Main muscle: ${MUSCLE_LABELS[primaryMuscle].toLowerCase()}`}
      error={useFieldError()}
    >
      <ChipGroup
        label="Muscles"
        options={buildOptions(MUSCLE_LABELS)}
        values={muscles}
        onChange={selectMuscles}
      />
    </FieldFrame>
  );
}

interface OwnExerciseSheetProps {
  /** Without it, the sheet creates an exercise. */
  record?: OwnExercise;
  initialName?: string;
  onSaved?: (code: string) => void;
  onClose: () => void;
}

export function OwnExerciseSheet({
  record,
  initialName = '',
  onSaved,
  onClose,
}: OwnExerciseSheetProps): ReactNode {
  const { store } = useUserSession();
  const { generateId } = useServices();
  const catalog = useCatalog();
  const defaultValues: OwnExerciseInput = record ?? { ...NEW_EXERCISE, name: initialName };
  const form = useAppForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    onSubmitInvalid: useInvalidFieldsToast({ name: 'name', muscles: 'muscles' }),
    async onSubmit({ value }) {
      const id = record?.id ?? buildOwnExerciseCode(generateId());
      await store.saveRecord('ownExercises', { isArchived: false, ...record, ...value, id });
      onClose();
      onSaved?.(id);
    },
  });

  function validateUniqueName({ value }: { value: string }): string | undefined {
    const others = catalog.exercises.filter(({ code }) => code !== record?.id);
    const duplicate = findExerciseByName(others, value);
    return duplicate && `${duplicate.name} is already in the library`;
  }

  return (
    <SubmitSheet
      title={record ? 'Edit exercise' : 'New exercise'}
      submitLabel="Save exercise"
      form={form}
      onClose={onClose}
    >
      <Column gap={spacing.lg}>
        <form.AppField
          name="name"
          validators={{ onChange: FIELD_SCHEMAS.name, onSubmit: validateUniqueName }}
        >
          {(field) => (
            <field.TextField label="Exercise name" maxLength={MAX_EXERCISE_NAME_LENGTH} />
          )}
        </form.AppField>
        {/* The kind decides whether stored sets and targets mean reps or seconds. */}
        {!record && (
          <form.AppField name="kind">
            {() => <ChoiceField label="What you log" optionLabels={OWN_EXERCISE_KIND_LABELS} />}
          </form.AppField>
        )}
        <form.AppField name="equipment">
          {() => <ChoiceField label="Equipment" optionLabels={OWN_EQUIPMENT_LABELS} />}
        </form.AppField>
        <form.AppField name="muscles" validators={{ onChange: FIELD_SCHEMAS.muscles }}>
          {() => <MusclesField />}
        </form.AppField>
      </Column>
    </SubmitSheet>
  );
}

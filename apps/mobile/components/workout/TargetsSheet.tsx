import { hasLoad } from '@fettle/domain/exercises';
import type { SessionExercise } from '@fettle/domain/training-records';
import {
  type ExerciseTargets,
  getEditableTargets,
  getLoadRules,
  getRepsRules,
  REST_RULES,
  SET_COUNT_RULES,
  type StepperRules,
} from '@fettle/domain/workout';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../hooks/useProfile.ts';
import { useCatalog } from '../../hooks/workout/useCatalog.ts';
import { useExerciseSetting } from '../../hooks/workout/useExerciseSetting.ts';
import { spacing } from '../../theme.ts';
import { buildNumberValidators, useAppForm } from '../form/index.ts';
import { Card, Column, Row } from '../ui/index.ts';
import { SubmitSheet } from '../form/SubmitSheet.tsx';
import { StepperField } from './sets/StepperField.tsx';

interface TargetsSheetProps {
  prescription: SessionExercise;
  isLoadEditable?: boolean;
  /** Called only if a value changed. `changedKg` is present only if the load did. */
  onChange: (targets: ExerciseTargets, changedKg?: number) => unknown;
  onClose: () => void;
  children?: ReactNode;
}

/** Edits the sets, reps and rest of one exercise. */
export function TargetsSheet({
  prescription,
  isLoadEditable,
  onChange,
  onClose,
  children,
}: TargetsSheetProps): ReactNode {
  const { units } = useProfile();
  const exercise = useCatalog().getExercise(prescription.code);
  const { limits } = useExerciseSetting(exercise);
  const [defaultValues] = useState({
    ...getEditableTargets(exercise, prescription),
    kg: prescription.targetKg,
  });
  const form = useAppForm({
    defaultValues,
    async onSubmit({ value: { kg, ...targets }, formApi }) {
      const changedKg = kg === defaultValues.kg ? undefined : kg;
      if (!formApi.state.isDefaultValue) await onChange(targets, changedKg);
      onClose();
    },
  });

  function renderStepper(name: keyof typeof defaultValues, rules: StepperRules): ReactNode {
    return (
      <Column flex={1}>
        <form.AppField name={name} validators={buildNumberValidators(rules.range, rules.unit)}>
          {() => <StepperField rules={rules} />}
        </form.AppField>
      </Column>
    );
  }

  return (
    <SubmitSheet title={exercise.name} submitLabel="Done" form={form} onClose={onClose}>
      <Card gap={spacing.sm} style={styles.steppers}>
        <Row align="flex-start">
          {renderStepper('targetSets', SET_COUNT_RULES)}
          {renderStepper('targetReps', getRepsRules(exercise, 'target'))}
        </Row>
        <Row align="flex-start">
          {renderStepper('restSeconds', REST_RULES)}
          {isLoadEditable &&
            hasLoad(exercise) &&
            renderStepper('kg', getLoadRules(exercise, 'target', limits, units))}
        </Row>
      </Card>
      {children}
    </SubmitSheet>
  );
}

const styles = StyleSheet.create({ steppers: { padding: spacing.sm } });

import {
  formatSet,
  getSetTarget,
  type SessionExercise,
  type SetTarget,
} from '@fettle/domain/training-records';
import type { ReactNode } from 'react';
import { useProfile } from '../../../hooks/useProfile.ts';
import { useCatalog } from '../../../hooks/workout/useCatalog.ts';
import { useExerciseSetting } from '../../../hooks/workout/useExerciseSetting.ts';
import { useAppForm } from '../../form/index.ts';
import { Button, Notice } from '../../ui/index.ts';
import { SubmitSheet } from '../../form/SubmitSheet.tsx';
import { LoadSettings } from '../LoadSettings.tsx';
import { buildSetFormOptions } from '../sets/set-form.ts';
import { SetCard } from '../sets/SetCard.tsx';
import { TargetFields } from '../sets/TargetFields.tsx';

interface TargetEditorProps {
  prescription: SessionExercise;
  isOverridden: boolean;
  onClose: () => void;
}

export function TargetEditor({
  prescription,
  isOverridden,
  onClose,
}: TargetEditorProps): ReactNode {
  const { units } = useProfile();
  const { code, previous, reason } = prescription;
  const exercise = useCatalog().getExercise(code);
  const { overrideTarget, saveSetting } = useExerciseSetting(exercise);
  const form = useAppForm(buildSetFormOptions(getSetTarget(prescription), saveTarget));

  async function saveTarget(target: SetTarget): Promise<void> {
    await overrideTarget(target);
    onClose();
  }

  async function removeOverride(): Promise<void> {
    await saveSetting({ override: null });
    onClose();
  }

  return (
    <SubmitSheet title={exercise.name} form={form} onClose={onClose}>
      <Notice message={`${reason}.`} />
      <SetCard title="Next time" hint={previous && `Last: ${formatSet(exercise, previous, units)}`}>
        <TargetFields form={form} exercise={exercise} purpose="target" />
      </SetCard>
      {isOverridden && (
        <Button
          label="Use Fettle’s suggestion"
          variant="outlined"
          size="medium"
          onPress={removeOverride}
        />
      )}
      <LoadSettings exercise={exercise} />
    </SubmitSheet>
  );
}

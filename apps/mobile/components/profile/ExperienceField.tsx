import { TRAINING_EXPERIENCE_LABELS, type TrainingExperience } from '@fettle/domain/profile';
import type { ReactNode } from 'react';
import { SegmentedField } from '../form/fields.tsx';
import { useFieldContext } from '../form/index.ts';
import { buildOptions } from '../ui/index.ts';

const EXPERIENCE_OPTIONS = buildOptions(TRAINING_EXPERIENCE_LABELS);

const EXPERIENCE_HINTS: Record<TrainingExperience, string> = {
  beginner: 'New to training, or back after a year or more.',
  intermediate: 'You’ve trained regularly for a few months.',
  advanced: 'You’ve trained regularly for two years or more.',
};

export function ExperienceField(): ReactNode {
  const { value } = useFieldContext<TrainingExperience | null | undefined>().state;
  return (
    <SegmentedField
      label="Training experience"
      hint={value ? EXPERIENCE_HINTS[value] : 'It sets your starting exercises and cardio.'}
      options={EXPERIENCE_OPTIONS}
    />
  );
}

import { listKeys } from '../common/index.ts';

export const TRAINING_EXPERIENCE_LABELS = {
  beginner: 'Beginner',
  intermediate: 'Some',
  advanced: 'A lot',
};
export type TrainingExperience = keyof typeof TRAINING_EXPERIENCE_LABELS;
export const TRAINING_EXPERIENCE_LEVELS = listKeys(TRAINING_EXPERIENCE_LABELS);

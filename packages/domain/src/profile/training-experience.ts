import { listKeys } from '../common/index.ts';

export const TRAINING_EXPERIENCE_LABELS = {
  beginner: 'New to training',
  intermediate: 'Some experience',
  advanced: 'Experienced',
};
export type TrainingExperience = keyof typeof TRAINING_EXPERIENCE_LABELS;
export const TRAINING_EXPERIENCE_LEVELS = listKeys(TRAINING_EXPERIENCE_LABELS);

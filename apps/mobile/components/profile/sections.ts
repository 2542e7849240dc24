import { BodyFields } from './BodyFields.tsx';
import { DietFields } from './DietFields.tsx';
import { EquipmentFields } from './EquipmentFields.tsx';
import { GoalFields } from './GoalFields.tsx';
import { ScheduleFields } from './ScheduleFields.tsx';
import { ScreeningFields } from './ScreeningFields.tsx';

/** The parts of the profile form, in the order of the onboarding steps. */
export const PROFILE_SECTIONS = {
  body: {
    name: 'About you',
    question: 'Let’s get to know you',
    description: 'These set your comparisons and food targets.',
    Fields: BodyFields,
  },
  goal: {
    name: 'Your goal',
    question: 'What are you training for?',
    description: 'Pick one. You can change it any time.',
    Fields: GoalFields,
  },
  equipment: {
    name: 'Equipment',
    question: 'What can you train with?',
    description: 'Tick what you have. None at all works too.',
    Fields: EquipmentFields,
  },
  schedule: {
    name: 'Your week',
    question: 'When can you train?',
    description: 'Choose a routine you can keep up.',
    Fields: ScheduleFields,
  },
  diet: {
    name: 'Food',
    question: 'How do you eat?',
    description: 'Your meal plans follow these choices.',
    Fields: DietFields,
  },
  screening: {
    name: 'Health check',
    question: 'Do any of these apply?',
    description: 'We adapt your tests and plans to suit.',
    Fields: ScreeningFields,
  },
};

export type ProfileSectionName = keyof typeof PROFILE_SECTIONS;

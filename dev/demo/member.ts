import type { LocalDate } from '@fettle/domain/common';
import { createDefaultInventory } from '@fettle/domain/loads';
import {
  EQUIPMENT,
  type Profile,
  PROFILE_DEFAULTS,
  type Weekday,
  WEEKDAYS,
} from '@fettle/domain/profile';
import { getISODay, parseISO } from 'date-fns';

/** In days after today, so that the demo always opens on a workout. */
const TRAINING_DAY_OFFSETS = [0, 2, 4, 5];

/** The person and the period for which a demo history is generated. */
export interface DemoMember {
  profile: Profile;
  birthDate: LocalDate;
  /** The history ends on this day. */
  today: LocalDate;
  weekCount: number;
}

function listTrainingWeekdays(today: LocalDate): Weekday[] {
  const todayIndex = getISODay(parseISO(today)) - 1;
  const dayIndexes = TRAINING_DAY_OFFSETS.map((offset) => (todayIndex + offset) % WEEKDAYS.length);
  return WEEKDAYS.filter((_, dayIndex) => dayIndexes.includes(dayIndex));
}

export function buildDemoMember(today: LocalDate): DemoMember {
  return {
    today,
    weekCount: 12,
    birthDate: `${Number(today.slice(0, 4)) - 40}-01-01`,
    profile: {
      ...PROFILE_DEFAULTS,
      displayName: 'Demo member',
      sex: 'male',
      heightCm: 180,
      weightKg: 80,
      goalPath: 'muscleGain',
      trainingExperience: 'intermediate',
      equipment: EQUIPMENT,
      homeEquipment: ['dumbbells', 'bands'],
      homeInventory: {
        ...createDefaultInventory('metric'),
        dumbbells: { type: 'list', loadKgs: [5, 8, 10] },
      },
      trainingWeekdays: listTrainingWeekdays(today),
      sessionMin: 50,
    },
  };
}

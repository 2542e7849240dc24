import type { LocalDate } from '@fettle/domain/common';
import {
  EQUIPMENT,
  type Profile,
  PROFILE_DEFAULTS,
  suggestTrainingWeekdays,
} from '@fettle/domain/profile';

/** The person and the period for which a demo history is generated. */
export interface DemoMember {
  profile: Profile;
  birthDate: LocalDate;
  /** The history ends on this day. */
  today: LocalDate;
  weekCount: number;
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
      equipment: EQUIPMENT,
      homeEquipment: ['dumbbells', 'bands'],
      trainingWeekdays: suggestTrainingWeekdays(4),
      sessionMin: 50,
    },
  };
}

import type { TestCode, TestVariant } from '@fettle/domain/assessment';
import { createDefaultInventory } from '@fettle/domain/loads';
import {
  type Dumbbells,
  EQUIPMENT,
  type Profile,
  PROFILE_DEFAULTS,
  type WeightInventory,
} from '@fettle/domain/profile';

export type Location = 'main' | 'hotel' | 'away';

export interface TestValue {
  testCode: TestCode;
  rawValue: number;
  variant?: TestVariant;
}

export interface SimulatedMember {
  age: number;
  profile: Profile;
  /** True one-repetition maximums. */
  squatKg: number;
  benchKg: number;
  /** The fraction by which training can raise strength. */
  maxGain: number;
  testValues: TestValue[];
  calibrates?: boolean;
  /** The dumbbells that exist at each location. By default a full rack does. */
  dumbbellKgs?: Partial<Record<Location, number[]>>;
  getLocation?: (weekNumber: number) => Location;
}

type RequiredField = 'sex' | 'heightCm' | 'weightKg' | 'goalPath';

/** The default is a full gym for 45 minutes on Monday, Wednesday and Friday. */
function createProfile(fields: Pick<Profile, RequiredField> & Partial<Profile>): Profile {
  return { ...PROFILE_DEFAULTS, displayName: 'Simulated', equipment: EQUIPMENT, ...fields };
}

function createInventory(dumbbells: Dumbbells): WeightInventory {
  return { ...createDefaultInventory('metric'), dumbbells };
}

const TRAVEL_CYCLE: Location[] = ['main', 'main', 'hotel', 'main', 'away', 'hotel'];
const HOTEL_DUMBBELL_KGS = [2.5, 5, 7.5, 10, 12.5, 15, 17.5, 20];
const ADJUSTABLE_DUMBBELL_KGS = [4, 6, 8, 10, 12, 14, 16, 18, 20, 22, 24];

function getTravellerLocation(weekNumber: number): Location {
  if (weekNumber >= 15 && weekNumber <= 17) return 'away';
  return TRAVEL_CYCLE[(weekNumber - 1) % TRAVEL_CYCLE.length] ?? 'main';
}

export const MEMBERS = {
  lifter: {
    age: 28,
    squatKg: 120,
    benchKg: 90,
    maxGain: 0.2,
    calibrates: true,
    testValues: [{ testCode: 'sitAndReach', rawValue: -5 }],
    profile: createProfile({
      sex: 'male',
      heightCm: 180,
      weightKg: 82,
      goalPath: 'muscleGain',
      trainingExperience: 'intermediate',
      trainingWeekdays: ['monday', 'tuesday', 'thursday', 'friday'],
      sessionMin: 60,
    }),
  },
  home: {
    age: 45,
    squatKg: 38,
    benchKg: 24,
    maxGain: 0.8,
    dumbbellKgs: { main: [5] },
    testValues: [{ testCode: 'restingHeartRate', rawValue: 82 }],
    profile: createProfile({
      sex: 'female',
      heightCm: 164,
      weightKg: 80,
      goalPath: 'fatLoss',
      trainingExperience: 'beginner',
      equipment: ['dumbbells', 'bands'],
      inventory: createInventory({ type: 'list', loadKgs: [5] }),
      sessionMin: 30,
    }),
  },
  older: {
    age: 74,
    squatKg: 21,
    benchKg: 15,
    maxGain: 0.6,
    testValues: [{ testCode: 'singleLegStanceEyesOpen', rawValue: 4 }],
    profile: createProfile({
      sex: 'female',
      heightCm: 160,
      weightKg: 64,
      goalPath: 'health',
      trainingExperience: 'beginner',
      equipment: [],
      sessionMin: 20,
    }),
  },
  pregnant: {
    age: 33,
    squatKg: 55,
    benchKg: 34,
    maxGain: 0.1,
    calibrates: true,
    testValues: [{ testCode: 'restingHeartRate', rawValue: 84 }],
    profile: createProfile({
      sex: 'female',
      heightCm: 167,
      weightKg: 66,
      goalPath: 'general',
      trainingExperience: 'intermediate',
      screeningFlags: ['pregnancy'],
      dueDate: '2027-07-12',
    }),
  },
  footballer: {
    age: 24,
    squatKg: 125,
    benchKg: 85,
    maxGain: 0.22,
    calibrates: true,
    testValues: [{ testCode: 'kneeToWall', rawValue: 7 }],
    profile: createProfile({
      sex: 'male',
      heightCm: 181,
      weightKg: 77,
      goalPath: 'sport',
      trainingExperience: 'advanced',
      trainingWeekdays: ['monday', 'tuesday', 'wednesday', 'thursday', 'friday'],
      sessionMin: 75,
    }),
  },
  injured: {
    age: 55,
    squatKg: 50,
    benchKg: 60,
    maxGain: 0.45,
    calibrates: true,
    testValues: [{ testCode: 'bmi', rawValue: 41 }],
    profile: createProfile({
      sex: 'male',
      heightCm: 178,
      weightKg: 130,
      goalPath: 'fatLoss',
      trainingExperience: 'beginner',
      screeningFlags: ['injury', 'glp1'],
      injuredAreas: ['knee'],
    }),
  },
  traveller: {
    age: 38,
    squatKg: 100,
    benchKg: 75,
    maxGain: 0.3,
    calibrates: true,
    dumbbellKgs: { hotel: HOTEL_DUMBBELL_KGS },
    getLocation: getTravellerLocation,
    testValues: [{ testCode: 'restingHeartRate', rawValue: 78 }],
    profile: createProfile({
      sex: 'male',
      heightCm: 178,
      weightKg: 84,
      goalPath: 'general',
      trainingExperience: 'intermediate',
      homeEquipment: ['dumbbells', 'bench'],
      homeInventory: createInventory({ type: 'list', loadKgs: HOTEL_DUMBBELL_KGS }),
    }),
  },
  weekend: {
    age: 21,
    squatKg: 45,
    benchKg: 28,
    maxGain: 0.7,
    dumbbellKgs: { main: ADJUSTABLE_DUMBBELL_KGS },
    testValues: [{ testCode: 'pushUp', variant: 'knees', rawValue: 6 }],
    profile: createProfile({
      sex: 'female',
      heightCm: 170,
      weightKg: 58,
      goalPath: 'muscleGain',
      trainingExperience: 'beginner',
      equipment: ['dumbbells', 'bench'],
      inventory: createInventory({ type: 'adjustable', minKg: 4, maxKg: 24, stepKg: 2 }),
      trainingWeekdays: ['friday', 'saturday', 'sunday'],
      sessionMin: 50,
    }),
  },
  untrained: {
    age: 64,
    squatKg: 45,
    benchKg: 45,
    maxGain: 0.5,
    testValues: [
      { testCode: 'restingHeartRate', rawValue: 88 },
      { testCode: 'chairStand30s', rawValue: 9 },
    ],
    profile: createProfile({
      sex: 'male',
      heightCm: 176,
      weightKg: 130,
      goalPath: 'general',
      trainingExperience: 'beginner',
      trainingWeekdays: ['monday', 'tuesday', 'wednesday', 'friday', 'saturday'],
      sessionMin: 40,
    }),
  },
  postpartum: {
    age: 31,
    squatKg: 50,
    benchKg: 32,
    maxGain: 0.4,
    dumbbellKgs: { main: [3, 6, 10] },
    testValues: [],
    profile: createProfile({
      sex: 'female',
      heightCm: 165,
      weightKg: 70,
      goalPath: 'general',
      trainingExperience: 'intermediate',
      equipment: ['dumbbells', 'bands'],
      inventory: createInventory({ type: 'list', loadKgs: [3, 6, 10] }),
      trainingWeekdays: ['monday', 'tuesday', 'wednesday', 'friday', 'saturday'],
      sessionMin: 30,
      childbirthDate: '2026-11-23',
    }),
  },
} satisfies Record<string, SimulatedMember>;

export type MemberName = keyof typeof MEMBERS;

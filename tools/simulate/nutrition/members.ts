import { ALLERGENS, type Profile, PROFILE_DEFAULTS } from '@fettle/domain/profile';

/** A Monday. */
export const START_DATE = '2027-01-04';
export const BIRTH_DATE = '1987-01-01';
export const WEEK_COUNT = 12;

export const WOMAN: Profile = {
  ...PROFILE_DEFAULTS,
  displayName: 'Simulated member',
  sex: 'female',
  heightCm: 165,
  weightKg: 78,
  goalPath: 'fatLoss',
};

export const MAN: Profile = { ...WOMAN, sex: 'male', heightCm: 180, weightKg: 90 };

export const VEGAN: Profile = { ...WOMAN, dietPref: 'vegan' };
export const SOY_FREE_VEGAN: Profile = { ...VEGAN, allergies: ['soy'] };

export const MEAL_PLAN_PROFILES: Profile[] = [
  WOMAN,
  VEGAN,
  SOY_FREE_VEGAN,
  { ...VEGAN, allergies: ALLERGENS },
  { ...WOMAN, screeningFlags: ['glp1'] },
  { ...WOMAN, screeningFlags: ['pregnancy'], pregnancyTrimester: 2 },
  { ...WOMAN, goalPath: 'health', dietPref: 'pescatarian', allergies: ['milk'] },
  { ...MAN, dietPref: 'vegetarian', allergies: ['gluten'] },
  { ...MAN, goalPath: 'muscleGain' },
  { ...MAN, goalPath: 'general', dislikedFoods: ['mushrooms', 'onions', 'tomatoes'] },
];

import { listKeys } from '../common/index.ts';

export const SEX_LABELS = { female: 'Female', male: 'Male', unspecified: 'Rather not say' };
export type Sex = keyof typeof SEX_LABELS;
export const SEXES = listKeys(SEX_LABELS);

export const GOAL_PATH_LABELS = {
  fatLoss: 'Fat loss',
  muscleGain: 'Muscle gain',
  general: 'General fitness',
  sport: 'Sport performance',
  health: 'Health-focused',
};
export type GoalPath = keyof typeof GOAL_PATH_LABELS;
export const GOAL_PATHS = listKeys(GOAL_PATH_LABELS);

export const EQUIPMENT_LABELS = {
  barbell: 'Barbell and rack',
  dumbbells: 'Dumbbells',
  kettlebell: 'Kettlebell',
  bench: 'Bench',
  cable: 'Cable machine',
  bands: 'Resistance bands',
  pullUpBar: 'Pull-up bar',
  dipBars: 'Dip bars',
  machines: 'Weight machines',
  smithMachine: 'Smith machine',
  cardioMachines: 'Cardio machines',
  abWheel: 'Ab wheel',
};
export type Equipment = keyof typeof EQUIPMENT_LABELS;
export const EQUIPMENT = listKeys(EQUIPMENT_LABELS);

export const DIET_LABELS = {
  none: 'No preference',
  vegetarian: 'Vegetarian',
  vegan: 'Vegan',
  pescatarian: 'Pescatarian',
};
export type Diet = keyof typeof DIET_LABELS;
export const DIETS = listKeys(DIET_LABELS);

/** The 14 allergens of EU Regulation 1169/2011, which include the nine major US allergens. */
export const ALLERGEN_LABELS = {
  milk: 'Milk',
  eggs: 'Eggs',
  gluten: 'Gluten',
  peanuts: 'Peanuts',
  treeNuts: 'Tree nuts',
  soy: 'Soy',
  fish: 'Fish',
  crustaceans: 'Crustaceans',
  molluscs: 'Molluscs',
  sesame: 'Sesame',
  celery: 'Celery',
  mustard: 'Mustard',
  lupin: 'Lupin',
  sulphites: 'Sulphites',
};
export type Allergen = keyof typeof ALLERGEN_LABELS;
export const ALLERGENS = listKeys(ALLERGEN_LABELS);

export const BODY_AREA_LABELS = {
  neck: 'Neck',
  shoulder: 'Shoulder',
  elbow: 'Elbow',
  wrist: 'Wrist or hand',
  lowerBack: 'Lower back',
  hip: 'Hip',
  knee: 'Knee',
  ankle: 'Ankle or foot',
};
export type BodyArea = keyof typeof BODY_AREA_LABELS;
export const BODY_AREAS = listKeys(BODY_AREA_LABELS);

import type { IngredientCode } from './ingredients/index.ts';

interface DislikeOption {
  /** The code that the profile's `dislikedFoods` stores. */
  value: string;
  label: string;
  ingredientCodes: IngredientCode[];
}

const DISLIKE_ROWS: Record<string, [label: string, ...ingredientCodes: IngredientCode[]]> = {
  apples: ['Apples', 'apple'],
  asparagus: ['Asparagus', 'asparagus'],
  avocado: ['Avocado', 'avocado'],
  bananas: ['Bananas', 'banana'],
  beans: ['Beans', 'blackBeans', 'kidneyBeans', 'whiteBeans'],
  beef: ['Beef', 'beefMince', 'steak'],
  berries: ['Berries', 'blueberries', 'raspberries'],
  broccoli: ['Broccoli', 'broccoli'],
  cabbage: ['Cabbage', 'cabbage', 'pakChoi'],
  carrots: ['Carrots', 'carrot'],
  cauliflower: ['Cauliflower', 'cauliflower'],
  celery: ['Celery', 'celery'],
  cheese: [
    'Cheese',
    'cheddar',
    'cottageCheese',
    'creamCheese',
    'feta',
    'mozzarella',
    'parmesan',
    'pesto',
  ],
  chicken: ['Chicken', 'chickenBreast', 'chickenThigh', 'cookedChicken'],
  chickpeas: ['Chickpeas', 'chickpeas', 'gramFlour', 'hummus'],
  chili: ['Chilli', 'chiliFlakes', 'curryPowder'],
  coconut: ['Coconut', 'coconutMilk'],
  cottageCheese: ['Cottage cheese', 'cottageCheese'],
  zucchini: ['Courgette', 'zucchini'],
  cucumber: ['Cucumber', 'cucumber'],
  driedFruit: ['Dried fruit', 'driedApricots'],
  eggs: ['Eggs', 'eggs'],
  feta: ['Feta', 'feta'],
  garlic: ['Garlic', 'garlic', 'hummus', 'pesto'],
  ginger: ['Ginger', 'ginger'],
  greenBeans: ['Green beans', 'greenBeans'],
  lentils: ['Lentils', 'cookedLentils', 'lentilPasta', 'redLentils'],
  mayonnaise: ['Mayonnaise', 'mayonnaise'],
  mushrooms: ['Mushrooms', 'mushrooms'],
  mustard: ['Mustard', 'mustard'],
  nuts: ['Nuts', 'almonds', 'peanutButter', 'walnuts'],
  oats: ['Oats', 'oats'],
  onions: ['Onions', 'onion', 'springOnion'],
  peas: ['Peas', 'peas', 'splitPeas'],
  peppers: ['Peppers', 'redPepper'],
  plantMince: ['Plant mince', 'peaMince'],
  pork: ['Pork', 'porkFillet'],
  prawns: ['Prawns', 'prawns'],
  proteinPowder: ['Protein powder', 'peaProtein'],
  quinoa: ['Quinoa', 'quinoa'],
  salmon: ['Salmon', 'salmon', 'smokedSalmon'],
  seitan: ['Seitan', 'seitan'],
  spinach: ['Spinach', 'spinach'],
  sweetPotato: ['Sweet potato', 'sweetPotato'],
  sweetcorn: ['Sweetcorn', 'sweetcorn'],
  tempeh: ['Tempeh', 'tempeh'],
  tofu: ['Tofu', 'tofu'],
  tomatoes: ['Tomatoes', 'cannedTomatoes', 'cherryTomatoes'],
  tuna: ['Tuna', 'tuna'],
  turkey: ['Turkey', 'turkeyMince'],
  whiteFish: ['White fish', 'cod'],
  yogurt: ['Yoghurt', 'greekYogurt', 'soyYogurt'],
};

export const DISLIKE_OPTIONS: DislikeOption[] = Object.entries(DISLIKE_ROWS).map(
  ([value, [label, ...ingredientCodes]]) => ({ value, label, ingredientCodes }),
);

const OPTIONS_BY_VALUE = new Map(DISLIKE_OPTIONS.map((option) => [option.value, option]));

/** A `dislike` from a newer release has no ingredients. */
export function listDislikedIngredients(dislike: string): IngredientCode[] {
  return OPTIONS_BY_VALUE.get(dislike)?.ingredientCodes ?? [];
}

import {
  BY_VOLUME,
  BY_WEIGHT,
  measureByItem,
  defineIngredients,
  measureBySpoon,
} from './ingredient.ts';

export const MEAT_INGREDIENTS = defineIngredients('meat', {
  beefMince: ['Lean beef mince', '23557', BY_WEIGHT],
  chickenBreast: ['Chicken breast', '05062', BY_WEIGHT],
  chickenThigh: ['Boneless chicken thighs', '05096', BY_WEIGHT],
  cookedChicken: ['Cooked chicken breast', '05064', BY_WEIGHT],
  porkFillet: ['Pork fillet', '10060', BY_WEIGHT],
  steak: ['Lean sirloin steak', '23625', BY_WEIGHT],
  turkeyMince: ['Turkey mince', '05665', BY_WEIGHT],
  // Parmesan is made with calf rennet. Grana Padano, its usual substitute, contains egg lysozyme.
  parmesan: ['Parmesan', '01033', BY_WEIGHT, 'milk', 'eggs'],
  pesto: ['Pesto', '06626', measureBySpoon(5), 'milk', 'eggs', 'treeNuts', 'peanuts'],
});

export const SEAFOOD_INGREDIENTS = defineIngredients('seafood', {
  cod: ['Cod fillet', '15015', BY_WEIGHT, 'fish'],
  oysterSauce: ['Oyster sauce', '06176', measureBySpoon(6), 'molluscs', 'fish', 'gluten', 'soy'],
  prawns: ['Raw peeled prawns', '15270', BY_WEIGHT, 'crustaceans', 'sulphites'],
  salmon: ['Salmon fillet', '15236', BY_WEIGHT, 'fish'],
  smokedSalmon: ['Smoked salmon', '15077', BY_WEIGHT, 'fish'],
  tuna: ['Tinned tuna, drained', '15121', BY_WEIGHT, 'fish', 'soy'],
});

export const ANIMAL_PRODUCT_INGREDIENTS = defineIngredients('animalProduct', {
  cheddar: ['Cheddar', '01009', BY_WEIGHT, 'milk'],
  cottageCheese: ['Cottage cheese', '01012', BY_WEIGHT, 'milk'],
  creamCheese: ['Cream cheese', '01017', BY_WEIGHT, 'milk'],
  butter: ['Butter', '01001', measureBySpoon(5), 'milk'],
  eggNoodles: ['Egg noodles, dry', '20109', BY_WEIGHT, 'eggs', 'gluten'],
  eggs: ['Eggs', '01123', measureByItem(50), 'eggs'],
  feta: ['Feta', '01019', BY_WEIGHT, 'milk'],
  greekYogurt: ['Low-fat Greek yoghurt', '01287', BY_WEIGHT, 'milk'],
  honey: ['Honey', '19296', measureBySpoon(7)],
  mayonnaise: ['Mayonnaise', '04025', measureBySpoon(5), 'eggs', 'mustard', 'soy'],
  milk: ['Semi-skimmed milk', '01079', BY_VOLUME, 'milk'],
  mozzarella: ['Mozzarella', '01026', BY_WEIGHT, 'milk'],
});

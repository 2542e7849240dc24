import {
  BY_VOLUME,
  BY_WEIGHT,
  measureByHalfItem,
  measureByItem,
  defineIngredients,
  measureBySpoon,
} from './ingredient.ts';

const LENTIL_PASTA_LABEL = { kcal: 340, proteinG: 26, carbsG: 54, fatG: 1.7 };
const NUTRITIONAL_YEAST_LABEL = { kcal: 345, proteinG: 48, carbsG: 30, fatG: 4.5 };
const PEA_MINCE_LABEL = { kcal: 365, proteinG: 60, carbsG: 18, fatG: 6 };
const PEA_PROTEIN_LABEL = { kcal: 385, proteinG: 80, carbsG: 3, fatG: 6 };
const SEITAN_LABEL = { kcal: 140, proteinG: 25, carbsG: 6, fatG: 2 };
const SOY_YOGURT_LABEL = { kcal: 46, proteinG: 4, carbsG: 2.1, fatG: 2.3 };

export const PANTRY_INGREDIENTS = defineIngredients('plant', {
  // Grains
  bagel: ['Bagel', '18001', measureByHalfItem(90), 'gluten', 'sesame', 'soy'],
  bread: ['Wholemeal bread', '18075', measureByItem(36, 'slice'), 'gluten', 'soy'],
  cornTortillas: ['Corn tortillas (100% corn)', '18363', measureByItem(24)],
  couscous: ['Couscous, dry', '20028', BY_WEIGHT, 'gluten'],
  oats: ['Rolled oats', '08120', BY_WEIGHT, 'gluten'],
  pasta: ['Egg-free pasta, dry', '20120', BY_WEIGHT, 'gluten'],
  pita: ['Wholemeal pitta', '18042', measureByHalfItem(60), 'gluten'],
  quinoa: ['Quinoa, dry', '20035', BY_WEIGHT],
  rice: ['Rice, dry', '20044', BY_WEIGHT],
  riceCakes: ['Plain rice cakes', '19816', measureByItem(9), 'sesame'],
  riceNoodles: ['Rice noodles, dry', '20133', BY_WEIGHT],
  ryeBread: ['Rye bread', '18060', measureByItem(32, 'slice'), 'gluten', 'soy', 'sesame', 'lupin'],
  sourdough: ['Sourdough bread', '18029', measureByItem(40, 'slice'), 'gluten'],
  wrap: ['Wholemeal wraps', '28295', measureByItem(41), 'gluten', 'soy'],

  // Pulses and plant proteins
  blackBeans: ['Tinned black beans, drained', '16015', BY_WEIGHT],
  chickpeas: ['Tinned chickpeas, drained', '16358', BY_WEIGHT, 'sulphites'],
  cookedLentils: ['Plain cooked green lentils', '16070', BY_WEIGHT],
  edamame: ['Shelled edamame', '11212', BY_WEIGHT, 'soy'],
  gramFlour: ['Gram (chickpea) flour', '16157', BY_WEIGHT],
  hummus: ['Hummus', '16158', BY_WEIGHT, 'sesame', 'sulphites'],
  kidneyBeans: ['Tinned kidney beans, drained', '16145', BY_WEIGHT],
  lentilPasta: ['Red lentil pasta (100% lentil), dry', LENTIL_PASTA_LABEL, BY_WEIGHT],
  nutritionalYeast: ['Nutritional yeast', NUTRITIONAL_YEAST_LABEL, BY_WEIGHT],
  peaMince: ['Pea protein mince (100% pea), dry', PEA_MINCE_LABEL, BY_WEIGHT],
  peaProtein: ['Pure pea protein powder', PEA_PROTEIN_LABEL, BY_WEIGHT],
  redLentils: ['Red lentils, dry', '16144', BY_WEIGHT],
  seitan: ['Seitan', SEITAN_LABEL, BY_WEIGHT, 'gluten', 'soy', 'celery', 'lupin'],
  soyMilk: ['Unsweetened soya milk', '16222', BY_VOLUME, 'soy'],
  soyYogurt: ['Plain soya yoghurt', SOY_YOGURT_LABEL, BY_WEIGHT, 'soy'],
  splitPeas: ['Split peas, dry', '16085', BY_WEIGHT],
  tempeh: ['Plain soya tempeh', '16114', BY_WEIGHT, 'soy'],
  tofu: ['Firm tofu', '16426', BY_WEIGHT, 'soy'],
  whiteBeans: ['Tinned cannellini beans, drained', '16051', BY_WEIGHT, 'sulphites'],

  // Nuts, seeds and dried fruit. Peanuts and tree nuts are commonly packed on shared lines.
  almonds: ['Almonds', '12061', BY_WEIGHT, 'treeNuts', 'peanuts'],
  chiaSeeds: ['Chia seeds', '12006', measureBySpoon(4)],
  driedApricots: ['Dried apricots', '09032', BY_WEIGHT, 'sulphites'],
  hempSeeds: ['Shelled hemp seeds', '12012', BY_WEIGHT],
  peanutButter: ['Peanut butter', '16098', measureBySpoon(5), 'peanuts', 'treeNuts'],
  pumpkinSeeds: ['Pumpkin seeds', '12014', BY_WEIGHT],
  tahini: ['Tahini', '12166', measureBySpoon(5), 'sesame'],
  walnuts: ['Walnuts', '12155', BY_WEIGHT, 'treeNuts', 'peanuts'],

  // Oils, sauces and spices
  balsamicVinegar: ['Balsamic vinegar', '02069', measureBySpoon(5), 'sulphites'],
  cannedTomatoes: ['Tinned chopped tomatoes', '11531', BY_WEIGHT],
  chiliFlakes: ['Chilli flakes', '02031', measureBySpoon(2)],
  cinnamon: ['Cinnamon', '02010', measureBySpoon(2)],
  cocoa: ['Pure cocoa powder', '19165', measureBySpoon(2)],
  coconutMilk: ['Tinned coconut milk', '12118', BY_VOLUME, 'sulphites'],
  cumin: ['Ground cumin', '02014', measureBySpoon(2)],
  curryPowder: ['Curry powder', '02015', measureBySpoon(2), 'mustard', 'celery', 'gluten'],
  mapleSyrup: ['Maple syrup', '19353', measureBySpoon(7)],
  mustard: ['Dijon mustard', '02046', measureBySpoon(5), 'mustard', 'sulphites'],
  oliveOil: ['Olive oil', '04053', measureBySpoon(4.5)],
  oregano: ['Dried oregano', '02027', measureBySpoon(1)],
  paprika: ['Smoked paprika', '02028', measureBySpoon(2)],
  sesameOil: ['Sesame oil', '04058', measureBySpoon(4.5), 'sesame'],
  soySauce: ['Soy sauce', '16123', measureBySpoon(5), 'soy', 'gluten'],
  stock: ['Vegan vegetable stock', '06700', BY_VOLUME, 'celery', 'gluten', 'soy'],
  tamari: ['Gluten-free tamari', '16124', measureBySpoon(6), 'soy'],
  turmeric: ['Turmeric', '02043', measureBySpoon(2)],
});

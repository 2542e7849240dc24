import { formatList } from '@fettle/domain/common';
import {
  describeIngredients,
  listRecipeAllergens,
  type PlannedMeal,
  type Recipe,
} from '@fettle/domain/nutrition';
import { ALLERGEN_LABELS } from '@fettle/domain/profile';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../hooks/useProfile.ts';
import { colors, radii, spacing } from '../../theme.ts';
import {
  Card,
  Column,
  ListCard,
  Notice,
  Row,
  SectionHeader,
  SegmentedControl,
  Text,
} from '../ui/index.ts';

const BATCH_OPTIONS = [
  { value: true, label: 'With next lunch' },
  { value: false, label: 'Dinner only' },
];

function AllergenNotice({ recipe }: { recipe: Recipe }): ReactNode {
  const names = listRecipeAllergens(recipe).map((code) => ALLERGEN_LABELS[code].toLowerCase());
  return (
    <Notice
      title={
        names.length > 0
          ? `Contains or may contain ${formatList(names)}`
          : 'Made without the 14 major allergens'
      }
      message="Brands differ, so check the label of everything you buy."
    />
  );
}

interface RecipeDetailsProps {
  recipe: Recipe;
  meal: PlannedMeal;
  /** The next day's lunch, if it is cooked with `meal`. */
  leftoverLunch?: PlannedMeal;
}

/** The ingredients of a planned meal, its allergens and the method. */
export function RecipeDetails({ recipe, meal, leftoverLunch }: RecipeDetailsProps): ReactNode {
  const { units } = useProfile();
  const [isBatch, setIsBatch] = useState(true);
  const portions = leftoverLunch && isBatch ? [meal, leftoverLunch] : [meal];
  return (
    <>
      <SectionHeader title="Ingredients" hint="Sized for your targets" />
      {leftoverLunch && (
        <SegmentedControl
          label="Amounts"
          options={BATCH_OPTIONS}
          value={isBatch}
          onChange={setIsBatch}
        />
      )}
      <ListCard>
        {describeIngredients(recipe, portions, units).map(({ name, amount }) => (
          <Row key={name} accessible justify="space-between" style={styles.ingredient}>
            <Text>{name}</Text>
            <Text variant="label" style={styles.amount}>
              {amount}
            </Text>
          </Row>
        ))}
      </ListCard>
      <AllergenNotice recipe={recipe} />
      <SectionHeader title="Method" />
      <Card gap={spacing.lg}>
        {recipe.steps.map((step, index) => (
          <Row key={step} accessible align="flex-start" gap={spacing.md}>
            <Column align="center" justify="center" style={styles.stepNumber}>
              <Text variant="smallLabel">{index + 1}</Text>
            </Column>
            <Text style={styles.step}>{step}</Text>
          </Row>
        ))}
      </Card>
      {portions.length > 1 && (
        <Notice
          icon="repeat"
          title="Save just under half for lunch"
          message="Cool it and put it in the fridge within an hour."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ingredient: { paddingVertical: 11 },
  amount: { flexShrink: 0 },
  stepNumber: {
    minWidth: 26,
    minHeight: 26,
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
  step: { paddingTop: 2 },
});

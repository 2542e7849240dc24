import { type LocalDate, localDateSchema } from '@fettle/domain/common';
import {
  findLeftoverLunch,
  findPlannedMeal,
  findRecipe,
  getRecipeDiet,
  isLeftoverMeal,
  listCookablePlans,
  isOnGlp1Therapy,
  MEAL_SLOT_LABELS,
} from '@fettle/domain/nutrition';
import { DIET_LABELS } from '@fettle/domain/profile';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMealPlanContext, useWeekMealPlans } from '../../hooks/nutrition/useMealPlan.ts';
import { useDatedRecords } from '../../hooks/useRecords.ts';
import { colors } from '../../theme.ts';
import {
  DetailScreen,
  EmptyState,
  HexagonBadge,
  LoadingState,
  Notice,
  PageTitle,
  Pill,
  Row,
} from '../ui/index.ts';
import { formatDiaryDate, formatKcal, SLOT_STYLES } from './display.ts';
import { NutrientsCard } from './NutrientsCard.tsx';
import { EatenMealActions, UneatenMealActions } from './RecipeActions.tsx';
import { RecipeDetails } from './RecipeDetails.tsx';

function MissingMealScreen(): ReactNode {
  return (
    <DetailScreen title="Recipe">
      <EmptyState
        icon="restaurant"
        title="That meal isn’t in your plan"
        message="Go back to see your current meals."
      />
    </DetailScreen>
  );
}

function PlannedRecipeScreen({ date, mealCode }: { date: LocalDate; mealCode: string }): ReactNode {
  const context = useMealPlanContext(date);
  const weekPlans = useWeekMealPlans(date);
  const logs = useDatedRecords('foodLogs', { from: date, to: date });
  if (!context || !weekPlans || !logs) {
    return (
      <DetailScreen title="Recipe">
        <LoadingState />
      </DetailScreen>
    );
  }

  const meal = findPlannedMeal(weekPlans, date, mealCode);
  const recipe = meal && findRecipe(meal.recipeCode);
  if (!meal || !recipe) return <MissingMealScreen />;

  const log = logs.find((candidate) => candidate.mealCode === mealCode);
  const diet = getRecipeDiet(recipe);
  const leftoverLunch = findLeftoverLunch(weekPlans, date, meal.code);
  const footer = log ? (
    <EatenMealActions log={log} />
  ) : (
    <UneatenMealActions
      date={date}
      meal={meal}
      context={context}
      hasLeftovers={leftoverLunch !== undefined}
    />
  );
  return (
    <DetailScreen title={MEAL_SLOT_LABELS[meal.slot]} footer={footer}>
      <PageTitle
        overline={formatDiaryDate(date, context.today)}
        title={meal.name}
        trailing={<HexagonBadge {...SLOT_STYLES[meal.slot]} />}
      />
      <Row style={styles.pills}>
        <Pill icon="time-outline" label={`${recipe.durationMin} min`} />
        {diet !== 'none' && <Pill label={DIET_LABELS[diet]} color={colors.teal} />}
        {log && (
          <Pill
            icon="checkmark-circle"
            label={`${formatKcal(log.kcal)} logged`}
            color={colors.green}
          />
        )}
      </Row>
      <NutrientsCard label="Your portion" nutrients={meal} />
      {isLeftoverMeal(listCookablePlans(weekPlans, context), date, meal.code) && (
        <Notice
          icon="repeat"
          title="Leftovers from dinner"
          message="This was cooked the evening before. If you reheat it, do so once, until it’s steaming hot."
        />
      )}
      {isOnGlp1Therapy(context.profile) && (
        <Notice
          title="Protein first"
          message="Start with the protein, eat slowly, and stop when you feel full."
        />
      )}
      <RecipeDetails recipe={recipe} meal={meal} leftoverLunch={leftoverLunch} />
    </DetailScreen>
  );
}

/** The props are route parameters, which can name a meal that does not exist. */
export function RecipeScreen(props: { date: string; mealCode: string }): ReactNode {
  if (!localDateSchema.safeParse(props.date).success) return <MissingMealScreen />;
  return <PlannedRecipeScreen {...props} />;
}

const styles = StyleSheet.create({
  pills: { flexWrap: 'wrap' },
});

import type { LocalDate } from '@fettle/domain/common';
import type { FoodLog, PlannedMeal } from '@fettle/domain/nutrition';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconTile, ListRow, Row, Touchable } from '../ui/index.ts';
import { describeMeal, SLOT_STYLES } from './display.ts';
import { EatenToggle } from './EatenToggle.tsx';

interface MealRowProps {
  meal: PlannedMeal;
  date: LocalDate;
}

function openRecipe({ meal, date }: MealRowProps): void {
  router.navigate(`/meals/${date}/${meal.code}`);
}

/** A meal that opens its recipe. */
export function PlannedMealRow(props: MealRowProps & { isLeftover?: boolean }): ReactNode {
  const { icon, color } = SLOT_STYLES[props.meal.slot];
  return (
    <ListRow
      leading={<IconTile name={icon} color={color} size={36} />}
      title={props.meal.name}
      description={describeMeal(props.meal, props.isLeftover)}
      onPress={() => openRecipe(props)}
    />
  );
}

/** A meal that opens its recipe and can be marked as eaten. */
export function LoggableMealRow(props: MealRowProps & { log: FoodLog | null }): ReactNode {
  const { meal, log } = props;
  return (
    <Row>
      <Touchable onPress={() => openRecipe(props)} style={styles.meal}>
        <ListRow title={meal.name} description={describeMeal(log ?? meal)} />
      </Touchable>
      <EatenToggle {...props} />
    </Row>
  );
}

const styles = StyleSheet.create({
  meal: { flex: 1 },
});

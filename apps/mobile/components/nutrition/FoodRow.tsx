import { formatNumber } from '@fettle/domain/common';
import {
  computeServingNutrients,
  formatServingAmount,
  type Nutrients,
  type ServingChoices,
} from '@fettle/domain/nutrition';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme.ts';
import { Column, IconButton, type IconName, ListRow, Row, Text, Touchable } from '../ui/index.ts';
import { type FoodFormValues, prefillFoodForm } from './food-form.ts';

interface FoodRowProps {
  name: string;
  /** Precedes the protein in the second line. */
  detail: string;
  nutrients: Nutrients;
  onPress: () => unknown;
}

/** A food or a recipe that the member can choose. */
export function FoodRow({ name, detail, nutrients, onPress }: FoodRowProps): ReactNode {
  const energy = (
    <Column align="flex-end">
      <Text variant="label">{formatNumber(nutrients.kcal)}</Text>
      <Text variant="caption">kcal</Text>
    </Column>
  );
  const description = `${detail} · ${formatNumber(nutrients.proteinG)} g protein`;
  return <ListRow title={name} description={description} trailing={energy} onPress={onPress} />;
}

interface ServingRowProps {
  name: string;
  choices: ServingChoices;
  onSelect: (values: FoodFormValues) => void;
}

/** A food in its preselected amount. */
export function ServingRow({ name, choices, onSelect }: ServingRowProps): ReactNode {
  return (
    <FoodRow
      name={name}
      detail={formatServingAmount(choices.serving, choices.quantity)}
      nutrients={computeServingNutrients(choices.serving, choices.quantity)}
      onPress={() => onSelect(prefillFoodForm(name, choices))}
    />
  );
}

interface FoodRowWithActionProps {
  title: string;
  description: string;
  onPress: () => unknown;
  action: { icon: IconName; label: string; onPress: () => unknown };
}

/** A food or a meal that the member can choose, with a second action beside it. */
export function FoodRowWithAction({ onPress, action, ...text }: FoodRowWithActionProps): ReactNode {
  return (
    <Row>
      <Touchable onPress={onPress} style={styles.food}>
        <ListRow {...text} />
      </Touchable>
      <IconButton {...action} color={colors.mutedText} />
    </Row>
  );
}

const styles = StyleSheet.create({
  food: { flex: 1 },
});

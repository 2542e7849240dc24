import type { ShoppingItem } from '@fettle/domain/shopping';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme.ts';
import { Column, Icon, Row, Text, Touchable } from '../ui/index.ts';

interface ShoppingItemRowProps {
  item: ShoppingItem;
  onPress: () => unknown;
}

export function ShoppingItemRow({ item, onPress }: ShoppingItemRowProps): ReactNode {
  const { name, purchase, neededAmount, isTicked } = item;
  const color = isTicked ? colors.mutedText : colors.text;
  return (
    <Touchable role="checkbox" aria-checked={isTicked} onPress={onPress}>
      <Row gap={spacing.md} style={styles.row}>
        <Icon
          name={isTicked ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isTicked ? colors.green : colors.mutedText}
        />
        <Column flex={1}>
          <Text variant="label" color={color} style={isTicked && styles.ticked}>
            {name}
          </Text>
          {neededAmount !== null && <Text variant="caption">You’ll use {neededAmount}</Text>}
        </Column>
        <Text variant="label" color={color}>
          {purchase.label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, paddingVertical: spacing.sm },
  ticked: { textDecorationLine: 'line-through' },
});

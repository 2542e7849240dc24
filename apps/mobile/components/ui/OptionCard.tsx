import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { applyOpacity, colors, radii, spacing } from '../../theme.ts';
import { Icon } from './Icon.tsx';
import { Column } from './Layout.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

interface OptionCardProps {
  title: string;
  description?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => unknown;
}

/** A radio button in the form of a card. */
export function OptionCard({
  title,
  description,
  leading,
  isSelected,
  onPress,
}: OptionCardProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      {leading}
      <Column flex={1} gap={2}>
        <Text variant="heading">{title}</Text>
        {description !== undefined && <Text variant="caption">{description}</Text>}
      </Column>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isSelected ? colors.action : colors.outline}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: {
    padding: spacing.lg - 1,
    borderWidth: 2,
    borderColor: colors.action,
    backgroundColor: applyOpacity(colors.action, 0.12),
  },
});

import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme.ts';
import { type Option, Text, Touchable } from '../ui/index.ts';

interface FilterBarProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A horizontally scrolling row of pills, of which one is selected. */
export function FilterBar<Value>({
  label,
  options,
  value,
  onChange,
}: FilterBarProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.options}
    >
      {options.map((option) => (
        <FilterPill
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

interface FilterPillProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function FilterPill({ label, isSelected, onPress }: FilterPillProps): ReactNode {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <View style={[styles.pill, isSelected && styles.selected]}>
        <Text variant="smallLabel" color={isSelected ? colors.inverseText : colors.text}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  pill: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
});

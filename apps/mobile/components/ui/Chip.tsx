import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { applyOpacity, colors, radii, spacing } from '../../theme.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Row } from './Layout.tsx';
import type { Option } from './SegmentedControl.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => unknown;
  icon?: IconName;
  role?: 'checkbox' | 'radio';
  isDisabled?: boolean;
}

export function Chip({
  label,
  isSelected,
  icon,
  role = 'checkbox',
  ...props
}: ChipProps): ReactNode {
  return (
    <Touchable
      {...props}
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : (icon ?? 'ellipse-outline')}
        size={18}
        color={isSelected ? colors.action : colors.mutedText}
      />
      <Text variant="label">{label}</Text>
    </Touchable>
  );
}

export interface ChipGroupProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  /** Receives the selected values in the order of `options`. */
  onChange: (values: Value[]) => unknown;
}

/** A checklist that wraps onto several lines. */
export function ChipGroup<Value>({
  label,
  options,
  values,
  onChange,
}: ChipGroupProps<Value>): ReactNode {
  function toggleValue(toggledValue: Value): unknown {
    const selection = new Set(values);
    if (!selection.delete(toggledValue)) selection.add(toggledValue);
    return onChange(options.map((option) => option.value).filter((value) => selection.has(value)));
  }

  return (
    <Row role="group" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={values.includes(option.value)}
          onPress={() => toggleValue(option.value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { flexWrap: 'wrap' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.action, backgroundColor: applyOpacity(colors.action, 0.12) },
});

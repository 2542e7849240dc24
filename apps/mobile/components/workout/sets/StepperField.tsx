import { type StepperRules, stepValue } from '@fettle/domain/workout';
import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useNumberText } from '../../../hooks/useNumberText.ts';
import { colors, fonts, radii, spacing } from '../../../theme.ts';
import { useFieldContext, useFieldError } from '../../form/index.ts';
import {
  Column,
  FieldFrame,
  IconButton,
  INPUT_APPEARANCE_PROPS,
  Row,
  Text,
} from '../../ui/index.ts';

const MAX_FONT_SIZE = 28;
const DIGIT_WIDTH_PER_FONT_SIZE = 0.66;

interface StepperFieldProps {
  rules: StepperRules;
  /** At 0, a button that calls this replaces the minus button. */
  onRemove?: () => void;
}

/** A number between minus and plus buttons. A tap on the number selects it for typing. */
export function StepperField({ rules, onRemove }: StepperFieldProps): ReactNode {
  const { label, unit, range, caption } = rules;
  const field = useFieldContext<number | null>();
  const error = useFieldError();
  const { value } = field.state;
  const numberText = useNumberText({ value, onChange: field.handleChange, range, unit });
  const [isFocused, setIsFocused] = useState(false);
  const [width, setWidth] = useState(Infinity);
  const fittedSize = width / (numberText.value.length * DIGIT_WIDTH_PER_FONT_SIZE);

  function handleBlur(): void {
    setIsFocused(false);
    field.handleBlur();
  }

  return (
    <FieldFrame label={label} isLabelHidden error={error}>
      <Row
        gap={0}
        style={[styles.frame, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        {onRemove && value === 0 ? (
          <IconButton
            icon="close"
            label={`Remove ${label.toLowerCase()}`}
            shape="circle"
            onPress={onRemove}
          />
        ) : (
          <IconButton
            icon="remove"
            label={`Decrease ${label.toLowerCase()}`}
            shape="circle"
            isRepeatable
            onPress={() => field.handleChange(stepValue(value, -1, rules))}
          />
        )}
        <Column flex={1} onLayout={(event) => setWidth(event.nativeEvent.layout.width || Infinity)}>
          <TextInput
            aria-label={label}
            {...numberText}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            selectTextOnFocus
            maxLength={9}
            allowFontScaling={false}
            {...INPUT_APPEARANCE_PROPS}
            style={[styles.input, { fontSize: Math.min(MAX_FONT_SIZE, fittedSize) }]}
          />
          <Text variant="caption" align="center" maxFontSizeMultiplier={1.2} style={styles.caption}>
            {caption}
          </Text>
        </Column>
        <IconButton
          icon="add"
          label={`Increase ${label.toLowerCase()}`}
          shape="circle"
          isRepeatable
          onPress={() => field.handleChange(stepValue(value, 1, rules))}
        />
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.page,
    backgroundColor: colors.page,
  },
  focused: { borderColor: colors.action },
  invalid: { borderColor: colors.red },
  input: {
    width: '100%',
    height: 58,
    paddingHorizontal: 0,
    paddingTop: 0,
    paddingBottom: 14,
    color: colors.text,
    fontFamily: fonts.semibold,
    textAlign: 'center',
  },
  caption: {
    position: 'absolute',
    left: -spacing.md,
    right: -spacing.md,
    bottom: 5,
    pointerEvents: 'none',
  },
});

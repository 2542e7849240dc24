import { type ReactNode, useState } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.ts';
import { useToasts } from '../../providers/toast-context.ts';
import { applyOpacity, colors, COMPACT_FONT_SCALE, fonts, radii, spacing } from '../../theme.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Column, Row } from './Layout.tsx';
import { Text } from './Text.tsx';

export const INPUT_APPEARANCE_PROPS = {
  keyboardAppearance: 'dark',
  cursorColor: colors.action,
  selectionHandleColor: colors.action,
  // Android draws this colour behind the selected text as it is. iOS makes it translucent.
  selectionColor: Platform.OS === 'android' ? applyOpacity(colors.action, 0.4) : colors.action,
} as const;

export interface FieldFrameProps {
  label: string;
  /** Hides the visible label. The control still uses `label` as its accessible name. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error === undefined ? null : `${label}: ${error}`);
  return (
    <Column gap={6}>
      {!isLabelHidden && <Text variant="overline">{label}</Text>}
      {children}
      {error !== undefined && (
        <Text variant="caption" color={colors.red} role="alert" aria-live="polite">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && <Text variant="caption">{hint}</Text>}
    </Column>
  );
}

export interface TextInputProps
  extends FieldFrameProps, Omit<NativeTextInputProps, 'onBlur' | 'onFocus'> {
  icon?: IconName;
  suffix?: string;
  onBlur?: () => void;
}

export function TextInput({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  suffix,
  onBlur,
  onChangeText,
  style,
  ...props
}: TextInputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const { hideError } = useToasts();

  function handleChangeText(text: string): void {
    hideError();
    onChangeText?.(text);
  }

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <Row
        gap={10}
        style={[styles.frame, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        {icon && <Icon name={icon} color={colors.mutedText} />}
        <NativeTextInput
          aria-label={label}
          maxFontSizeMultiplier={1.6}
          placeholderTextColor={colors.mutedText}
          {...INPUT_APPEARANCE_PROPS}
          {...props}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          onChangeText={handleChangeText}
          style={[styles.input, style]}
        />
        {suffix !== undefined && (
          <Text
            color={colors.mutedText}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.suffix}
          >
            {suffix}
          </Text>
        )}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingHorizontal: spacing.lg - 2,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.action },
  invalid: { borderColor: colors.red },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 54,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 17,
  },
  suffix: { flexShrink: 0 },
});

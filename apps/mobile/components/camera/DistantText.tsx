// Text for a user who stands three metres from the phone.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, COMPACT_FONT_SCALE, fonts, spacing } from '../../theme.ts';
import { Column, ProgressRing, Text } from '../ui/index.ts';
import type { Prompt } from './prompts.ts';

export function DistantPrompt({ title, detail, color }: Prompt & { color?: string }): ReactNode {
  return (
    <Column accessible gap={spacing.xs} style={styles.prompt}>
      <Text variant="figure" align="center" color={color}>
        {title}
      </Text>
      <Text
        align="center"
        color={colors.mutedText}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.detail}
      >
        {detail}
      </Text>
    </Column>
  );
}

interface DistantNumberProps {
  value: number;
  /** The accessible name. */
  label: string;
  color?: string;
}

export function DistantNumber({ value, label, color }: DistantNumberProps): ReactNode {
  return (
    <Text
      aria-label={label}
      align="center"
      color={color}
      maxFontSizeMultiplier={1}
      style={[styles.number, value >= 100 && styles.threeDigitNumber]}
    >
      {value}
    </Text>
  );
}

interface DistantTimerProps {
  remainingSeconds: number;
  totalSeconds: number;
}

export function DistantTimer({ remainingSeconds, totalSeconds }: DistantTimerProps): ReactNode {
  return (
    <ProgressRing fraction={remainingSeconds / totalSeconds} size={116} color={colors.blue}>
      <Text variant="display" aria-label={`${remainingSeconds} seconds left`} isTabular>
        {remainingSeconds}
      </Text>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: spacing.sm },
  detail: { fontSize: 20, lineHeight: 26 },
  number: { fontFamily: fonts.bold, fontSize: 140, lineHeight: 170, letterSpacing: -3 },
  threeDigitNumber: { fontSize: 104 },
});

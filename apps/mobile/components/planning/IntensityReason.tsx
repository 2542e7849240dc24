import { describeIntensity } from '@fettle/domain/planning';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TodayIntensity } from '../../hooks/planning/useTodayIntensity.ts';
import { colors, getTintStyle, radii, spacing } from '../../theme.ts';
import { RECOVERY_COLORS } from '../recovery/appearance.ts';
import { Icon, Text, Touchable } from '../ui/index.ts';

function getReasonColor({ limit, recovery, lastEffort, baseIntensity }: TodayIntensity): string {
  if (limit) return colors.blue;
  return recovery || lastEffort ? RECOVERY_COLORS[baseIntensity] : colors.mutedText;
}

/** States what today's intensity is based on, and opens the Recovery screen. */
export function IntensityReason({ decision }: { decision: TodayIntensity }): ReactNode {
  const { recovery } = decision;
  const { label, summary } = describeIntensity(decision);
  const color = getReasonColor(decision);
  return (
    <Touchable
      accessibilityHint="Opens Recovery"
      onPress={() => router.navigate('/recovery')}
      style={[styles.strip, getTintStyle(color)]}
    >
      <Icon name={recovery ? 'pulse' : 'speedometer-outline'} size={18} color={color} />
      <Text variant="caption" color={colors.text} style={styles.text}>
        <Text variant="smallLabel" color={color}>
          {label}:
        </Text>{' '}
        {summary}
      </Text>
      <Icon name="chevron-forward" size={16} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  text: { flex: 1 },
});

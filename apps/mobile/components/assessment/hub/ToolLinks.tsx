import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../../theme.ts';
import { Icon, type IconName, Row, Text, Touchable } from '../../ui/index.ts';

interface ToolLinkProps {
  label: string;
  icon: IconName;
  path: string;
}

function ToolLink({ label, icon, path }: ToolLinkProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => router.navigate(path)} style={styles.link}>
      <Icon name={icon} size={22} />
      <Text variant="smallLabel" style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-forward" size={16} color={colors.mutedText} />
    </Touchable>
  );
}

export function ToolLinks(): ReactNode {
  return (
    <Row align="stretch">
      <ToolLink label="Strength calibration" icon="calculator-outline" path="/calibration" />
      <ToolLink label="Body scan" icon="scan-outline" path="/body-scan" />
    </Row>
  );
}

const styles = StyleSheet.create({
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    padding: 10,
    borderRadius: radii.md,
    backgroundColor: colors.fill,
  },
  label: { flex: 1, fontSize: 14 },
});

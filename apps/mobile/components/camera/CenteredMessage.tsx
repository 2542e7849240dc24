import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme.ts';
import { Column, HexagonBadge, type IconName, Text } from '../ui/index.ts';

interface CenteredMessageProps {
  icon: IconName;
  color: string;
  title: string;
  message: string;
}

/** The only content of a screen whose actions are in its footer. */
export function CenteredMessage({ icon, color, title, message }: CenteredMessageProps): ReactNode {
  return (
    <Column align="center" justify="center" gap={spacing.md} style={styles.content}>
      <HexagonBadge icon={icon} color={color} size={88} />
      <Text variant="headline" role="heading" align="center">
        {title}
      </Text>
      <Text color={colors.mutedText} align="center">
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
});

import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme.ts';
import { Button } from './Button.tsx';
import { Card } from './Card.tsx';
import { HexagonBadge } from './HexagonBadge.tsx';
import type { IconName } from './Icon.tsx';
import { Column } from './Layout.tsx';
import { Text } from './Text.tsx';

interface EmptyStateProps {
  icon: IconName;
  color?: string;
  title: string;
  /** What the user can do next. */
  message: string;
  action?: { label: string; icon?: IconName; onPress: () => unknown };
}

export function EmptyState({
  icon,
  color = colors.orange,
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <Card gap={spacing.lg}>
      <Column align="center" gap={spacing.sm} style={styles.content}>
        <HexagonBadge icon={icon} color={color} />
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text color={colors.mutedText} align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} variant="secondary" size="medium" />}
    </Card>
  );
}

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => unknown;
}

export function ErrorState({
  title = 'That didn’t load',
  message,
  onRetry,
}: ErrorStateProps): ReactNode {
  const action = { label: 'Try again', onPress: onRetry };
  return (
    <EmptyState icon="alert" color={colors.red} title={title} message={message} action={action} />
  );
}

export function LoadingState({ label = 'Loading' }: { label?: string }): ReactNode {
  return (
    <Column align="center" gap={spacing.md} style={styles.loading}>
      <ActivityIndicator color={colors.action} aria-hidden />
      <Text variant="caption">{label}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.sm },
  loading: { padding: spacing.xxl },
});

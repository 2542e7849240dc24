import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsShortScreen } from '../../../hooks/workout/useIsShortScreen.ts';
import { colors, spacing } from '../../../theme.ts';
import { Card, Row, Text } from '../../ui/index.ts';

interface SetCardProps {
  title: string;
  hint?: ReactNode;
  children: ReactNode;
}

/** The outlined card around the fields of one set. */
export function SetCard({ title, hint, children }: SetCardProps): ReactNode {
  const isShortScreen = useIsShortScreen();
  return (
    <Card
      gap={isShortScreen ? 6 : spacing.sm}
      style={[styles.card, isShortScreen && styles.compactCard]}
    >
      <Row justify="space-between" style={styles.header}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text variant="caption" isTabular>
          {hint}
        </Text>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderColor: colors.outline },
  compactCard: { paddingVertical: spacing.sm },
  header: { paddingHorizontal: 2, paddingBottom: 2 },
});

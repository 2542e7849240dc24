import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme.ts';
import { Button } from './Button.tsx';
import type { IconName } from './Icon.tsx';
import { Row } from './Layout.tsx';
import { Text } from './Text.tsx';

interface SectionHeaderProps {
  title: string;
  hint?: string;
  action?: { label: string; icon?: IconName; onPress: () => unknown };
}

export function SectionHeader({ title, hint, action }: SectionHeaderProps): ReactNode {
  return (
    <Row justify="space-between" style={[styles.header, action && styles.headerWithAction]}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {hint !== undefined && <Text variant="caption">{hint}</Text>}
      {action && <Button {...action} variant="text" size="small" style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { flexWrap: 'wrap', rowGap: 0, marginTop: spacing.xs, marginBottom: -2 },
  // Offsets the height of the button's touch target, so that both variants look the same.
  headerWithAction: { marginTop: -6, marginBottom: -12 },
  action: { gap: spacing.xs, paddingHorizontal: 0 },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Row } from './Layout.tsx';
import { Text } from './Text.tsx';

export function IconCaption({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row align="flex-start" gap={6} style={styles.caption}>
      <Icon name={icon} size={16} color={colors.mutedText} />
      <Text variant="caption">{text}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  caption: { flexShrink: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme.ts';
import { Card, IconTile, ListCard, ListRow, Text } from '../ui/index.ts';
import { BodyDiagram } from './BodyDiagram.tsx';

export function ScanIntroduction(): ReactNode {
  return (
    <>
      <Card style={styles.hero}>
        <BodyDiagram />
        <Text variant="headline" role="heading" align="center">
          See how your shape changes
        </Text>
        <Text color={colors.mutedText} align="center">
          Two photos give estimates of your chest, waist, hips and body fat.
        </Text>
      </Card>
      <ListCard>
        <ListRow
          leading={<IconTile name="lock-closed" color={colors.teal} />}
          title="Photos never leave your phone"
          description="They’re measured, then deleted."
        />
        <ListRow
          leading={<IconTile name="timer" color={colors.teal} />}
          title="About a minute, on your own"
          description="A self-timer takes both photos."
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingVertical: spacing.xl },
});

import { describeScreeningFlags } from '@fettle/domain/profile';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useMember } from '../../hooks/workout/useMember.ts';
import { colors, getTintStyle, radii, spacing } from '../../theme.ts';
import { Button, Column, Icon, Row, Text, Touchable } from '../ui/index.ts';
import { AdviceSheet } from './AdviceSheet.tsx';

/**
 * Shown only to a member with a screening flag, and opens the advice with the signs to stop.
 * `effect` says what the flag changes on this screen.
 */
export function AdviceBanner({ effect }: { effect: string }): ReactNode {
  const { limits } = useMember();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (limits.flags.length === 0) return null;

  function openHealthCheck(): void {
    setIsSheetOpen(false);
    router.navigate('/settings/screening');
  }

  return (
    <>
      <Touchable
        accessibilityHint="Opens the signs to stop"
        onPress={() => setIsSheetOpen(true)}
        style={styles.banner}
      >
        <Row align="flex-start">
          <Icon name="medkit" size={18} color={colors.amber} />
          <Column flex={1} gap={2}>
            <Text variant="smallLabel" color={colors.amber}>
              {limits.isGentleOnly ? 'See a doctor first' : 'Check with a health professional'}
            </Text>
            <Text variant="caption" color={colors.text}>
              {`You told us about ${describeScreeningFlags(limits.flags)}. ${effect}`}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={18} color={colors.amber} />
        </Row>
      </Touchable>
      {isSheetOpen && (
        <AdviceSheet
          limits={limits}
          footer={
            <Button label="Update my answers" variant="secondary" onPress={openHealthCheck} />
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { ...getTintStyle(colors.amber), padding: spacing.md, borderRadius: radii.md },
});

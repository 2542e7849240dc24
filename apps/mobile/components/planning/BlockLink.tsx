import { BLOCK_WEEK_COUNT, getBlock, isEasierWeek, type PlanDraft } from '@fettle/domain/planning';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme.ts';
import { Column, Icon, Row, Text, Touchable } from '../ui/index.ts';

/** The caption of the week strip, which opens Your plan. */
export function BlockLink({ plan }: { plan: PlanDraft }): ReactNode {
  const block = getBlock(plan);
  return (
    <Touchable onPress={() => router.navigate('/plan')} style={styles.link}>
      <Row gap={2}>
        <Column flex={1}>
          <Text variant="smallLabel" color={isEasierWeek(block) ? colors.blue : colors.mutedText}>
            {isEasierWeek(block)
              ? 'Easier week: time for a check-up'
              : `Week ${block.weekNumber} of ${BLOCK_WEEK_COUNT}`}
          </Text>
        </Column>
        <Text variant="smallLabel" color={colors.orange}>
          See plan
        </Text>
        <Icon name="chevron-forward" size={14} color={colors.orange} />
      </Row>
    </Touchable>
  );
}

// The touch target extends over the gaps around it, so that the caption adds little height.
const styles = StyleSheet.create({ link: { marginVertical: -spacing.md } });

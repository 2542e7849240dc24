import { FITNESS_DOMAIN_LABELS } from '@fettle/domain/assessment';
import { formatDate } from '@fettle/domain/common';
import {
  BLOCK_WEEK_COUNT,
  type FocusWork,
  getBlock,
  getEasierWeekStart,
  isEasierWeek,
  startNextBlock,
  type TrainingBlock,
} from '@fettle/domain/planning';
import { GOAL_PATH_LABELS } from '@fettle/domain/profile';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { WeekPlan } from '../../hooks/planning/useWeekPlan.ts';
import { colors, domainStyles, spacing } from '../../theme.ts';
import {
  Button,
  Card,
  Column,
  ConfirmDialog,
  Icon,
  PageTitle,
  Pill,
  Row,
  Text,
  Touchable,
} from '../ui/index.ts';
import { BlockWeeks } from './BlockWeeks.tsx';
import { FocusSheet } from './FocusSheet.tsx';

interface FocusButtonProps {
  focusWork: readonly FocusWork[];
  onPress: () => void;
}

function FocusButton({ focusWork, onPress }: FocusButtonProps): ReactNode {
  return (
    <Touchable accessibilityHint="Changes your focus" onPress={onPress} style={styles.focusButton}>
      <Row>
        <Row flex={1} style={styles.wrappingRow}>
          <Text variant="label">{focusWork.length > 0 ? 'Focus' : 'Choose a focus'}</Text>
          {focusWork.map(({ domain }) => (
            <Pill
              key={domain}
              label={FITNESS_DOMAIN_LABELS[domain]}
              color={domainStyles[domain].color}
            />
          ))}
        </Row>
        <Icon name="chevron-forward" size={18} color={colors.mutedText} />
      </Row>
    </Touchable>
  );
}

interface BlockCardProps {
  week: WeekPlan;
  onChangeBlock: (block: TrainingBlock) => void;
}

export function BlockCard({ week, onChangeBlock }: BlockCardProps): ReactNode {
  const [openModal, setOpenModal] = useState<'focus' | 'skip' | null>(null);
  const { plan, member } = week;
  const block = getBlock(plan);
  const easierWeekDate = isEasierWeek(block)
    ? 'now'
    : formatDate(getEasierWeekStart(plan), 'd MMM');

  function changeBlock(newBlock: TrainingBlock): void {
    setOpenModal(null);
    onChangeBlock(newBlock);
  }

  return (
    <Card>
      <PageTitle
        overline={`${GOAL_PATH_LABELS[member.goalPath]} · Block ${block.number}`}
        title={`Week ${block.weekNumber} of ${BLOCK_WEEK_COUNT}`}
      />
      <Column gap={spacing.sm}>
        <BlockWeeks currentWeekNumber={block.weekNumber} />
        <Row justify="space-between" style={styles.wrappingRow}>
          <Text variant="caption">Building</Text>
          <Text variant="caption" color={colors.blue}>
            Easier week and check-up, {easierWeekDate}
          </Text>
        </Row>
      </Column>
      {!member.limits.isGentleOnly && (
        <FocusButton focusWork={plan.focusWork ?? []} onPress={() => setOpenModal('focus')} />
      )}
      {isEasierWeek(block) && (
        <Column gap={spacing.xs}>
          <Button
            label="Start your check-up"
            size="medium"
            onPress={() => router.navigate('/check-up')}
          />
          <Button
            label="Skip the easier week"
            variant="text"
            size="small"
            onPress={() => setOpenModal('skip')}
          />
        </Column>
      )}
      {openModal === 'focus' && (
        <FocusSheet
          week={week}
          onSave={(chosenDomains) => changeBlock({ ...block, chosenDomains })}
          onClose={() => setOpenModal(null)}
        />
      )}
      {openModal === 'skip' && (
        <ConfirmDialog
          title="Skip the easier week?"
          message="Your next block starts now, at your usual targets."
          confirmLabel="Start next block"
          onConfirm={() => changeBlock(startNextBlock(block))}
          onClose={() => setOpenModal(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  focusButton: { marginVertical: -spacing.xs },
  wrappingRow: { flexWrap: 'wrap' },
});

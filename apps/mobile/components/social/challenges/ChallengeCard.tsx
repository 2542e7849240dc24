import {
  type ChallengeView,
  formatChallengeTiming,
  RANKING_BOARD_LABELS,
  selectPreviewRows,
} from '@fettle/domain/social';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDefaultBoard, useRankings } from '../../../hooks/social/useChallenges.ts';
import { useCurrentInstant } from '../../../hooks/social/useCurrentInstant.ts';
import { useUpdateTime } from '../../../hooks/social/useUpdateTime.ts';
import { colors, spacing } from '../../../theme.ts';
import { Card, Column, Icon, Row, Text } from '../../ui/index.ts';
import { RankRow } from './RankRow.tsx';

const PREVIEW_ROW_COUNT = 4;

function RankingsPreview({ challenge }: { challenge: ChallengeView }): ReactNode {
  const board = useDefaultBoard(challenge);
  const rankings = useRankings(challenge.id, board);
  const updateTime = useUpdateTime(rankings);
  if (!rankings.data) return null;

  const rows = selectPreviewRows(rankings.data, PREVIEW_ROW_COUNT);
  return (
    <>
      <Column>
        {rows.map((row) => (
          <RankRow key={row.userId} row={row} testCode={challenge.testCode} />
        ))}
        {rows.length === 0 && (
          <Text style={styles.emptyMessage}>Nobody is on the board yet. Be the first.</Text>
        )}
      </Column>
      <Row justify="space-between" style={styles.footer}>
        <Row gap={spacing.xs}>
          {board === 'verified' && <Icon name="shield-checkmark" size={13} color={colors.green} />}
          <Text variant="caption">{RANKING_BOARD_LABELS[board]}</Text>
        </Row>
        <Text variant="caption">Updated {updateTime}</Text>
      </Row>
    </>
  );
}

export function ChallengeCard({ challenge }: { challenge: ChallengeView }): ReactNode {
  const timing = formatChallengeTiming(challenge, useCurrentInstant());
  return (
    <Card
      gap={6}
      onPress={() => router.navigate(`/challenges/${challenge.id}`)}
      style={styles.card}
    >
      <Row>
        <Column flex={1}>
          <Text variant="heading">{challenge.name}</Text>
          <Text variant="caption">
            {challenge.groupName} · {timing}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color={colors.mutedText} />
      </Row>
      <RankingsPreview challenge={challenge} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  footer: { flexWrap: 'wrap' },
  emptyMessage: { paddingVertical: spacing.sm },
});

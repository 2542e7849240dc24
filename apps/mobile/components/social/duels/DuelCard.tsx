import { formatTestName } from '@fettle/domain/assessment';
import { describeDuel, type DuelView, formatTimeLeft, getRivalName } from '@fettle/domain/social';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCurrentInstant } from '../../../hooks/social/useCurrentInstant.ts';
import { useProfile } from '../../../hooks/useProfile.ts';
import { colors, spacing } from '../../../theme.ts';
import { Avatar, Card, Column, Row, Text, Touchable } from '../../ui/index.ts';
import { OpenDuelActions } from './OpenDuelActions.tsx';

/** A duel that requires a response or a result from the user. */
export function DuelCard({ duel }: { duel: DuelView }): ReactNode {
  const timeLeft = formatTimeLeft(duel.expiresAt, useCurrentInstant());
  const { headline } = describeDuel(duel, useProfile().units);
  return (
    <Card>
      <Touchable onPress={() => router.navigate(`/duels/${duel.id}`)}>
        <Row gap={spacing.md}>
          <Avatar name={getRivalName(duel)} size={44} />
          <Column flex={1}>
            <Text variant="overline" color={colors.amber}>
              Duel · {timeLeft}
            </Text>
            <Text variant="heading">{headline}</Text>
            <Text variant="caption">{formatTestName(duel.testCode, duel.variant)} · by camera</Text>
          </Column>
        </Row>
      </Touchable>
      <OpenDuelActions duel={duel} size="small" />
    </Card>
  );
}

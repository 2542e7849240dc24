import { formatTestName } from '@fettle/domain/assessment';
import type { DuelView, Person } from '@fettle/domain/social';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTestExclusion } from '../../../hooks/social/useCompetitionTest.ts';
import { useDuelMutations } from '../../../hooks/social/useDuelMutations.ts';
import { useFocusedNavigation } from '../../../hooks/social/useFocusedNavigation.ts';
import { useProfile } from '../../../hooks/useProfile.ts';
import { spacing } from '../../../theme.ts';
import { ShareCardSheet } from '../../share/ShareCardSheet.tsx';
import { Button, Column, Row, Text } from '../../ui/index.ts';
import { ExclusionNotice } from '../common/ExclusionNotice.tsx';
import { DuelScoreboard } from './DuelScoreboard.tsx';

export function ClosedDuelActions({ duel, rival }: { duel: DuelView; rival: Person }): ReactNode {
  const { displayName } = useProfile();
  const { startDuel } = useDuelMutations();
  const navigateIfFocused = useFocusedNavigation();
  const [isSharing, setIsSharing] = useState(false);
  const exclusion = useTestExclusion(duel);
  const { testCode, variant } = duel;
  const isCompleted = duel.status === 'completed';

  async function startRematch(): Promise<void> {
    const rematch = await startDuel({ opponentId: rival.userId, testCode, variant });
    navigateIfFocused(() => router.replace(`/duels/${rematch.id}`));
  }

  return (
    <Column gap={spacing.sm}>
      <ExclusionNotice exclusion={exclusion} />
      <Row>
        {isCompleted && (
          <Button
            label="Share"
            aria-label="Share duel"
            icon="share-outline"
            variant="secondary"
            flex={1}
            onPress={() => setIsSharing(true)}
          />
        )}
        <Button
          label={isCompleted ? 'Rematch' : 'Start a new duel'}
          icon="repeat"
          flex={1}
          isDisabled={exclusion !== null}
          onPress={startRematch}
        />
      </Row>
      {isSharing && (
        <ShareCardSheet title="Share duel" onClose={() => setIsSharing(false)}>
          <Column align="center">
            <Text variant="overline">Duel</Text>
            <Text variant="headline" align="center">
              {formatTestName(testCode, variant)}
            </Text>
          </Column>
          <DuelScoreboard duel={duel} ownName={displayName} />
        </ShareCardSheet>
      )}
    </Column>
  );
}

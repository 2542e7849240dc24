import { type DuelView, getDuelStep, getRivalName } from '@fettle/domain/social';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTestExclusion } from '../../../hooks/social/useCompetitionTest.ts';
import { useDuelMutations } from '../../../hooks/social/useDuelMutations.ts';
import { spacing } from '../../../theme.ts';
import { Button, type ButtonProps, Column, ConfirmDialog, Row } from '../../ui/index.ts';
import { ExclusionNotice } from '../common/ExclusionNotice.tsx';
import { CancelDuelButton } from './CancelDuelButton.tsx';

interface OpenDuelActionsProps extends Pick<ButtonProps, 'size'> {
  /** Its step must be `respond` or `record`. */
  duel: DuelView;
}

function DeclineButton({ duel, size }: OpenDuelActionsProps): ReactNode {
  const { declineDuel } = useDuelMutations();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Decline"
        variant="secondary"
        size={size}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Decline this duel?"
          message={`${getRivalName(duel)} will see that you passed, but not why.`}
          confirmLabel="Decline duel"
          isDestructive
          onConfirm={() => declineDuel(duel.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function OpenDuelActions({ duel, size }: OpenDuelActionsProps): ReactNode {
  const { acceptDuel } = useDuelMutations();
  const exclusion = useTestExclusion(duel);
  const isInvitation = getDuelStep(duel) === 'respond';

  if (exclusion !== null) {
    return (
      <Column gap={spacing.sm}>
        <ExclusionNotice exclusion={exclusion} />
        {isInvitation ? (
          <DeclineButton duel={duel} size={size} />
        ) : (
          <CancelDuelButton duel={duel} />
        )}
      </Column>
    );
  }
  if (isInvitation) {
    return (
      <Row>
        <Column flex={1}>
          <DeclineButton duel={duel} size={size} />
        </Column>
        <Column flex={2}>
          <Button label="Accept duel" size={size} onPress={() => acceptDuel(duel.id)} />
        </Column>
      </Row>
    );
  }
  return (
    <Button
      label="Record your result"
      icon="videocam"
      size={size}
      onPress={() => router.navigate(`/duels/${duel.id}/record`)}
    />
  );
}

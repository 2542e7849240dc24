import { type DuelView, getDuelStep, getRivalName } from '@fettle/domain/social';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useDuelMutations } from '../../../hooks/social/useDuelMutations.ts';
import { Button, type ButtonProps, ConfirmDialog, Row } from '../../ui/index.ts';

interface OpenDuelActionsProps extends Pick<ButtonProps, 'size'> {
  /** Its step must be `respond` or `record`. */
  duel: DuelView;
}

export function OpenDuelActions({ duel, size }: OpenDuelActionsProps): ReactNode {
  const { acceptDuel, declineDuel } = useDuelMutations();
  const [isDeclining, setIsDeclining] = useState(false);

  if (getDuelStep(duel) === 'record') {
    return (
      <Button
        label="Record your result"
        icon="videocam"
        size={size}
        onPress={() => router.navigate(`/duels/${duel.id}/record`)}
      />
    );
  }
  return (
    <Row>
      <Button
        label="Decline"
        variant="secondary"
        size={size}
        flex={1}
        onPress={() => setIsDeclining(true)}
      />
      <Button label="Accept duel" size={size} flex={2} onPress={() => acceptDuel(duel.id)} />
      {isDeclining && (
        <ConfirmDialog
          title="Decline this duel?"
          message={`${getRivalName(duel)} will see that you passed. Either of you can start another.`}
          confirmLabel="Decline duel"
          isDestructive
          onConfirm={() => declineDuel(duel.id)}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </Row>
  );
}

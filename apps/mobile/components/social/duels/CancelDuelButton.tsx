import { type DuelView, getRivalName } from '@fettle/domain/social';
import { type ReactNode, useState } from 'react';
import { useDuelMutations } from '../../../hooks/social/useDuelMutations.ts';
import { Button, ConfirmDialog } from '../../ui/index.ts';

export function CancelDuelButton({ duel }: { duel: DuelView }): ReactNode {
  const { cancelDuel } = useDuelMutations();
  const [isConfirming, setIsConfirming] = useState(false);
  const isPending = duel.status === 'pending';
  return (
    <>
      <Button
        label={isPending ? 'Cancel duel' : 'Withdraw from duel'}
        variant="outlined"
        size="medium"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={isPending ? 'Cancel this duel?' : 'Withdraw from this duel?'}
          message={`Nobody wins. ${getRivalName(duel)} will see that you called it off, but not why.`}
          confirmLabel="Call it off"
          cancelLabel="Keep duel"
          isDestructive
          onConfirm={() => cancelDuel(duel.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

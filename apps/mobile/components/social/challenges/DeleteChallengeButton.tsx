import type { ChallengeView } from '@fettle/domain/social';
import { type ReactNode, useState } from 'react';
import type { SocialClient } from '../../../api/social-client.ts';
import { useSocialMutations } from '../../../hooks/social/useSocialMutations.ts';
import { colors } from '../../../theme.ts';
import { ConfirmDialog, IconButton, navigateBack } from '../../ui/index.ts';

export function DeleteChallengeButton({ challenge }: { challenge: ChallengeView }): ReactNode {
  const { runMutation } = useSocialMutations();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteChallenge(client: SocialClient): Promise<void> {
    await client.deleteChallenge(challenge.id);
    setIsConfirming(false);
    navigateBack();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label="Delete challenge"
        color={colors.mutedText}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Delete ${challenge.name}?`}
          message="Its rankings and every member’s entries are deleted. This can’t be undone."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => runMutation(deleteChallenge)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

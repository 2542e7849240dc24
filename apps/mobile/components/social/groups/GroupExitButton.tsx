import type { GroupView } from '@fettle/domain/social';
import { type ReactNode, useState } from 'react';
import type { SocialClient } from '../../../api/social-client.ts';
import { useSocialMutations } from '../../../hooks/social/useSocialMutations.ts';
import { useUserSession } from '../../../providers/auth-context.ts';
import { Button, ConfirmDialog } from '../../ui/index.ts';
import { returnToSocialTab } from '../common/navigation.ts';

const CLOSE_WARNING =
  'This removes every member and deletes all challenges and rankings. It can’t be undone.';
const LEAVE_WARNING =
  'Your challenge entries here are deleted and your results stop being shared. You’d need an invite code to rejoin.';

/** Closes the group for its owner, and leaves it for a member. */
export function GroupExitButton({ group }: { group: GroupView }): ReactNode {
  const { account } = useUserSession();
  const { runMutation } = useSocialMutations();
  const [isConfirming, setIsConfirming] = useState(false);
  const verb = group.isOwner ? 'Close' : 'Leave';

  async function exitGroup(client: SocialClient): Promise<void> {
    if (group.isOwner) await client.closeGroup(group.id);
    else await client.removeMember(group.id, account.id);
    setIsConfirming(false);
    returnToSocialTab();
  }

  return (
    <>
      <Button
        label={`${verb} group`}
        variant="destructive"
        size="medium"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`${verb} ${group.name}?`}
          message={group.isOwner ? CLOSE_WARNING : LEAVE_WARNING}
          confirmLabel={group.isOwner ? 'Close for everyone' : 'Leave'}
          isDestructive
          onConfirm={() => runMutation(exitGroup)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

import type { ReactNode } from 'react';
import { useFocusedNavigation } from '../../../hooks/social/useFocusedNavigation.ts';
import { useSocialMutations } from '../../../hooks/social/useSocialMutations.ts';
import { useToasts } from '../../../providers/toast-context.ts';
import { navigateBack } from '../../ui/index.ts';
import { CodeEntryScreen } from '../common/CodeEntryScreen.tsx';

export function AddFriendScreen(): ReactNode {
  const { runSyncedMutation } = useSocialMutations();
  const navigateIfFocused = useFocusedNavigation();
  const { showToast } = useToasts();

  async function addFriend(code: string): Promise<void> {
    const friend = await runSyncedMutation((client) => client.addFriend(code));
    showToast({ message: `You and ${friend.displayName} are now friends.` });
    navigateIfFocused(navigateBack);
  }

  return (
    <CodeEntryScreen
      title="Add a friend"
      heading="Enter their friend code"
      description="They’ll find it on the Social tab, under Friends."
      fieldLabel="Friend code"
      privacyNote="Friends see your display name and your results in duels with them. Nothing else."
      submitLabel="Add friend"
      onSubmit={addFriend}
    />
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFocusedNavigation } from '../../../hooks/social/useFocusedNavigation.ts';
import { useSocialMutations } from '../../../hooks/social/useSocialMutations.ts';
import { CodeEntryScreen } from '../common/CodeEntryScreen.tsx';

export function JoinGroupScreen(): ReactNode {
  const { runSyncedMutation } = useSocialMutations();
  const navigateIfFocused = useFocusedNavigation();

  async function joinGroup(code: string): Promise<void> {
    const group = await runSyncedMutation((client, cache) =>
      client.joinGroup(code).then(cache.saveGroup),
    );
    navigateIfFocused(() => router.replace(`/groups/${group.id}`));
  }

  return (
    <CodeEntryScreen
      title="Join a group"
      heading="Enter your invite code"
      description="Your gym or trainer can give you one. It has 8 letters and numbers."
      fieldLabel="Invite code"
      privacyNote="Members see your display name and can invite you to duels. Your results stay private until you share them."
      submitLabel="Join group"
      onSubmit={joinGroup}
    />
  );
}

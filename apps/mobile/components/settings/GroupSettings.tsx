import type { ReactNode } from 'react';
import { useProfile } from '../../hooks/useProfile.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { ListCard, SectionHeader, SwitchRow } from '../ui/index.ts';

export function GroupSettings(): ReactNode {
  const { store } = useUserSession();
  const profile = useProfile();
  return (
    <>
      <SectionHeader title="Groups" />
      <ListCard>
        <SwitchRow
          title="Share challenge entries"
          description="Preselected. You confirm each entry."
          value={profile.sharesEntriesByDefault}
          onChange={(sharesEntriesByDefault) => store.updateProfile({ sharesEntriesByDefault })}
        />
        <SwitchRow
          title="Share test results"
          description="We ask you after each new result."
          value={profile.sharesResultsByDefault}
          onChange={(sharesResultsByDefault) => store.updateProfile({ sharesResultsByDefault })}
        />
        <SwitchRow
          title="Trainer mode"
          description="Create groups and run challenges"
          value={profile.role === 'trainer'}
          onChange={(isTrainer) => store.updateProfile({ role: isTrainer ? 'trainer' : 'member' })}
        />
      </ListCard>
    </>
  );
}

import type { ReactNode } from 'react';
import { colors } from '../../theme.ts';
import { ListCard, SectionHeader } from '../ui/index.ts';
import { SettingsLink } from './SettingsLink.tsx';
import { useSyncSummary } from './useSyncSummary.ts';

export function AccountSettings(): ReactNode {
  const { title, icon, color } = useSyncSummary();
  return (
    <>
      <SectionHeader title="Account and data" />
      <ListCard>
        <SettingsLink
          path="/settings/sync"
          icon={icon}
          color={color}
          title="Sync"
          description={title}
        />
        <SettingsLink path="/settings/passkeys" icon="key" color={colors.violet} title="Passkeys" />
        <SettingsLink
          path="/import"
          icon="document-text"
          color={colors.orange}
          title="Import workouts"
          description="From Strong or Hevy"
        />
        <SettingsLink
          path="/settings/export"
          icon="download"
          color={colors.blue}
          title="Export your data"
        />
        <SettingsLink
          path="/settings/privacy"
          icon="lock-closed"
          color={colors.teal}
          title="Privacy"
        />
        <SettingsLink
          path="/settings/terms"
          icon="document-text"
          color={colors.mutedText}
          title="Terms of use"
        />
        <SettingsLink
          path="/settings/sources"
          icon="library"
          color={colors.mutedText}
          title="Sources and licences"
        />
        <SettingsLink
          path="/settings/delete-account"
          icon="trash"
          color={colors.red}
          title="Delete account"
        />
      </ListCard>
    </>
  );
}

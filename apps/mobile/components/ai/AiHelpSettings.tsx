import type { ReactNode } from 'react';
import { useProfile } from '../../hooks/useProfile.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { colors } from '../../theme.ts';
import { IconTile, SwitchRow } from '../ui/index.ts';

export function AiHelpSettings(): ReactNode {
  const { store } = useUserSession();
  const { aiHelpConsent } = useProfile();
  return (
    <SwitchRow
      leading={<IconTile name="sparkles" color={colors.violet} />}
      title="AI help"
      description="Sends your plan settings, recent sets and unknown commands to an AI service. Never your name or health data."
      value={aiHelpConsent === true}
      onChange={(isOn) => store.updateProfile({ aiHelpConsent: isOn })}
    />
  );
}

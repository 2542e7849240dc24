import { type ReactNode, useState } from 'react';
import { useProfile } from '../../hooks/useProfile.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { colors } from '../../theme.ts';
import { IconTile, SwitchRow } from '../ui/index.ts';
import { AiPlanOffer } from './AiPlanOffer.tsx';

export function AiHelpSettings(): ReactNode {
  const { store } = useUserSession();
  const { aiHelpConsent } = useProfile();
  const [isOfferOpen, setIsOfferOpen] = useState(false);

  async function changeConsent(isOn: boolean): Promise<void> {
    await store.updateProfile({ aiHelpConsent: isOn });
    setIsOfferOpen(isOn);
  }

  return (
    <>
      <SwitchRow
        leading={<IconTile name="sparkles" color={colors.violet} />}
        title="AI help"
        description="Sends your plan settings, recent sets and the exact words of unknown commands to an AI service."
        value={aiHelpConsent === true}
        onChange={changeConsent}
      />
      {isOfferOpen && <AiPlanOffer onClose={() => setIsOfferOpen(false)} />}
    </>
  );
}

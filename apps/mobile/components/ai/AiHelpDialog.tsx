import type { ReactNode } from 'react';
import type { AiDialog } from '../../hooks/ai/useAiConsent.ts';
import { AiHelpNotice } from './AiHelpNotice.tsx';
import { AiPlanOffer } from './AiPlanOffer.tsx';

export function AiHelpDialog({ dialog }: { dialog: AiDialog | null }): ReactNode {
  if (!dialog) return null;
  if (dialog.type === 'planOffer') return <AiPlanOffer onClose={dialog.onClose} />;
  return <AiHelpNotice onAccept={dialog.onAccept} onClose={dialog.onClose} />;
}

import { type ReactNode, useState } from 'react';
import { AiHelpNotice } from '../../components/ai/AiHelpNotice.tsx';
import { useUserSession } from '../../providers/auth-context.ts';

interface AiConsent {
  /** Resolves to whether AI help is on. It opens the notice once, and does not wait for it. */
  checkConsent: () => Promise<boolean>;
  aiHelpNotice: ReactNode;
}

/** `onConsent` is called after the user has accepted the notice. */
export function useAiConsent(onConsent?: () => void): AiConsent {
  const { store } = useUserSession();
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);

  async function checkConsent(): Promise<boolean> {
    const consent = store.getProfile()?.aiHelpConsent;
    if (consent === null) {
      // Stored first, so that an unanswered notice does not return after a restart.
      await store.updateProfile({ aiHelpConsent: false });
      setIsNoticeOpen(true);
    }
    return consent === true;
  }

  async function acceptNotice(): Promise<void> {
    await store.updateProfile({ aiHelpConsent: true });
    onConsent?.();
  }

  const aiHelpNotice = isNoticeOpen && (
    <AiHelpNotice onAccept={acceptNotice} onClose={() => setIsNoticeOpen(false)} />
  );
  return { checkConsent, aiHelpNotice };
}

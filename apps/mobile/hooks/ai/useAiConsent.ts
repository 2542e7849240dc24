import { useState } from 'react';
import { useUserSession } from '../../providers/auth-context.ts';

type ConsentStatus = 'granted' | 'declined' | 'noticeOpened';

export type AiDialog =
  | { type: 'consentNotice'; onAccept: () => Promise<void>; onClose: () => void }
  | { type: 'planOffer'; onClose: () => void };

interface AiConsent {
  /** Opens the notice if it has never been shown, and does not wait for the answer. */
  checkConsent: () => Promise<ConsentStatus>;
  aiDialog: AiDialog | null;
}

/** `onConsent` is called after the user has accepted the notice. */
export function useAiConsent(onConsent?: () => void): AiConsent {
  const { store } = useUserSession();
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);

  async function checkConsent(): Promise<ConsentStatus> {
    const consent = store.getProfile()?.aiHelpConsent;
    if (consent !== null) return consent ? 'granted' : 'declined';
    // Stored first, so that an unanswered notice does not return after a restart.
    await store.updateProfile({ aiHelpConsent: false });
    setIsNoticeOpen(true);
    return 'noticeOpened';
  }

  async function acceptNotice(): Promise<void> {
    await store.updateProfile({ aiHelpConsent: true });
    onConsent?.();
  }

  const notice: AiDialog = {
    type: 'consentNotice',
    onAccept: acceptNotice,
    onClose: () => setIsNoticeOpen(false),
  };
  return { checkConsent, aiDialog: isNoticeOpen ? notice : null };
}

import { AI_REQUEST_TIMEOUT_MS, aiCommandRequestSchema, mentionsHealth } from '@fettle/domain/ai';
import { type VoiceCommand, voiceCommandSchema } from '@fettle/domain/coach';
import type { Change } from '@fettle/domain/sync';
import { useState } from 'react';
import { useUserSession } from '../../providers/auth-context.ts';
import { type AiDialog, useAiConsent } from './useAiConsent.ts';

const UNKNOWN_COMMAND: VoiceCommand = { type: 'unknown' };

interface AiCommand {
  /** Resolves to `unknown` without consent, for a mention of health, and on any failure. */
  resolveCommand: (transcript: string) => Promise<VoiceCommand>;
  /** The consent notice, and after its acceptance the offer of a new plan. */
  aiDialog: AiDialog | null;
}

function isConsentChange(change: Change): boolean {
  return change.type === 'profile' && 'aiHelpConsent' in change.fields;
}

export function useAiCommand(): AiCommand {
  const { api, syncClient, syncStore } = useUserSession();
  const [isOfferOpen, setIsOfferOpen] = useState(false);
  const { checkConsent, aiDialog } = useAiConsent(() => setIsOfferOpen(true));

  async function resolveCommand(transcript: string): Promise<VoiceCommand> {
    if (mentionsHealth(transcript)) return UNKNOWN_COMMAND;
    try {
      if ((await checkConsent()) !== 'granted') return UNKNOWN_COMMAND;
      // The server checks its own copy of the consent.
      if (syncStore.listPendingChanges().some(isConsentChange)) {
        const isSynced = await syncClient.runSync();
        if (!isSynced) return UNKNOWN_COMMAND;
      }
      const body = aiCommandRequestSchema.parse({ transcript });
      const answer = await api.sendRequest('POST', '/ai/command', {
        body,
        timeoutMs: AI_REQUEST_TIMEOUT_MS,
      });
      return voiceCommandSchema.parse(answer);
    } catch {
      return UNKNOWN_COMMAND;
    }
  }

  const planOffer: AiDialog = { type: 'planOffer', onClose: () => setIsOfferOpen(false) };
  return { resolveCommand, aiDialog: aiDialog ?? (isOfferOpen ? planOffer : null) };
}

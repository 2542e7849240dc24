import { AI_REQUEST_TIMEOUT_MS, aiCommandRequestSchema } from '@fettle/domain/ai';
import { type VoiceCommand, voiceCommandSchema } from '@fettle/domain/coach';
import type { ReactNode } from 'react';
import { useUserSession } from '../../providers/auth-context.ts';
import { useAiConsent } from './useAiConsent.tsx';

const UNKNOWN_COMMAND: VoiceCommand = { type: 'unknown' };

interface AiCommand {
  /** Resolves to `unknown` without consent and on any failure. */
  resolveCommand: (transcript: string) => Promise<VoiceCommand>;
  aiHelpNotice: ReactNode;
}

export function useAiCommand(): AiCommand {
  const { api } = useUserSession();
  const { checkConsent, aiHelpNotice } = useAiConsent();

  async function resolveCommand(transcript: string): Promise<VoiceCommand> {
    try {
      if ((await checkConsent()) !== 'granted') return UNKNOWN_COMMAND;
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

  return { resolveCommand, aiHelpNotice };
}

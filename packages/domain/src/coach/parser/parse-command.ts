import type { VoiceCommand } from './command.ts';
import { parseCheckIns } from './check-ins.ts';
import { rewriteCorrection } from './corrections.ts';
import { parseKeywordCommand } from './keyword-commands.ts';
import { normalizeTranscript } from './normalize.ts';
import { parseSetOfAnyKind } from './set-kinds.ts';

export const MAX_VOICE_COMMAND_LENGTH = 200;

const YES_NO_QUESTION_PATTERN =
  /^((did|do|have|am|are) (i|we|you)|(is|was|are) (that|it|this|the|my|rest|workout|\d+))\b/;

function parseSetCommand(text: string, transcript: string): VoiceCommand | null {
  const correctionText = rewriteCorrection(text, transcript);
  const command = parseSetOfAnyKind(correctionText ?? text, transcript.includes('?'));
  if (!command || correctionText === null) return command;
  return command.isDropSet ? null : { ...command, type: 'correctSet' };
}

/** Parses the text after the wake phrase. Ambiguous text gives `unknown`. */
export function parseVoiceCommand(transcript: string): VoiceCommand {
  if (transcript.length > MAX_VOICE_COMMAND_LENGTH) return { type: 'unknown' };
  const text = normalizeTranscript(transcript);
  if (YES_NO_QUESTION_PATTERN.test(text)) return { type: 'unknown' };

  const checkIns = parseCheckIns(text);
  if (checkIns.length > 0) return { type: 'checkIn', checkIns };

  const command = /\d/.test(text) ? parseSetCommand(text, transcript) : parseKeywordCommand(text);
  return command ?? { type: 'unknown' };
}

import { startsWithCorrection } from './parser/corrections.ts';
import { normalizeTranscript } from './parser/normalize.ts';

export interface RecognitionResult {
  /** The speech since the last final result. It replaces the previous interim result. */
  transcript: string;
  isFinal: boolean;
}

/** The speech that is addressed to the coach. A pause can split it into several results. */
export interface Utterance {
  finalText: string;
  interimText: string;
  /** A tap, or the kind of result with the wake phrase. `revised` once a later result lacks it. */
  trigger: 'tap' | 'final' | 'interim' | 'revised';
}

export const EMPTY_UTTERANCE: Utterance = { finalText: '', interimText: '', trigger: 'tap' };

const WAKE_PHRASE_PATTERN = /\bh[ae]y[\s,.!]*(?:coach|couch|koch)\b[\s,.!?:]*/i;

export function getUtteranceText({ finalText, interimText }: Utterance): string {
  return `${finalText} ${interimText}`.trim();
}

function appendText(utterance: Utterance, text: string, isFinal: boolean): Utterance {
  const updated = { ...utterance, interimText: text.trim() };
  return isFinal ? { ...updated, finalText: getUtteranceText(updated), interimText: '' } : updated;
}

/**
 * After a pause, iOS can start its transcript again without a final result. A revision keeps the
 * first word or, at no shorter length, some other word.
 */
function isRestart(interimText: string, transcript: string): boolean {
  const previousWords = normalizeTranscript(interimText).split(' ');
  const words = normalizeTranscript(transcript).split(' ');
  if (words[0] === previousWords[0]) return false;
  if (previousWords.length === 1) return startsWithCorrection(interimText);
  return words.length < previousWords.length || !words.some((word) => previousWords.includes(word));
}

/** Returns `null` until the wake phrase is heard. Text before the last wake phrase is dropped. */
export function appendResult(
  utterance: Utterance | null,
  { transcript, isFinal }: RecognitionResult,
): Utterance | null {
  const commandText = transcript.split(WAKE_PHRASE_PATTERN).slice(1).at(-1);
  if (commandText !== undefined) {
    const trigger = isFinal ? 'final' : 'interim';
    return appendText({ ...EMPTY_UTTERANCE, trigger }, commandText, isFinal);
  }
  if (!utterance || transcript.trim() === '') return utterance;

  const trigger = utterance.trigger === 'interim' ? 'revised' : utterance.trigger;
  const finalText = isRestart(utterance.interimText, transcript)
    ? getUtteranceText(utterance)
    : utterance.finalText;
  return appendText({ ...utterance, finalText, trigger }, transcript, isFinal);
}

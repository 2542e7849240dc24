export interface RecognitionResult {
  /** The speech since the last final result. It replaces the previous interim result. */
  transcript: string;
  isFinal: boolean;
}

/** The speech that is addressed to the coach. A pause can split it into several results. */
export interface Utterance {
  finalText: string;
  interimText: string;
  /** The kind of result that contains the wake phrase. `none` after a tap or a revision. */
  wakePhrase: 'final' | 'interim' | 'none';
}

export const EMPTY_UTTERANCE: Utterance = { finalText: '', interimText: '', wakePhrase: 'none' };

const WAKE_PHRASE_PATTERN = /\bh[ae]y[\s,.!]*(?:coach|couch|koch)\b[\s,.!?:]*/i;

export function getUtteranceText({ finalText, interimText }: Utterance): string {
  return `${finalText} ${interimText}`.trim();
}

function appendText(utterance: Utterance, text: string, isFinal: boolean): Utterance {
  const updated = { ...utterance, interimText: text.trim() };
  return isFinal ? { ...updated, finalText: getUtteranceText(updated), interimText: '' } : updated;
}

/** Returns `null` until the wake phrase is heard. Text before the last wake phrase is dropped. */
export function appendResult(
  utterance: Utterance | null,
  { transcript, isFinal }: RecognitionResult,
): Utterance | null {
  const commandText = transcript.split(WAKE_PHRASE_PATTERN).slice(1).at(-1);
  if (commandText !== undefined) {
    const wakePhrase = isFinal ? 'final' : 'interim';
    return appendText({ ...EMPTY_UTTERANCE, wakePhrase }, commandText, isFinal);
  }
  if (!utterance || transcript.trim() === '') return utterance;

  const wakePhrase = utterance.wakePhrase === 'final' ? 'final' : 'none';
  return appendText({ ...utterance, wakePhrase }, transcript, isFinal);
}

import { sortByKey } from '../common/index.ts';

export interface Voice {
  id: string;
  /** Android repeats `id` here. */
  name: string;
  /** A BCP 47 tag, such as `en-GB`. */
  language: string;
}

export interface CoachVoice {
  id: string;
  name: string;
  accent: string;
}

const ACCENT_LABELS: Record<string, string> = {
  'en-AU': 'Australian',
  'en-CA': 'Canadian',
  'en-GB': 'British',
  'en-IE': 'Irish',
  'en-IN': 'Indian',
  'en-NG': 'Nigerian',
  'en-US': 'American',
  'en-ZA': 'South African',
};

/** Android's network voices send the text to a server. The iOS prefix marks novelty voices. */
const EXCLUDED_ID_PATTERN = /network|^com\.apple\.speech\.synthesis\./i;

/** Returns the on-device English voices in order of accent, each with a readable name. */
export function listCoachVoices(voices: readonly Voice[]): CoachVoice[] {
  const coachVoices = voices
    .filter(({ id, language }) => /^en\b/.test(language) && !EXCLUDED_ID_PATTERN.test(id))
    .map(({ id, name, language }) => ({ id, name, accent: ACCENT_LABELS[language] ?? 'English' }));
  return sortByKey(coachVoices, ({ accent, name }) => `${accent} ${name}`).map((voice, index) =>
    voice.name === voice.id ? { ...voice, name: `Voice ${index + 1}` } : voice,
  );
}

import { groupByKey, sortByKey } from '../common/index.ts';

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

/** Returns the on-device English voices, grouped by accent, each with a readable name. */
export function listCoachVoices(voices: readonly Voice[]): CoachVoice[] {
  const included = voices.filter(
    ({ id, language }) => /^en\b/.test(language) && !EXCLUDED_ID_PATTERN.test(id),
  );
  const voicesByAccent = groupByKey(
    sortByKey(included, ({ name }) => name),
    ({ language }) => ACCENT_LABELS[language] ?? 'English',
  );
  return sortByKey([...voicesByAccent], ([accent]) => accent).flatMap(([accent, group]) =>
    group.map(({ id, name }, index) => ({
      id,
      name: name === id ? `Voice ${index + 1}` : name,
      accent,
    })),
  );
}

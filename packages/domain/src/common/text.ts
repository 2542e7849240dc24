// Joiners are excluded, because emoji sequences and Persian words need them.
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;

/** Removes the soft hyphens, zero-width spaces and direction controls that pasted text can have. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '');
}

/** Removes the accents of `text` and converts it to lowercase. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** Removes the accents of `text` and converts it to lowercase. `profiles_name_index` indexes it. */
export function buildFoldedText(text: SQLWrapper | string): SQL {
  return sql`lower(regexp_replace(normalize(${text}, NFD), '[\\u0300-\\u036f]', '', 'g'))`;
}

import { type Database, profiles, type Transaction } from '@fettle/db';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

export type Executor = Database | Transaction;

export const personColumns = { userId: profiles.userId, displayName: profiles.displayName };

/** Removes the accents of `text` and converts it to lowercase. */
function foldText(text: SQLWrapper | string): SQL {
  return sql`lower(regexp_replace(normalize(${text}, NFD), '[\u0300-\u036f]', '', 'g'))`;
}

export const NAME_ORDER = [foldText(profiles.displayName), profiles.userId];

export function buildNameFilter(search: string): SQL {
  return sql`strpos(${foldText(profiles.displayName)}, ${foldText(search)}) > 0`;
}

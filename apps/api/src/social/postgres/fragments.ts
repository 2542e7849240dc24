import { buildFoldedText, type Database, profiles, type Transaction } from '@fettle/db';
import { like, type SQL } from 'drizzle-orm';

export type Executor = Database | Transaction;

export const personColumns = { userId: profiles.userId, displayName: profiles.displayName };

const foldedName = buildFoldedText(profiles.displayName);

/** The order of `profiles_name_index`, so a page of a large group is read without sorting it. */
export const NAME_ORDER = [foldedName, profiles.userId];

/** Returns no condition for an empty `search`. */
export function buildNameFilter(search: string): SQL | undefined {
  if (search === '') return undefined;
  const escapedSearch = search.replaceAll(/[\\%_]/g, '\\$&');
  return like(foldedName, buildFoldedText(`%${escapedSearch}%`));
}

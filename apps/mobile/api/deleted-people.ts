import { MAX_LOOKUP_ID_COUNT } from '@fettle/domain/social';
import type { QueryClient } from '@tanstack/react-query';
import { SOCIAL_KEY_PREFIX } from './social-cache.ts';
import type { SocialClient } from './social-client.ts';

/** The fields by which an object in a social response belongs to a person. */
interface PersonReference {
  userId?: string;
  ownerId?: string;
  groupOwnerId?: string;
}

function findPersonId(value: unknown): string | undefined {
  const reference = value as PersonReference | null | undefined;
  return reference?.userId ?? reference?.ownerId ?? reference?.groupOwnerId;
}

function listPersonIds(value: unknown): string[] {
  if (typeof value !== 'object' || value === null) return [];
  const personId = findPersonId(value);
  return personId === undefined ? Object.values(value).flatMap(listPersonIds) : [personId];
}

/** An object that belongs to one of `personIds` is removed from an array, and elsewhere nulled. */
function omitPeople(value: unknown, personIds: string[]): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) {
    return value.map((item) => omitPeople(item, personIds)).filter((item) => item !== null);
  }
  const personId = findPersonId(value);
  if (personId !== undefined) return personIds.includes(personId) ? null : value;
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [key, omitPeople(field, personIds)]),
  );
}

/**
 * Removes deleted accounts from the cached responses, including those that no screen refetches.
 * Returns their ids.
 */
export async function purgeDeletedPeople(
  queryClient: QueryClient,
  client: SocialClient,
): Promise<string[]> {
  const queries = queryClient.getQueryCache().findAll({ queryKey: [SOCIAL_KEY_PREFIX] });
  const cachedIds = [...new Set(queries.flatMap(({ state }) => listPersonIds(state.data)))];
  const deletedIds: string[] = [];
  for (let offset = 0; offset < cachedIds.length; offset += MAX_LOOKUP_ID_COUNT) {
    const batch = cachedIds.slice(offset, offset + MAX_LOOKUP_ID_COUNT);
    deletedIds.push(...(await client.listDeletedUserIds(batch)));
  }

  for (const { queryKey, state } of queries) {
    if (!listPersonIds(state.data).some((id) => deletedIds.includes(id))) continue;
    const data = omitPeople(state.data, deletedIds);
    if (data === null) queryClient.removeQueries({ queryKey, exact: true, type: 'inactive' });
    else queryClient.setQueryData(queryKey, data, { updatedAt: state.dataUpdatedAt });
  }
  return deletedIds;
}

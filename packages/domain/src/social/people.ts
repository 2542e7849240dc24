import { z } from 'zod';
import { buildTextSchema, idSchema } from '../common/index.ts';
import { pageQuerySchema } from './pagination.ts';

/** Applies to friends added by code. */
export const MAX_FRIEND_COUNT = 200;
export const MAX_BLOCK_COUNT = 500;
export const MAX_NAME_SEARCH_LENGTH = 40;
/** Counts the ids of one request to `POST /people/deleted`. */
export const MAX_LOOKUP_ID_COUNT = 1000;

const BLOCKED_NAME = 'Blocked member';

/** All that one user can read about another's account. */
export interface Person {
  userId: string;
  displayName: string;
}

export interface Friend extends Person {
  /** `false` for someone who is a friend only through a common group. */
  isAddedByCode: boolean;
}

export const blankTextSchema = z.string().trim().length(0);

export const peopleQuerySchema = pageQuerySchema.extend({
  search: z.union([blankTextSchema, buildTextSchema(MAX_NAME_SEARCH_LENGTH)]).default(''),
});

export interface FriendCodeResponse {
  code: string;
}

export const peopleLookupRequestSchema = z.object({
  userIds: z.array(idSchema).max(MAX_LOOKUP_ID_COUNT),
});

export function redactBlockedName<Row extends Person>(
  person: Row,
  blockedPeople: readonly Person[],
): Row {
  const isBlocked = blockedPeople.some(({ userId }) => userId === person.userId);
  return isBlocked ? { ...person, displayName: BLOCKED_NAME } : person;
}

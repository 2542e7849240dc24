import { z } from 'zod';
import { buildTextSchema } from '../common/index.ts';
import { pageQuerySchema } from './pagination.ts';

/** Applies to friends added by code. */
export const MAX_FRIEND_COUNT = 200;
export const MAX_NAME_SEARCH_LENGTH = 40;

/** All that one user can read about another's account. */
export interface Person {
  userId: string;
  displayName: string;
}

export interface Friend extends Person {
  /** `false` for someone who is a friend only through a common group. */
  isAddedByCode: boolean;
}

const blankTextSchema = z.string().trim().length(0);

export const peopleQuerySchema = pageQuerySchema.extend({
  search: z.union([blankTextSchema, buildTextSchema(MAX_NAME_SEARCH_LENGTH)]).default(''),
});

export interface FriendCodeResponse {
  code: string;
}

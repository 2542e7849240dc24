import { idSchema } from '@fettle/domain/common';
import { pageQuerySchema, peopleQuerySchema, socialCodeRequestSchema } from '@fettle/domain/social';
import { zValidator } from '@hono/zod-validator';
import type { MiddlewareHandler } from 'hono';
import { z } from 'zod';
import type { SignedInEnv } from '../../auth/guard.ts';
import { rejectInvalidInput } from '../../http/validation.ts';
import type { RequestScope } from '../operations/scope.ts';

export interface SocialEnv {
  Variables: SignedInEnv['Variables'] & { scope: RequestScope };
}

export type SocialMiddleware = MiddlewareHandler<SocialEnv>;

/** Every path parameter of the social routes is a UUID. */
export const validateIds = zValidator('param', z.record(z.string(), idSchema), rejectInvalidInput);
export const validatePageQuery = zValidator('query', pageQuerySchema, rejectInvalidInput);
export const validatePeopleQuery = zValidator('query', peopleQuerySchema, rejectInvalidInput);
export const validateCodeBody = zValidator('json', socialCodeRequestSchema, rejectInvalidInput);

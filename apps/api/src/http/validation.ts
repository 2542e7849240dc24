import { describeFirstIssue } from '@fettle/domain/common';
import type { z } from 'zod';
import { RequestError } from './errors.ts';

type ValidationResult = { success: true } | { success: false; error: z.core.$ZodError };

function toRequestError(error: z.core.$ZodError): RequestError {
  return new RequestError(400, 'invalid_request', describeFirstIssue(error));
}

/** The third argument of `zValidator`. Responds with 400 `invalid_request` and the first issue. */
export function rejectInvalidInput(result: ValidationResult): void {
  if (!result.success) throw toRequestError(result.error);
}

/** Returns the output of `schema` for `input`, or throws 400 `invalid_request`. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw toRequestError(result.error);
  return result.data;
}

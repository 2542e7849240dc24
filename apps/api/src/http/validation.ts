import { describeFirstIssue } from '@fettle/domain/common';
import type { z } from 'zod';
import { RequestError } from './errors.ts';

type ValidationResult = { success: true } | { success: false; error: z.core.$ZodError };

/** The third argument of `zValidator`. Responds with 400 `invalid_request` and the first issue. */
export function rejectInvalidInput(result: ValidationResult): void {
  if (!result.success) {
    throw new RequestError(400, 'invalid_request', describeFirstIssue(result.error));
  }
}

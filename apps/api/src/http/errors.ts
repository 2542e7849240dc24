import type { ErrorResponse } from '@fettle/domain/auth';
import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { Logger } from 'pino';

/** An expected failure, sent to the client as `{ code, message }`. */
export class RequestError extends Error {
  readonly status: ContentfulStatusCode;
  readonly code: string;
  readonly accountId: string | undefined;

  constructor(status: ContentfulStatusCode, code: string, message: string, accountId?: string) {
    super(message);
    this.status = status;
    this.code = code;
    this.accountId = accountId;
  }
}

export function createUnauthorizedError(): RequestError {
  return new RequestError(401, 'unauthorized', 'Sign in again to continue.');
}

export function createInvalidCodeError(): RequestError {
  const message =
    'That code isn’t right, or has been used. Check the latest email, or ask for a new one.';
  return new RequestError(400, 'invalid_code', message);
}

export function createAccountDeletedError(accountId?: string): RequestError {
  return new RequestError(410, 'account_deleted', 'This account has been deleted.', accountId);
}

export function createErrorHandler(logger: Pick<Logger, 'error'>): ErrorHandler {
  return (error, context) => {
    if (error instanceof RequestError) {
      return context.json<ErrorResponse>(
        { code: error.code, message: error.message, accountId: error.accountId },
        error.status,
      );
    }
    if (error instanceof HTTPException && error.status < 500) {
      return context.json<ErrorResponse>(
        { code: 'invalid_request', message: error.message },
        error.status,
      );
    }
    logger.error({ error, method: context.req.method }, 'request failed');
    return context.json<ErrorResponse>(
      { code: 'internal_error', message: 'Something went wrong on our side. Try again.' },
      500,
    );
  };
}

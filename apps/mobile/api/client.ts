import type { ErrorResponse } from '@fettle/domain/auth';

const DEFAULT_TIMEOUT_MS = 15_000;

/** A failed request. `message` can be shown to the user. */
export class ApiError extends Error {
  /** The HTTP status, or `null` if the API did not respond. */
  readonly status: number | null;
  /** The API's error code, `timeout` or `unreachable`. */
  readonly code: string;
  /** The deleted account, if `code` is `account_deleted` and it has not been erased yet. */
  readonly accountId: string | undefined;

  constructor(status: number | null, { code, message, accountId }: ErrorResponse) {
    super(message);
    this.status = status;
    this.code = code;
    this.accountId = accountId;
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

interface ApiConnection {
  apiUrl: string;
  fetch: Fetch;
  token?: string;
  /** Receives every error response before it is thrown. */
  onErrorResponse?: (error: ApiError) => void;
}

interface RequestOptions {
  body?: unknown;
  timeoutMs?: number;
}

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

const TIMEOUT_RESPONSE = { code: 'timeout', message: 'That took too long. Try again.' };
const UNREACHABLE_RESPONSE = {
  code: 'unreachable',
  message: 'We can’t reach Fettle right now. Check your connection and try again.',
};

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

export class ApiClient {
  private readonly connection: ApiConnection;

  constructor(connection: ApiConnection) {
    this.connection = connection;
  }

  /** Sends a JSON request and returns the JSON response. Rejects with `ApiError`. */
  async sendRequest<Result>(
    method: HttpMethod,
    path: string,
    options: RequestOptions = {},
  ): Promise<Result> {
    const { response, body } = await this.fetchJson(method, path, options);
    if (response.ok) return body as Result;
    // Any other body comes from a proxy or a captive portal.
    if (!isErrorResponse(body)) throw new ApiError(null, UNREACHABLE_RESPONSE);

    const error = new ApiError(response.status, body);
    this.connection.onErrorResponse?.(error);
    throw error;
  }

  private async fetchJson(
    method: HttpMethod,
    path: string,
    { body, timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions,
  ): Promise<{ response: Response; body: unknown }> {
    const { apiUrl, fetch, token } = this.connection;
    const headers: Record<string, string> = {};
    if (token) headers.authorization = `Bearer ${token}`;
    if (body !== undefined) headers['content-type'] = 'application/json';

    const controller = new AbortController();
    const timeoutId = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const init = { method, headers, body: JSON.stringify(body), signal: controller.signal };
      const response = await fetch(apiUrl + path, init);
      return { response, body: await response.json() };
    } catch {
      throw new ApiError(null, controller.signal.aborted ? TIMEOUT_RESPONSE : UNREACHABLE_RESPONSE);
    } finally {
      clearTimeout(timeoutId);
    }
  }
}

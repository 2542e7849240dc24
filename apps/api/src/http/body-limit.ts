import { bodyLimit } from 'hono/body-limit';
import { RequestError } from './errors.ts';

export const MAX_BODY_BYTES = 4 * 1024 * 1024;

/** Throws 413 above `MAX_BODY_BYTES`. It reads a body of undeclared length into memory. */
export const limitBodySize = bodyLimit({
  maxSize: MAX_BODY_BYTES,
  onError: () => {
    throw new RequestError(413, 'body_too_large', `The body exceeds ${MAX_BODY_BYTES} bytes.`);
  },
});

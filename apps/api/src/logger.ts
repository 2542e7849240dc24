import { type DestinationStream, type Logger, pino } from 'pino';

interface SerializedError {
  type: string;
  code?: string;
  stackFrames?: string[];
  cause?: SerializedError;
}

/** Copies an allow-list of fields: a message can contain query parameters, addresses or prompts. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? String(error.code) : undefined,
    stackFrames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm) ?? undefined,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Creates a JSON logger. Log an error under the key `error`, which removes personal data. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino({ errorKey: 'error', serializers: { error: serializeError } }, destination);
}

import { RequestError } from '../http/errors.ts';

export function createHistoryDivergedError(): RequestError {
  const message = 'The server lacks changes that this phone has seen. Sync again from the start.';
  return new RequestError(409, 'history_diverged', message);
}

export function createStorageFullError(): RequestError {
  const message = 'Your account is full. Delete workouts or food entries that you no longer need.';
  return new RequestError(413, 'storage_full', message);
}

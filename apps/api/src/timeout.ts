/** Waits at most `timeoutMs` for `operation`, which is not cancelled. Rejects if it does so in time. */
export function waitWithTimeout(
  operation: Promise<void>,
  timeoutMs: number,
): Promise<'finished' | 'timedOut'> {
  return new Promise((resolve, reject) => {
    const timerId = setTimeout(() => resolve('timedOut'), timeoutMs);
    operation.finally(() => clearTimeout(timerId)).then(() => resolve('finished'), reject);
  });
}

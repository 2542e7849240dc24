/** Rejects if `promise` has not settled after `timeoutMs`. A native call can stay unanswered. */
export function applyTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timerId = setTimeout(
      () => reject(new Error(`No result after ${timeoutMs} ms`)),
      timeoutMs,
    );
    void promise.then(resolve, reject).finally(() => clearTimeout(timerId));
  });
}

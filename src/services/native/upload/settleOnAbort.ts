/**
 * Settles as `task` does, but calls `cancel` and rejects as soon as `signal` aborts. The caller
 * must not start `task` with a signal that has already aborted.
 */
export function settleOnAbort<Result>(
  task: Promise<Result>,
  signal: AbortSignal,
  cancel: () => void
): Promise<Result> {
  return new Promise((resolve, reject) => {
    function handleAbort(): void {
      cancel();
      reject(new Error('The native task was aborted'));
    }
    signal.addEventListener('abort', handleAbort);
    task.then(resolve, reject).finally(() => {
      signal.removeEventListener('abort', handleAbort);
    });
  });
}

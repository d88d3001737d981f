/** Settles as `task` does, but calls `cancel` and rejects as soon as `signal` aborts. */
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
    if (signal.aborted) {
      handleAbort();
    }
  });
}

// React Native's AbortSignal has neither `throwIfAborted` nor `reason`.

export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error('The operation was aborted');
  }
}

/** Runs `task` with a controller that also aborts when `parentSignal` does. */
export async function runAbortable<Result>(
  parentSignal: AbortSignal,
  task: (controller: AbortController) => Promise<Result>
): Promise<Result> {
  throwIfAborted(parentSignal);
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  parentSignal.addEventListener('abort', abort);
  try {
    return await task(controller);
  } finally {
    parentSignal.removeEventListener('abort', abort);
  }
}

/** Resolves after `durationMs`, or as soon as `signal` aborts. */
export function sleep(durationMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finish, signal.aborted ? 0 : durationMs);
    function finish(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', finish);
      resolve();
    }
    signal.addEventListener('abort', finish);
  });
}

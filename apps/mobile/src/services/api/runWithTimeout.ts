const REQUEST_TIMEOUT_MS = 10_000;

/**
 * Runs `request` with a signal that aborts after 10 s or when `callerSignal` aborts. The promise
 * rejects at that moment, even if `request` ignores the signal.
 */
export async function runWithTimeout<Result>(
  request: (signal: AbortSignal) => Promise<Result>,
  callerSignal?: AbortSignal,
): Promise<Result> {
  if (callerSignal?.aborted) {
    throw new Error('Request was aborted before it started');
  }

  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  callerSignal?.addEventListener('abort', abortRequest);

  const abortPromise = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', () => {
      const reason = callerSignal?.aborted
        ? 'was aborted'
        : `timed out after ${REQUEST_TIMEOUT_MS} ms`;
      reject(new Error(`Request ${reason}`));
    });
  });

  try {
    return await Promise.race([abortPromise, request(controller.signal)]);
  } finally {
    clearTimeout(timer);
    callerSignal?.removeEventListener('abort', abortRequest);
  }
}

import { DURATION_MS } from '@pipstep/ui';
import type { UseMutationResult } from '@tanstack/react-query';

import type { AppContext } from '@/application/appContext';
import { useAsyncOperation } from '@/hooks/useAsyncOperation';

/** For an operation that blocks the JS thread: it starts after the pending state has been drawn. */
export function useBlockingOperation<Argument = void>(
  operation: (context: AppContext, argument: Argument) => Promise<void>,
): UseMutationResult<void, Error, Argument> {
  return useAsyncOperation(async (context, argument: Argument) => {
    await new Promise<void>(resolve => setTimeout(resolve, DURATION_MS.medium));
    await operation(context, argument);
  });
}

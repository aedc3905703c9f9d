import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { AppContext } from '@/application/appContext';

import { useAppContext } from './useAppContext';

/** Tracks the pending, result and error states of an operation. An error is reported. */
export function useAsyncOperation<Result, Argument = void>(
  operation: (context: AppContext, argument: Argument) => Promise<Result>,
): UseMutationResult<Result, Error, Argument> {
  const context = useAppContext();
  return useMutation({
    mutationFn: (argument: Argument) => operation(context, argument),
    onError: error => context.services.crashReporter.recordError(error),
  });
}

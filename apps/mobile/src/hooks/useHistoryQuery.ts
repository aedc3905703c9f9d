import { useMemo } from 'react';

import type { AppContext } from '@/application/appContext';

import { useAppContext } from './useAppContext';
import { useAppStore } from './useAppStore';

/** Runs a synchronous history read, and again only when `argument` or the history changes. */
export function useHistoryQuery<Argument, Result>(
  readHistory: (context: AppContext, argument: Argument) => Result,
  argument: Argument,
): Result {
  // The React Compiler would drop `historyRevision`, which the callback does not read.
  'use no memo';
  const context = useAppContext();
  const historyRevision = useAppStore(state => state.historyRevision);
  return useMemo(
    () => readHistory(context, argument),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the revision stands for SQLite's content
    [readHistory, context, argument, historyRevision],
  );
}

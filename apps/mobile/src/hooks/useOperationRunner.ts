import { useToast } from '@pipstep/ui';
import { useTranslation } from 'react-i18next';

import type { Operation } from '@/application/appContext';

import { useAppContext } from './useAppContext';

/** Returns a function that runs an operation. A failure is reported and shown in a toast. */
export function useOperationRunner(): (operation: Operation) => void {
  const { t } = useTranslation();
  const context = useAppContext();
  const showToast = useToast();

  async function runOperation(operation: Operation): Promise<void> {
    try {
      await operation(context);
    } catch (error) {
      context.services.crashReporter.recordError(error);
      showToast({ message: t('common.saveFailed'), variant: 'error' });
    }
  }

  return operation => void runOperation(operation);
}

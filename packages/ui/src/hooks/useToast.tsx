import { useToast as useHeroToast } from 'heroui-native/toast';
import { useCallback } from 'react';

import { Toast, type ToastOptions } from '../components/Toast';

const TIMEOUT_MS = 4000;
const TIMEOUT_WITH_ACTION_MS = 7000;

type HideToast = () => void;

/** Returns `showToast`. A new toast replaces the visible one. */
export function useToast(): (options: ToastOptions) => HideToast {
  const { toast } = useHeroToast();

  return useCallback(
    (options: ToastOptions): HideToast => {
      toast.hide('all');
      const toastId = toast.show({
        duration: options.action ? TIMEOUT_WITH_ACTION_MS : TIMEOUT_MS,
        component: rootProps => <Toast {...options} rootProps={rootProps} />,
      });
      return () => toast.hide(toastId);
    },
    [toast],
  );
}

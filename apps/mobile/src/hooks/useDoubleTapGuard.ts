import { useAppContext } from './useAppContext';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/**
 * For a button that appears under the finger after a tap at `previousTapTime`. The returned function
 * runs its action unless this is the second tap of a double tap.
 */
export function useDoubleTapGuard(previousTapTime: number): (action: () => void) => void {
  const { clock } = useAppContext().services;
  return action => {
    if (Math.abs(clock.getTime() - previousTapTime) >= DOUBLE_TAP_TIMEOUT_MS) {
      action();
    }
  };
}

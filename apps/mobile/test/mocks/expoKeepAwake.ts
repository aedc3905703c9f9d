import { useEffect, useId } from 'react';

/** One id for each mounted component that keeps the screen awake. */
export const wakeLocks = new Set<string>();

export function useKeepAwake() {
  const id = useId();

  useEffect(() => {
    wakeLocks.add(id);
    return () => {
      wakeLocks.delete(id);
    };
  }, [id]);
}

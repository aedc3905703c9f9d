import { useCSSVariable } from 'uniwind';

import type { ColorToken } from './tokens';

/** Returns the value of `token` in the current theme, for props that take no class name. */
export function useColor(token: ColorToken): string {
  return String(useCSSVariable(`--color-${token}`));
}

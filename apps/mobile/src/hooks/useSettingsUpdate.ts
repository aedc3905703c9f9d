import { updateSettings } from '@/application/settings/updateSettings';
import type { Settings } from '@/domain/settings';

import { useOperationRunner } from './useOperationRunner';

export function useSettingsUpdate(): (changes: Partial<Settings>) => void {
  const runOperation = useOperationRunner();
  return changes => runOperation(context => updateSettings(context, changes));
}

import { Card, IconButton, IconTile, ListRow } from '@pipstep/ui';
import { useNavigation } from '@react-navigation/native';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetting } from '@/hooks/useAppStore';
import { useSettingsUpdate } from '@/hooks/useSettingsUpdate';

export function NewPacksCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateSettings = useSettingsUpdate();
  const packNames = useSetting('unseenPackNames');

  function dismissCard(): void {
    updateSettings({ unseenPackNames: [] });
  }

  function openLibrary(): void {
    dismissCard();
    navigation.navigate('ExerciseLibrary');
  }

  if (packNames.length === 0) {
    return null;
  }
  return (
    <Card padding="none" className="flex-row items-center">
      <ListRow
        title={t('home.newPacks', { count: packNames.length })}
        subtitle={packNames.join(', ')}
        leading={<IconTile icon={PackagePlus} tone="sage" />}
        onPress={openLibrary}
        className="flex-1 py-2.5 pr-0 pl-3"
      />
      <IconButton
        icon={X}
        variant="ghost"
        accessibilityLabel={t('home.dismiss')}
        onPress={dismissCard}
        className="mr-1"
      />
    </Card>
  );
}

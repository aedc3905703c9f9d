import { Card, IconTile, ListRow, Screen, SectionHeader, Text } from '@pipstep/ui';
import Archive from 'lucide-react-native/icons/archive';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackHeader } from '@/components/BackHeader';
import { useAppContext } from '@/hooks/useAppContext';
import type { RootScreenProps } from '@/navigation/routes';

import { DemoDownloadRow } from './components/DemoDownloadRow';
import { EraseCard } from './components/EraseCard';
import { PackCheckRow } from './components/PackCheckRow';
import { PremiumSettings } from './components/PremiumSettings';
import { ReminderSettings } from './components/ReminderSettings';
import { WorkoutSettings } from './components/WorkoutSettings';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { device } = useAppContext().services;

  return (
    <Screen header={<BackHeader title={t('settings.title')} />}>
      <SectionHeader title={t('settings.section.workout')} />
      <WorkoutSettings />

      <SectionHeader title={t('settings.section.reminder')} />
      <ReminderSettings />

      <SectionHeader title={t('settings.section.app')} />
      <Card padding="rows">
        <PackCheckRow />
        <DemoDownloadRow />
        <ListRow
          title={t('backup.title')}
          leading={<IconTile icon={Archive} tone="ochre" size="small" />}
          hasChevron
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          title={t('settings.feedback.title')}
          leading={<IconTile icon={MessageCircle} tone="terracotta" size="small" />}
          hasChevron
          onPress={() => navigation.navigate('Feedback')}
        />
      </Card>

      <SectionHeader title={t('settings.section.premium')} />
      <PremiumSettings />

      <EraseCard />
      <View className="gap-1 px-4 pt-2">
        <Text variant="captionStrong" color="muted" className="text-center">
          {t('settings.version', { version: device.appVersion })}
        </Text>
        <Text variant="caption" color="muted" className="text-center">
          {t('settings.safety')}
        </Text>
      </View>
    </Screen>
  );
}

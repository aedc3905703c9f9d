import { Button, EmptyState, Screen, Text, TextField, useAnnouncement } from '@pipstep/ui';
import Heart from 'lucide-react-native/icons/heart';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { sendFeedbackDraft } from '@/application/settings/sendFeedback';
import { BackHeader } from '@/components/BackHeader';
import { OfflineNotice } from '@/components/OfflineNotice';
import { isValidFeedback, MAX_FEEDBACK_LENGTH } from '@/domain/feedback';
import { countCharacters } from '@/domain/text';
import { useSetting } from '@/hooks/useAppStore';
import { useAsyncOperation } from '@/hooks/useAsyncOperation';
import { useSettingsUpdate } from '@/hooks/useSettingsUpdate';
import type { RootScreenProps } from '@/navigation/routes';

export function FeedbackScreen({ navigation }: RootScreenProps<'Feedback'>): ReactElement {
  const { t } = useTranslation();
  const draft = useSetting('feedbackDraft');
  const updateSettings = useSettingsUpdate();
  const submission = useAsyncOperation(sendFeedbackDraft);
  const isSent = submission.data === 'sent';
  useAnnouncement(isSent ? t('settings.feedback.sentMessage') : undefined);

  const header = <BackHeader title={t('settings.feedback.title')} />;
  const count = countCharacters(draft.trim());
  const limit = MAX_FEEDBACK_LENGTH;

  if (isSent) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={Heart}
          title={t('settings.feedback.sentTitle')}
          message={t('settings.feedback.sentMessage')}
          action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
          className="my-auto"
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <TextField
        multiline
        label={t('settings.feedback.label')}
        placeholder={t('settings.feedback.placeholder')}
        value={draft}
        onChangeText={feedbackDraft => updateSettings({ feedbackDraft })}
        readOnly={submission.isPending}
        counter={t('common.counter', { count, limit })}
        error={count > limit ? t('settings.feedback.tooLong', { limit }) : undefined}
      />
      {submission.data === 'offline' && <OfflineNotice />}
      <Button
        icon={Send}
        label={t('settings.feedback.send')}
        isDisabled={!isValidFeedback(draft)}
        isLoading={submission.isPending}
        onPress={submission.mutate}
      />
      <Text variant="caption" color="muted" className="px-4 text-center">
        {t('settings.feedback.privacy')}
      </Text>
    </Screen>
  );
}

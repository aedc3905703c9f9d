import { Dialog } from '@pipstep/ui';
import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

type DiscardGuardProps = {
  hasUnsavedChanges: boolean;
};

/** Asks before any navigation, Android's back button included, removes the screen. */
export function DiscardGuard({ hasUnsavedChanges }: DiscardGuardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) {
    return null;
  }
  return (
    <Dialog
      isOpen
      onClose={() => setBlockedAction(null)}
      title={t('sets.editor.discardTitle')}
      message={t('sets.editor.discardMessage')}
      actions={[
        {
          label: t('sets.editor.discard'),
          variant: 'danger',
          onPress: () => navigation.dispatch(blockedAction),
        },
        { label: t('sets.editor.keepEditing'), onPress: () => setBlockedAction(null) },
      ]}
    />
  );
}

import { Button, EmptyState, Notice, Text } from '@pipstep/ui';
import { useNavigation } from '@react-navigation/native';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_SET_EXERCISE_COUNT } from '@/domain/sets/workoutSet';

type DraftFooterProps = {
  exerciseCount: number;
};

export function DraftFooter({ exerciseCount }: DraftFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const maxSelectionCount = MAX_SET_EXERCISE_COUNT - exerciseCount;
  const addAction = {
    label: t('sets.editor.add'),
    onPress: () => navigation.navigate('ExercisePicker', { maxSelectionCount }),
  };

  if (exerciseCount === 0) {
    return (
      <EmptyState
        icon={ListPlus}
        title={t('sets.editor.emptyTitle')}
        message={t('sets.editor.emptyMessage')}
        action={addAction}
      />
    );
  }
  if (maxSelectionCount <= 0) {
    return <Notice message={t('sets.editor.full', { count: MAX_SET_EXERCISE_COUNT })} />;
  }
  return (
    <View className="gap-3">
      <Button {...addAction} variant="secondary" icon={Plus} />
      <Text variant="caption" color="muted" className="text-center">
        {t('sets.editor.gestureHint')}
      </Text>
    </View>
  );
}

import { Button, EmptyState, IconButton, Screen } from '@pipstep/ui';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { BackHeader } from '@/components/BackHeader';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useWorkoutSets } from '@/hooks/useWorkoutSets';
import type { SetTabRoutes } from '@/navigation/routes';

import { SetLimitDialog } from './components/SetLimitDialog';
import { SetPreviewCard } from './components/SetPreviewCard';
import { useIsAtSetLimit } from './useIsAtSetLimit';

const INITIAL_CARD_COUNT = 4;

export function SetListScreen({ route }: BottomTabScreenProps<SetTabRoutes>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useLayoutSize();
  const sets = useWorkoutSets().filter(set => set.origin === route.name);
  const isAtSetLimit = useIsAtSetLimit();
  const [isLimitDialogOpen, setIsLimitDialogOpen] = useState(false);

  function handleNewSet(): void {
    if (isAtSetLimit) {
      setIsLimitDialogOpen(true);
    } else {
      navigation.navigate('SetEditor', {});
    }
  }

  const headerButtons = (
    <>
      <IconButton
        icon={Search}
        accessibilityLabel={t('exercises.libraryTitle')}
        onPress={() => navigation.navigate('ExerciseLibrary')}
      />
      {isLargeText ? (
        <IconButton icon={Plus} accessibilityLabel={t('sets.newSet')} onPress={handleNewSet} />
      ) : (
        <Button
          variant="dark"
          size="small"
          icon={Plus}
          label={t('sets.newSet')}
          onPress={handleNewSet}
        />
      )}
    </>
  );

  return (
    <>
      <Screen
        mode="list"
        hasTabBar
        header={<BackHeader title={t('sets.title')} trailing={headerButtons} />}
      >
        {scrollProps => (
          <FlatList
            {...scrollProps}
            data={sets}
            initialNumToRender={INITIAL_CARD_COUNT}
            renderItem={({ item }) => <SetPreviewCard set={item} />}
            ListEmptyComponent={
              <EmptyState
                icon={Plus}
                title={t('sets.empty.title')}
                message={t('sets.empty.message')}
                action={{ label: t('sets.empty.action'), onPress: handleNewSet }}
                className="my-auto"
              />
            }
          />
        )}
      </Screen>
      <SetLimitDialog isOpen={isLimitDialogOpen} onClose={() => setIsLimitDialogOpen(false)} />
    </>
  );
}

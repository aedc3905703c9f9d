import { Button, Screen } from '@pipstep/ui';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { saveUserSet } from '@/application/sets/userSets';
import { BackHeader } from '@/components/BackHeader';
import { validateSetName } from '@/domain/sets/setName';
import { isValidExerciseCount } from '@/domain/sets/workoutSet';
import { useAppStore } from '@/hooks/useAppStore';
import { useOperationRunner } from '@/hooks/useOperationRunner';
import { openNewUserSet } from '@/navigation/openNewUserSet';
import type { RootScreenProps } from '@/navigation/routes';

import { DiscardGuard } from './components/DiscardGuard';
import { DraftList } from './components/DraftList';
import { SetNameField } from './components/SetNameField';
import { useDraftItems } from './useDraftItems';

const EMPTY_SET = { name: '', exerciseIds: [] };

export function SetEditorScreen({ navigation, route }: RootScreenProps<'SetEditor'>): ReactElement {
  const { t } = useTranslation();
  const runOperation = useOperationRunner();
  const { setId, pickedExerciseIds } = route.params;
  const userSets = useAppStore(state => state.userSets);
  const storedSet = userSets.find(set => set.id === setId) ?? EMPTY_SET;
  const [name, setName] = useState(storedSet.name);
  const draftItems = useDraftItems(storedSet.exerciseIds, pickedExerciseIds);
  const [savedSetId, setSavedSetId] = useState<string | null>(null);

  const exerciseIds = draftItems.items.map(item => item.exerciseId);
  const otherNames = userSets.filter(set => set.id !== (savedSetId ?? setId)).map(set => set.name);
  const nameError = validateSetName(name, otherNames);
  const hasChanges = name !== storedSet.name || exerciseIds.join() !== storedSet.exerciseIds.join();

  // Leaves in an effect, after the render that has switched the discard guard off.
  useEffect(() => {
    if (savedSetId === setId) {
      navigation.goBack();
    } else if (savedSetId) {
      openNewUserSet(navigation, savedSetId);
    }
  }, [navigation, savedSetId, setId]);

  function handleSave(): void {
    runOperation(context => setSavedSetId(saveUserSet(context, { id: setId, name, exerciseIds })));
  }

  const header = (
    <>
      <BackHeader
        variant="close"
        title={t(setId ? 'sets.editor.editTitle' : 'sets.newSet')}
        trailing={
          <Button
            size="small"
            label={t('sets.editor.save')}
            isDisabled={nameError !== null || !isValidExerciseCount(exerciseIds.length)}
            onPress={handleSave}
          />
        }
      />
      <SetNameField name={name} error={nameError} onChange={setName} />
    </>
  );

  return (
    <>
      <Screen mode="list" header={header}>
        {scrollProps => <DraftList {...draftItems} scrollProps={scrollProps} />}
      </Screen>
      <DiscardGuard hasUnsavedChanges={hasChanges && savedSetId === null} />
    </>
  );
}

import { CATEGORIES, DIFFICULTIES, EXERCISE_KINDS } from '@pipstep/catalog';
import { SearchField } from '@pipstep/ui';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ChipGroup } from '@/components/ChipGroup';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import type { ExerciseSearch } from '../useExerciseSearch';

type SearchControlsProps = {
  search: ExerciseSearch;
};

export function SearchControls({ search }: SearchControlsProps): ReactElement {
  const { t } = useTranslation();
  const { categories, kinds, difficulties } = search.query;
  const placeholder = t('exercises.searchPlaceholder', { count: search.exerciseCount });
  // On a short screen, two chip rows and the keyboard would leave no room for a result.
  const hasSingleChipRow = useLayoutSize().isShortScreen && search.inputText !== '';

  const categoryChips = (
    <ChipGroup
      values={CATEGORIES}
      selectedValues={categories}
      getLabel={category => t(`common.category.${category}`)}
      onChange={values => search.changeFilters({ categories: values })}
    />
  );
  const kindAndDifficultyChips = (
    <>
      <ChipGroup
        values={EXERCISE_KINDS}
        selectedValues={kinds}
        getLabel={kind => t(`common.kind.${kind}`)}
        onChange={values => search.changeFilters({ kinds: values })}
      />
      <ChipGroup
        values={DIFFICULTIES}
        selectedValues={difficulties}
        getLabel={difficulty => t(`common.difficulty.${difficulty}`)}
        onChange={values => search.changeFilters({ difficulties: values })}
      />
    </>
  );

  return (
    <View className="gap-2 py-1">
      <View className="px-5 pb-1">
        <SearchField
          value={search.inputText}
          onChangeText={search.changeText}
          placeholder={placeholder}
          accessibilityLabel={placeholder}
          clearLabel={t('exercises.clearSearch')}
        />
      </View>
      {hasSingleChipRow ? (
        <ChipRow>
          {categoryChips}
          {kindAndDifficultyChips}
        </ChipRow>
      ) : (
        <>
          <ChipRow>{categoryChips}</ChipRow>
          <ChipRow>{kindAndDifficultyChips}</ChipRow>
        </>
      )}
    </View>
  );
}

type ChipRowProps = {
  children: ReactNode;
};

function ChipRow({ children }: ChipRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-2 px-5"
    >
      {children}
    </ScrollView>
  );
}

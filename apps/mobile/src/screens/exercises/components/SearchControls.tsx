import { CATEGORIES, DIFFICULTIES, EXERCISE_KINDS } from '@pipstep/catalog';
import { Chip, SearchField } from '@pipstep/ui';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { toggleItem } from '@/domain/toggleItem';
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

  const categoryChips = CATEGORIES.map(category => (
    <Chip
      key={category}
      label={t(`common.category.${category}`)}
      isSelected={categories.includes(category)}
      onSelectedChange={() =>
        search.changeFilters({ categories: toggleItem(categories, category) })
      }
    />
  ));
  const kindAndDifficultyChips = (
    <>
      {EXERCISE_KINDS.map(kind => (
        <Chip
          key={kind}
          label={t(`common.kind.${kind}`)}
          isSelected={kinds.includes(kind)}
          onSelectedChange={() => search.changeFilters({ kinds: toggleItem(kinds, kind) })}
        />
      ))}
      {DIFFICULTIES.map(difficulty => (
        <Chip
          key={difficulty}
          label={t(`common.difficulty.${difficulty}`)}
          isSelected={difficulties.includes(difficulty)}
          onSelectedChange={() =>
            search.changeFilters({ difficulties: toggleItem(difficulties, difficulty) })
          }
        />
      ))}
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

import { EmptyState, Screen } from '@pipstep/ui';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import type { CatalogExercise } from '@/domain/exercises/catalog';

import { useExerciseSearch } from '../useExerciseSearch';
import { SearchControls } from './SearchControls';

/** In screen heights. It also limits how many thumbnails download ahead of the scroll position. */
const RENDER_WINDOW_SIZE = 3;
const INITIAL_RESULT_COUNT = 7;

type SearchLayoutProps = {
  header: ReactNode;
  footer?: ReactNode;
  renderResult: (exercise: CatalogExercise) => ReactElement;
};

/** The search field, filter chips and results that the picker and the library share. */
export function SearchLayout({ header, footer, renderResult }: SearchLayoutProps): ReactElement {
  const { t } = useTranslation();
  const search = useExerciseSearch();

  return (
    <Screen
      mode="list"
      header={
        <>
          {header}
          <SearchControls search={search} />
        </>
      }
      footer={footer}
    >
      {scrollProps => (
        <FlatList
          {...scrollProps}
          data={search.results}
          initialNumToRender={INITIAL_RESULT_COUNT}
          windowSize={RENDER_WINDOW_SIZE}
          keyboardDismissMode="on-drag"
          renderItem={({ item }) => renderResult(item)}
          ListEmptyComponent={
            <EmptyState
              icon={SearchX}
              title={t('exercises.noMatch.title')}
              message={t('exercises.noMatch.message')}
              action={{ label: t('exercises.noMatch.action'), onPress: search.clearSearch }}
            />
          }
        />
      )}
    </Screen>
  );
}

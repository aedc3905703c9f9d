import type { Category } from '@pipstep/catalog';
import { Tag } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_APPEARANCE } from './appearance';

type CategoryTagProps = {
  category: Category;
};

export function CategoryTag({ category }: CategoryTagProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Tag
      {...CATEGORY_APPEARANCE[category]}
      label={t(`common.category.${category}`)}
      className="self-start"
    />
  );
}

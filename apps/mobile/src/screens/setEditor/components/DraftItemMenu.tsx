import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type MenuItem, MenuSheet } from '@/components/MenuSheet';

import type { DraftItem } from '../useDraftItems';

type DraftItemMenuProps = {
  /** Null closes the menu. */
  item: DraftItem | null;
  items: DraftItem[];
  title: string;
  onMove: (fromIndex: number, toIndex: number) => void;
  onRemove: (item: DraftItem) => void;
  onClose: () => void;
};

/** The alternative to dragging and swiping. */
export function DraftItemMenu({
  item,
  items,
  title,
  onMove,
  onRemove,
  onClose,
}: DraftItemMenuProps): ReactElement {
  const { t } = useTranslation();

  function buildMenuItems(draftItem: DraftItem): MenuItem[] {
    const index = items.indexOf(draftItem);
    return [
      {
        icon: ArrowUp,
        tone: 'neutral',
        title: t('sets.editor.moveUp'),
        isDisabled: index === 0,
        onPress: () => onMove(index, index - 1),
      },
      {
        icon: ArrowDown,
        tone: 'neutral',
        title: t('sets.editor.moveDown'),
        isDisabled: index === items.length - 1,
        onPress: () => onMove(index, index + 1),
      },
      {
        icon: Trash,
        tone: 'terracotta',
        title: t('sets.editor.remove'),
        titleColor: 'danger-text',
        onPress: () => onRemove(draftItem),
      },
    ];
  }

  return (
    <MenuSheet
      isOpen={item !== null}
      onClose={onClose}
      title={title}
      items={item ? buildMenuItems(item) : []}
    />
  );
}

import { Card, IconTile, ListRow, Sheet, type TextColorToken } from '@pipstep/ui';
import type { ReactElement } from 'react';

import type { Appearance } from './appearance';

export type MenuItem = Appearance & {
  title: string;
  subtitle?: string;
  titleColor?: TextColorToken;
  isDisabled?: boolean;
  onPress: () => void;
};

type MenuSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  items: MenuItem[];
};

/** A list of actions. It closes when one is chosen. */
export function MenuSheet({ isOpen, onClose, title, items }: MenuSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <Card padding="rows">
        {items.map(({ icon, tone, onPress, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            {...rowProps}
            leading={<IconTile icon={icon} tone={tone} size="small" />}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}

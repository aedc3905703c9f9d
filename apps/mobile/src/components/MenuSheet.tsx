import { Card, IconTile, ListRow, Sheet, type TextColorToken } from '@pipstep/ui';
import { type ReactElement, useRef } from 'react';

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

/** A list of actions. The chosen one runs after the sheet has closed, because it may unmount it. */
export function MenuSheet({ isOpen, onClose, title, items }: MenuSheetProps): ReactElement {
  const chosenActionRef = useRef<() => void>(null);

  function handleDismissed(): void {
    const chosenAction = chosenActionRef.current;
    chosenActionRef.current = null;
    chosenAction?.();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} onDismissed={handleDismissed} title={title}>
      <Card padding="rows">
        {items.map(({ icon, tone, onPress, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            {...rowProps}
            leading={<IconTile icon={icon} tone={tone} size="small" />}
            onPress={() => {
              chosenActionRef.current = onPress;
              onClose();
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}

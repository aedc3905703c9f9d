import { IconButton } from '@pipstep/ui';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type MenuItem, MenuSheet } from '@/components/MenuSheet';

type OptionsMenuProps = {
  title: string;
  items: MenuItem[];
};

export function OptionsMenu({ title, items }: OptionsMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View>
      <IconButton
        icon={Ellipsis}
        accessibilityLabel={t('common.moreOptions')}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title} items={items} />
    </View>
  );
}

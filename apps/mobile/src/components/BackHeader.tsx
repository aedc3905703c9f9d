import { ScreenHeader } from '@pipstep/ui';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const ICONS = { back: ChevronLeft, close: X };

type BackHeaderProps = {
  title?: string;
  /** Use `close` on a screen that enters from the bottom. */
  variant?: keyof typeof ICONS;
  trailing?: ReactNode;
};

export function BackHeader({ title, variant = 'back', trailing }: BackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ScreenHeader
      leadingButton={{
        icon: ICONS[variant],
        accessibilityLabel: t(`common.${variant}`),
        onPress: () => navigation.goBack(),
      }}
      title={title}
      trailing={trailing}
    />
  );
}

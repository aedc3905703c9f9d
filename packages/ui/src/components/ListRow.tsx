import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '../theme/mergeClasses';
import type { TextColorToken } from '../theme/tokens';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { RowText } from './RowText';
import { Spinner } from './Spinner';
import { Text } from './Text';

const SIZES = {
  medium: {
    className: 'min-h-12.5 px-4 py-2',
    titleVariant: 'label',
    valueVariant: 'caption',
    valueColor: 'muted',
  },
  large: {
    className: 'min-h-17 py-2.5 pr-4 pl-3',
    titleVariant: 'heading',
    valueVariant: 'label',
    valueColor: 'foreground',
  },
} as const;

type ListRowProps = {
  title: string;
  overline?: string;
  subtitle?: string;
  value?: string;
  /** Moves `value` below the subtitle, which leaves the title the full width. */
  isValueStacked?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Use `medium` for one of several rows in a Card, and `large` for its only content. */
  size?: keyof typeof SIZES;
  hasChevron?: boolean;
  titleColor?: TextColorToken;
  /** Shows a spinner instead of the chevron and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** When the row is the only content of a Card, pass `onPress` to the Card instead. */
  onPress?: () => void;
  className?: string;
};

export function ListRow({
  title,
  overline,
  subtitle,
  value,
  isValueStacked = false,
  leading,
  trailing,
  size = 'medium',
  hasChevron = false,
  titleColor,
  isLoading = false,
  isDisabled = false,
  onPress,
  className,
}: ListRowProps): ReactElement {
  const { className: sizeClassName, titleVariant, valueVariant, valueColor } = SIZES[size];
  const rowClassName = mergeClasses(
    'flex-row items-center gap-3',
    sizeClassName,
    isDisabled && 'opacity-45',
    className,
  );
  const valueText = value ? (
    <Text
      variant={valueVariant}
      color={titleColor === 'muted' ? 'muted' : valueColor}
      className={isValueStacked ? undefined : 'max-w-1/3 text-right'}
    >
      {value}
    </Text>
  ) : null;
  const content = (
    <>
      {leading}
      <RowText
        title={title}
        overline={overline}
        subtitle={subtitle}
        titleVariant={titleVariant}
        titleColor={titleColor}
      >
        {isValueStacked && valueText}
      </RowText>
      {!isValueStacked && valueText}
      {trailing}
      {isLoading && <Spinner />}
      {hasChevron && !isLoading && <Icon icon={ChevronRight} color="muted" />}
    </>
  );

  if (!onPress) {
    return <View className={rowClassName}>{content}</View>;
  }
  return (
    <PressableScale
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={rowClassName}
    >
      {content}
    </PressableScale>
  );
}

import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 760;
const MAX_REGULAR_FONT_SCALE = 1.3;

type LayoutSize = {
  isShortScreen: boolean;
  /** True when text is so large that side-by-side content must stack. */
  isLargeText: boolean;
};

export function useLayoutSize(): LayoutSize {
  const { height, fontScale } = useWindowDimensions();
  return {
    isShortScreen: height < MIN_REGULAR_HEIGHT,
    isLargeText: fontScale > MAX_REGULAR_FONT_SCALE,
  };
}

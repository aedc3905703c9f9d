import { BottomSheet, type BottomSheetRef } from 'heroui-native/bottom-sheet';
import {
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useColor } from '../theme/useColor';
import { Text } from './Text';

// The sheet is a native view, which takes its appearance as props rather than class names.
const CORNER_RADIUS = 32;
const DIM_OPACITY = 0.4;
const MAX_HEIGHT_FRACTION = 0.9;
const GRABBER_OPTIONS = { width: 40, height: 5, topMargin: 10, adaptive: false };

type SheetProps = {
  isOpen: boolean;
  /** Called after the user dismisses the sheet by a swipe, the backdrop or Android's back button. */
  onClose: () => void;
  /** Called when the closing animation has ended. On iOS, unmounting earlier freezes the sheet. */
  onDismissed?: () => void;
  title: string;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
};

export function Sheet(props: SheetProps): ReactElement {
  const { isOpen, onClose, onDismissed } = props;
  const sheetRef = useRef<BottomSheetRef>(null);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isPresentedRef = useRef(false);
  const backgroundColor = useColor('sheet');
  const grabberColor = useColor('outline');
  const windowHeight = useWindowDimensions().height;

  // The last open content stays during the closing animation, so the caller can clear it at once.
  const [lastOpenProps, setLastOpenProps] = useState(props);
  if (isOpen && props !== lastOpenProps) {
    setLastOpenProps(props);
  }
  const { title, footer, children } = lastOpenProps;

  useEffect(() => {
    if (isOpen !== isPresentedRef.current) {
      isPresentedRef.current = isOpen;
      void (isOpen ? sheetRef.current?.present() : sheetRef.current?.dismiss());
    }
  }, [isOpen]);

  function handleDidDismiss(): void {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
    onDismissed?.();
  }

  return (
    <BottomSheet
      ref={sheetRef}
      scrollableRef={scrollRef}
      backgroundColor={backgroundColor}
      cornerRadius={CORNER_RADIUS}
      dimOpacity={DIM_OPACITY}
      maxContentHeight={windowHeight * MAX_HEIGHT_FRACTION}
      grabberOptions={{ ...GRABBER_OPTIONS, color: grabberColor }}
      onDidDismiss={handleDidDismiss}
      style={{ flexShrink: 1 }}
      header={
        <Text role="heading" variant="title" className="px-5 pt-7 pb-3.5">
          {title}
        </Text>
      }
      footer={footer ? <View className="gap-3 px-5 pt-2 pb-4">{footer}</View> : undefined}
    >
      <ScrollView
        ref={scrollRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={footer ? 'gap-3 px-5 pb-1' : 'gap-3 px-5 pb-5'}
      >
        {children}
      </ScrollView>
    </BottomSheet>
  );
}

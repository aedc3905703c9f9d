import { Dialog as HeroDialog } from 'heroui-native/dialog';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATION_MS } from '../theme/motion';
import { Button, type ButtonProps } from './Button';
import { useHiddenBackground } from './DialogBackground';

const MARGIN = 12;
const CONTENT_ANIMATION = {
  entering: FadeIn.duration(DURATION_MS.medium),
  exiting: FadeOut.duration(DURATION_MS.fast),
};

type DialogProps = {
  isOpen: boolean;
  /** Called for a press on the backdrop, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  title: string;
  message?: string;
  /** Stacked in order. `variant` defaults to `primary` for the first and `inset` for the rest. */
  actions: ButtonProps[];
  children?: ReactNode;
};

export function Dialog({
  isOpen,
  onClose,
  title,
  message,
  actions,
  children,
}: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  useHiddenBackground(isOpen);

  return (
    // The root is an empty view; `absolute` keeps it from adding a gap to its parent.
    <HeroDialog isOpen={isOpen} onOpenChange={() => onClose()} className="absolute">
      <HeroDialog.Portal className="p-0">
        <HeroDialog.Overlay aria-hidden tabIndex={-1} />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          className="flex-1 items-center justify-center px-5"
          style={{ paddingTop: insets.top }}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            className="w-full max-w-100"
            contentContainerStyle={{ paddingTop: MARGIN, paddingBottom: insets.bottom + MARGIN }}
            style={{ flexGrow: 0 }}
          >
            <HeroDialog.Content
              isSwipeable={false}
              animation={CONTENT_ANIMATION}
              onAccessibilityEscape={onClose}
              className="gap-5 rounded-main border border-border p-6 shadow-none"
            >
              <View className="gap-2">
                <HeroDialog.Title maxFontSizeMultiplier={1.75} className="type-title">
                  {title}
                </HeroDialog.Title>
                {message ? (
                  <HeroDialog.Description maxFontSizeMultiplier={2} className="type-body">
                    {message}
                  </HeroDialog.Description>
                ) : null}
              </View>
              {children}
              <View className="gap-2">
                {actions.map((action, index) => (
                  <Button key={index} variant={index === 0 ? 'primary' : 'inset'} {...action} />
                ))}
              </View>
            </HeroDialog.Content>
          </ScrollView>
        </KeyboardAvoidingView>
      </HeroDialog.Portal>
    </HeroDialog>
  );
}

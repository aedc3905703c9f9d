import { Toast as HeroToast, type ToastComponentProps } from 'heroui-native/toast';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { mergeClasses } from '../theme/mergeClasses';
import { type Action, Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  default: { className: 'bg-main-control', color: 'main-foreground' },
  error: { className: 'bg-danger', color: 'danger-foreground' },
} as const;

export type ToastOptions = {
  message: string;
  variant?: keyof typeof VARIANTS;
  /** `top` is below the screen header, and `bottom` clears a footer with one row of buttons. */
  placement?: 'top' | 'bottom';
  /** Pressing it also hides the toast. */
  action?: Action;
};

type ToastProps = ToastOptions & {
  rootProps: ToastComponentProps;
};

export function Toast({
  message,
  variant = 'default',
  placement = 'top',
  action,
  rootProps,
}: ToastProps): ReactElement {
  const { className, color } = VARIANTS[variant];
  useAnnouncement(message);

  function handleActionPress(): void {
    rootProps.hide(rootProps.id);
    action?.onPress();
  }

  return (
    <HeroToast
      {...rootProps}
      placement={placement}
      className={mergeClasses(
        'min-h-14 flex-row items-center gap-3 rounded-main py-1.5 pr-1.5 pl-5 shadow-raised',
        className,
      )}
    >
      {variant === 'error' && <Icon icon={CircleAlert} color={color} />}
      <Text variant="label" color={color} className="flex-1 py-2 pr-2">
        {message}
      </Text>
      {action && (
        <Button label={action.label} variant="secondary" size="small" onPress={handleActionPress} />
      )}
    </HeroToast>
  );
}

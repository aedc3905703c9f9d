import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { mergeClasses } from '../theme/mergeClasses';
import { type Action, Button } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  error: { className: 'bg-danger-tint', color: 'danger-text', icon: CircleAlert, role: 'alert' },
  info: { className: 'bg-neutral-tint', color: 'neutral-text', icon: Info, role: 'status' },
  success: { className: 'bg-sage-tint', color: 'sage-text', icon: CircleCheck, role: 'status' },
} as const;

// At a font scale of 1. With less room than this, `action` wraps onto its own line.
const MIN_MESSAGE_WIDTH = 110;

type NoticeProps = {
  message: string;
  variant?: keyof typeof VARIANTS;
  /** Replaces the icon of `variant`. */
  icon?: IconComponent;
  action?: Action;
  className?: string;
};

export function Notice({
  message,
  variant = 'info',
  icon = VARIANTS[variant].icon,
  action,
  className,
}: NoticeProps): ReactElement {
  const { color, role } = VARIANTS[variant];
  const minWidth = MIN_MESSAGE_WIDTH * Math.min(useWindowDimensions().fontScale, 2);
  useAnnouncement(message);

  return (
    <View
      className={mergeClasses(
        'flex-row flex-wrap items-center justify-end gap-x-3 rounded-notice py-2 pl-4',
        action ? 'pr-2' : 'pr-4',
        VARIANTS[variant].className,
        className,
      )}
    >
      <Icon icon={icon} color={color} />
      <Text
        role={role}
        variant="control"
        color={color}
        className="flex-1 py-1.5"
        style={action && { minWidth }}
      >
        {message}
      </Text>
      {action && <Button {...action} variant="secondary" size="small" className="max-w-full" />}
    </View>
  );
}

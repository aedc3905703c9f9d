import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '../theme/mergeClasses';
import { Button, type ButtonProps } from './Button';
import { Die } from './Die';
import type { IconComponent } from './Icon';
import { Text } from './Text';

type EmptyStateProps = {
  icon: IconComponent;
  title: string;
  message: string;
  action?: ButtonProps;
  className?: string;
};

export function EmptyState({
  icon,
  title,
  message,
  action,
  className,
}: EmptyStateProps): ReactElement {
  return (
    <View
      className={mergeClasses(
        'items-center gap-5 rounded-main border border-dashed border-outline px-6 py-10',
        className,
      )}
    >
      <Die color="white" icon={icon} size={92} rotation={-8} />
      <View className="gap-2 self-stretch">
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text color="muted" className="text-center">
          {message}
        </Text>
      </View>
      {action && <Button className="min-w-48 px-6" {...action} />}
    </View>
  );
}

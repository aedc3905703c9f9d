import { Icon } from '@pipstep/ui';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

type CheckCircleProps = {
  isChecked: boolean;
};

export function CheckCircle({ isChecked }: CheckCircleProps): ReactElement {
  if (!isChecked) {
    return <View className="size-7 rounded-full border-2 border-neutral bg-surface" />;
  }
  return (
    <View className="size-7 items-center justify-center rounded-full bg-accent">
      <Icon icon={Check} size={16} color="accent-foreground" strokeWidth={2.5} />
    </View>
  );
}

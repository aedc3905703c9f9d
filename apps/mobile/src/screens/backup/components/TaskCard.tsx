import { Card, IconTile, Text } from '@pipstep/ui';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Appearance } from '@/components/appearance';

type TaskCardProps = Appearance & {
  title: string;
  message: string;
  children: ReactNode;
};

export function TaskCard({ icon, tone, title, message, children }: TaskCardProps): ReactElement {
  return (
    <Card className="gap-3 p-4.5">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} />
        <Text role="heading" variant="title" className="flex-1">
          {title}
        </Text>
      </View>
      <Text color="muted">{message}</Text>
      {children}
    </Card>
  );
}

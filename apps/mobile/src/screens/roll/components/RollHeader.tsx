import { Button, ScreenHeader, SegmentedProgressBar, Text } from '@pipstep/ui';
import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { finishActiveWorkout } from '@/application/workout/endWorkout';
import type { ActiveWorkout } from '@/domain/workout/types';
import { useOperationRunner } from '@/hooks/useOperationRunner';

import { EndlessTitle } from './EndlessTitle';

type RollHeaderProps = {
  workout: ActiveWorkout;
};

export function RollHeader({ workout }: RollHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runOperation = useOperationRunner();
  const { set, cursor } = workout;

  return (
    <>
      <ScreenHeader
        leadingButton={{
          icon: ChevronDown,
          accessibilityLabel: t('common.back'),
          onPress: () => navigation.goBack(),
        }}
        title={<RollTitle workout={workout} />}
        trailing={
          // A prompt has its own Finish button.
          cursor.stage.type === 'turn' && (
            <Button
              variant="secondary"
              size="small"
              label={t('roll.finish')}
              onPress={() => runOperation(finishActiveWorkout)}
            />
          )
        }
      />
      {set && (
        <View className="px-5 py-1">
          <SegmentedProgressBar
            segmentCount={set.exerciseIds.length}
            value={cursor.setIndex}
            accessibilityLabel={t('roll.setProgress')}
          />
        </View>
      )}
    </>
  );
}

function RollTitle({ workout }: RollHeaderProps): ReactElement | null {
  const { t } = useTranslation();
  const { mode, set, cursor } = workout;

  if (!set) {
    return mode === 'endless' ? <EndlessTitle workout={workout} /> : null;
  }
  const count = set.exerciseIds.length;
  return (
    <View accessible role="heading" className="flex-row items-center gap-1.5">
      <Text variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.2} className="shrink">
        {set.name}
      </Text>
      <Text variant="heading" color="muted" maxFontSizeMultiplier={1.2}>
        {t('roll.setPosition', { position: Math.min(cursor.setIndex + 1, count), count })}
      </Text>
    </View>
  );
}

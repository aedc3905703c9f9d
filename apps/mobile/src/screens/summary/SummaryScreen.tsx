import { Button, EmptyState, Screen, Text } from '@pipstep/ui';
import Dices from 'lucide-react-native/icons/dices';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { playCue } from '@/application/workout/cues';
import { WorkoutFigures } from '@/components/WorkoutFigures';
import { useAppContext } from '@/hooks/useAppContext';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import type { RootScreenProps } from '@/navigation/routes';

import { Celebration } from './components/Celebration';
import { UnlockList } from './components/UnlockList';
import { XpCard } from './components/XpCard';

export function SummaryScreen({ navigation, route }: RootScreenProps<'Summary'>): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const { workout, rewards } = route.params;
  const { status } = workout;
  const runUnlessDoubleTap = useDoubleTapGuard(workout.endedAt);
  const hasFinishBonus = status === 'finished' && rewards !== null;

  useEffect(() => {
    context.services.speech.stopSpeaking();
    if (hasFinishBonus) {
      playCue(context, 'finish');
    }
  }, [context, hasFinishBonus]);

  const footer = (
    <Button
      label={t('summary.home')}
      onPress={() => runUnlessDoubleTap(() => navigation.popToTop())}
    />
  );

  if (!rewards) {
    return (
      <Screen footer={footer}>
        <EmptyState
          icon={Dices}
          title={t('summary.empty.title')}
          message={t('summary.empty.message')}
          className="my-auto"
        />
      </Screen>
    );
  }
  const activeDayKey = rewards.isNewActiveDay ? 'newActiveDay' : 'existingActiveDay';
  return (
    <Screen footer={footer}>
      <View>
        <Celebration />
        <Text role="heading" variant="display" className="text-center">
          {t(`summary.title.${status}`)}
        </Text>
        <Text color="muted" className="text-center">
          {t(`summary.${activeDayKey}.${status}`, { count: rewards.activeDayCount })}
        </Text>
      </View>
      <WorkoutFigures workout={workout} />
      <XpCard rewards={rewards} hasFinishBonus={hasFinishBonus} />
      <UnlockList rewards={rewards} />
    </Screen>
  );
}

import { CATEGORIES } from '@pipstep/catalog';
import { Die, Text } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CATEGORY_APPEARANCE } from '@/components/appearance';
import { FadeInView } from '@/components/FadeInView';
import { ROLLS } from '@/domain/dice/roll';
import type { Turn } from '@/domain/workout/types';

import { TumblingDie } from './TumblingDie';

const CATEGORY_DIE_SIZE = 116;
const AMOUNT_DIE_SIZE = 142;
const FACE_COUNT = 3;

/** Selects the faces that a die shows in turn, ending with `result`. */
function selectFaces<Face>(faces: readonly Face[], result: Face): Face[] {
  return [...faces.filter(face => face !== result), result].slice(-FACE_COUNT);
}

type RollingDiceProps = {
  turn: Turn;
};

export function RollingDice({ turn }: RollingDiceProps): ReactElement {
  const { t } = useTranslation();
  const categoryFaces = selectFaces(CATEGORIES, turn.exercise.category).map(category => (
    <Die
      key={category}
      color="white"
      icon={CATEGORY_APPEARANCE[category].icon}
      size={CATEGORY_DIE_SIZE}
      rotation={-12}
    />
  ));
  const amountFaces = selectFaces(ROLLS, turn.roll).map(roll => (
    <Die key={roll} pipCount={roll} size={AMOUNT_DIE_SIZE} rotation={10} />
  ));

  return (
    <FadeInView className="grow items-center justify-center gap-8">
      <View className="flex-row items-center gap-4">
        <TumblingDie faces={categoryFaces} size={CATEGORY_DIE_SIZE} side={-1} />
        <TumblingDie faces={amountFaces} size={AMOUNT_DIE_SIZE} side={1} />
      </View>
      <Text variant="title" color="muted">
        {t('roll.rolling')}
      </Text>
    </FadeInView>
  );
}

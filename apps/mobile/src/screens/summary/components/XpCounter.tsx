import { Text } from '@pipstep/ui';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

const STEP_COUNT = 20;
const STEP_INTERVAL_MS = 35;

type XpCounterProps = {
  xp: number;
};

/** Counts up from 0 to `xp`. Screen readers get the final value at once. */
export function XpCounter({ xp }: XpCounterProps): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState(useReducedMotion() ? STEP_COUNT : 0);
  const isCounting = step < STEP_COUNT;

  useEffect(() => {
    if (!isCounting) {
      return;
    }
    const intervalId = setInterval(() => setStep(current => current + 1), STEP_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isCounting]);

  return (
    <Text
      aria-label={t('summary.gainedXp', { count: xp })}
      variant="title"
      color="main-foreground"
      isTabular
    >
      {t('summary.gainedXp', { count: isCounting ? Math.round((xp * step) / STEP_COUNT) : xp })}
    </Text>
  );
}

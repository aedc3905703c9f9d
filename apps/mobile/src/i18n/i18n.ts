import { createInstance } from 'i18next';

import { backup } from './en/backup';
import { common } from './en/common';
import { diceFilter } from './en/diceFilter';
import { exercises } from './en/exercises';
import { home } from './en/home';
import { launch } from './en/launch';
import { paywall } from './en/paywall';
import { progress } from './en/progress';
import { roll } from './en/roll';
import { sets } from './en/sets';
import { settings } from './en/settings';
import { stats } from './en/stats';
import { summary } from './en/summary';
import { trophies } from './en/trophies';

const translation = {
  backup,
  common,
  diceFilter,
  exercises,
  home,
  launch,
  paywall,
  progress,
  roll,
  sets,
  settings,
  stats,
  summary,
  trophies,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false },
});

import { readFileSync } from 'node:fs';
import path from 'node:path';

import { NATIVE_COLORS } from './baseConfig';

const THEME_PATH = path.join(__dirname, '../../../packages/ui/src/theme/colors.css');

it.each(Object.entries(NATIVE_COLORS))('takes %s from the theme', (_name, color) => {
  expect(readFileSync(THEME_PATH, 'utf8')).toContain(color);
});

import { readFileSync } from 'node:fs';
import path from 'node:path';

const stylesheet = readFileSync(path.join(__dirname, '../src/theme/colors.css'), 'utf8');

/** Returns the opaque `#rrggbb` value that `colors.css` gives `token` in `theme`. */
export function readColor(theme: string, token: string) {
  const declarations = readBlock(`@variant ${theme}`) + readBlock('@theme static');
  const color = new RegExp(`--(?:color-)?${token}: (#[0-9a-f]{6});`).exec(declarations)?.[1];
  if (!color) {
    throw new Error(`colors.css has no opaque value for token "${token}" in theme "${theme}"`);
  }
  return color;
}

/** Returns the WCAG 2 contrast ratio of two `#rrggbb` colours. */
export function calculateContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function readBlock(atRule: string) {
  return new RegExp(`${atRule} {([^}]*)}`).exec(stylesheet)?.[1] ?? '';
}

function calculateLuminance(color: string) {
  const red = linearizeChannel(color.slice(1, 3));
  const green = linearizeChannel(color.slice(3, 5));
  const blue = linearizeChannel(color.slice(5, 7));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function linearizeChannel(hexByte: string) {
  const value = parseInt(hexByte, 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

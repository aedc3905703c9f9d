import { Dimensions } from 'react-native';

/** The elements that react-native-web renders for Text, nested Text and TextInput. */
const TEXT_SELECTOR = "[dir='auto'], [dir='auto'] span";

type Fiber = { memoizedProps: { maxFontSizeMultiplier?: number } | null; return: Fiber | null };

/** react-native-web drops `maxFontSizeMultiplier`, so it is read from the element's React fiber. */
function getMaxFontScale(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber = fiberEntry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
    const maxFontScale = fiber.memoizedProps?.maxFontSizeMultiplier;
    if (maxFontScale) {
      return maxFontScale;
    }
  }
  return Infinity;
}

function scaleText(element: HTMLElement, fontScale: number): void {
  const scale = Math.min(fontScale, getMaxFontScale(element));
  element.style.removeProperty('font-size');
  element.style.removeProperty('line-height');
  const { fontSize, lineHeight } = getComputedStyle(element);
  element.style.fontSize = `calc(${fontSize} * ${scale})`;
  if (lineHeight !== 'normal') {
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
}

/** Simulates a phone's font size setting, which react-native-web fixes at 1. */
export function applyFontScale(fontScale: number): void {
  Object.assign(Dimensions.get('window'), { fontScale });
  Dimensions.addEventListener('change', () =>
    Object.assign(Dimensions.get('window'), { fontScale }),
  );

  const scaledClassNames = new WeakMap<HTMLElement, string>();
  const observer = new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      // A sheet measures an inert clone of its content, whose text is already scaled.
      if (
        scaledClassNames.get(element) !== element.className &&
        !element.closest('[data-truesheet-measure]')
      ) {
        scaledClassNames.set(element, element.className);
        scaleText(element, fontScale);
      }
    }
  });
  observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['class'] });
}

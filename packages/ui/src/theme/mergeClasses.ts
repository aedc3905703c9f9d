import { extendTailwindMerge, validators } from 'tailwind-merge';

/** Joins class names and skips falsy ones. Of two classes that set one property, the later wins. */
export const mergeClasses = extendTailwindMerge({
  extend: { theme: { radius: [validators.isAny], shadow: [validators.isAny] } },
});

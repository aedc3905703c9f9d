/** Counts Unicode code points, so an emoji outside the BMP counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

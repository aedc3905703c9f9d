/** A 3×5 bitmap font; each glyph is five rows of three bits. */
const GLYPHS: Record<string, string> = {
  '0': '111 101 101 101 111',
  '1': '010 110 010 010 111',
  '2': '111 001 111 100 111',
  '3': '111 001 111 001 111',
  '4': '101 101 111 001 001',
  '5': '111 100 111 001 111',
  '6': '111 100 111 101 111',
  '7': '111 001 001 001 001',
  '8': '111 101 111 101 111',
  '9': '111 101 111 001 111',
  '.': '000 000 000 000 010',
};
const GLYPH_ADVANCE = 4;
const DOT_SIZE = 3;
const LABEL_MARGIN = 5;
const LABEL_GREY = 70;

/** Writes `time` into the top left corner of a square RGB image, in place. */
export function drawTimeLabel(image: Uint8ClampedArray, imageSize: number, time: number): void {
  const drawDot = (column: number, row: number): void => {
    for (let line = 0; line < DOT_SIZE; line++) {
      const pixel =
        (LABEL_MARGIN + row * DOT_SIZE + line) * imageSize + LABEL_MARGIN + column * DOT_SIZE;
      image.fill(LABEL_GREY, 3 * pixel, 3 * (pixel + DOT_SIZE));
    }
  };
  for (const [index, character] of Array.from(time.toFixed(2)).entries()) {
    for (const [row, bits] of GLYPHS[character].split(' ').entries()) {
      for (const [column, bit] of Array.from(bits).entries()) {
        if (bit === '1') {
          drawDot(index * GLYPH_ADVANCE + column, row);
        }
      }
    }
  }
}

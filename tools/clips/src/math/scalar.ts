export const RADIANS_PER_DEGREE = Math.PI / 180;
export const MILLIMETRES_PER_METRE = 1000;

export function clamp(value: number, minimum: number, maximum: number): number {
  return value < minimum ? minimum : value > maximum ? maximum : value;
}

export function lerp(start: number, end: number, weight: number): number {
  return start + (end - start) * weight;
}

/** Cubic ramp from 0 at `start` to 1 at `end`. `start` may be greater than `end`. */
export function smoothstep(start: number, end: number, value: number): number {
  const fraction = clamp((value - start) / (end - start), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

/** Polynomial minimum that rounds the crease where the operands differ by less than `radius`. */
export function smoothMin(first: number, second: number, radius: number): number {
  const minimum = first < second ? first : second;
  const overlap = radius - Math.abs(first - second);
  return overlap > 0 ? minimum - (overlap * overlap) / (4 * radius) : minimum;
}

export function smoothMax(first: number, second: number, radius: number): number {
  return -smoothMin(-first, -second, radius);
}

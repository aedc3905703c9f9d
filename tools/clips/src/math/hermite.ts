/** Harmonic mean of two secants; 0 at an extremum or next to a hold, which prevents overshoot. */
function calculateMonotoneSlope(incoming: number, outgoing: number): number {
  return incoming * outgoing > 0 ? (2 * incoming * outgoing) / (incoming + outgoing) : 0;
}

/**
 * Monotone cubic Hermite interpolation between the middle two of four consecutive knots.
 * `position` must lie from `knots[1]` to `knots[2]`.
 */
export function interpolateMonotone(knots: number[], values: number[], position: number): number {
  const [before, secant, after] = [0, 1, 2].map(
    index => (values[index + 1] - values[index]) / (knots[index + 1] - knots[index]),
  );
  const width = knots[2] - knots[1];
  const fraction = (position - knots[1]) / width;
  const remainder = 1 - fraction;
  const change =
    secant * fraction * fraction * (3 - 2 * fraction) +
    calculateMonotoneSlope(before, secant) * fraction * remainder * remainder -
    calculateMonotoneSlope(secant, after) * fraction * fraction * remainder;
  return values[1] + change * width;
}

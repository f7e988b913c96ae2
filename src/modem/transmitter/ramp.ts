/** Raised-cosine amplitude: 0 at `fraction` 0, and 1 from `fraction` 1 upwards. */
export function computeRamp(fraction: number): number {
  return fraction >= 1 ? 1 : (1 - Math.cos(Math.PI * fraction)) / 2;
}

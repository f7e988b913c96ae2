const MINUS_SIGN = '−';

/** `12:04:15` */
export function formatUtcTime(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(11, 19);
}

/** `+6`, `−17`, or `+0.2` with one fraction digit. */
export function formatSigned(value: number, fractionDigits: number = 0): string {
  const digits = Math.abs(value).toFixed(fractionDigits);
  const isNegative = value < 0 && Number(digits) > 0;
  return (isNegative ? MINUS_SIGN : '+') + digits;
}

const integerFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

/** `1,284` */
export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** `1 decode`, `24 decodes` */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** `9,240 km` */
export function formatDistance(distanceKm: number): string {
  return `${formatInteger(distanceKm)} km`;
}

/** `20m` becomes `20 m`. */
export function formatBand(band: string): string {
  return band.replace(/^([\d.]+)/, '$1 ');
}

/** `14.074`, `7.0475`: at least three decimals, and more only where they are not zero. */
export function formatMHz(freqHz: number): string {
  return (freqHz / 1e6).toFixed(6).replace(/0{1,3}$/, '');
}

/** `4:32` */
export function formatCountdown(durationMs: number): string {
  const seconds = Math.max(Math.ceil(durationMs / 1000), 0);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export const PARITY_LABELS = { even: 'Even', odd: 'Odd' } as const;

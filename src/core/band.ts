export interface Band {
  /** ADIF band name in lower case. */
  readonly name: string;
  readonly lowMHz: number;
  readonly highMHz: number;
}

/** The ADIF band enumeration, by rising frequency. Both edges belong to the band. */
export const BANDS: readonly Band[] = [
  { name: '2190m', lowMHz: 0.1357, highMHz: 0.1378 },
  { name: '630m', lowMHz: 0.472, highMHz: 0.479 },
  { name: '560m', lowMHz: 0.501, highMHz: 0.504 },
  { name: '160m', lowMHz: 1.8, highMHz: 2 },
  { name: '80m', lowMHz: 3.5, highMHz: 4 },
  { name: '60m', lowMHz: 5.06, highMHz: 5.45 },
  { name: '40m', lowMHz: 7, highMHz: 7.3 },
  { name: '30m', lowMHz: 10.1, highMHz: 10.15 },
  { name: '20m', lowMHz: 14, highMHz: 14.35 },
  { name: '17m', lowMHz: 18.068, highMHz: 18.168 },
  { name: '15m', lowMHz: 21, highMHz: 21.45 },
  { name: '12m', lowMHz: 24.89, highMHz: 24.99 },
  { name: '10m', lowMHz: 28, highMHz: 29.7 },
  { name: '8m', lowMHz: 40, highMHz: 45 },
  { name: '6m', lowMHz: 50, highMHz: 54 },
  { name: '5m', lowMHz: 54.000001, highMHz: 69.9 },
  { name: '4m', lowMHz: 70, highMHz: 71 },
  { name: '2m', lowMHz: 144, highMHz: 148 },
  { name: '1.25m', lowMHz: 222, highMHz: 225 },
  { name: '70cm', lowMHz: 420, highMHz: 450 },
  { name: '33cm', lowMHz: 902, highMHz: 928 },
  { name: '23cm', lowMHz: 1240, highMHz: 1300 },
  { name: '13cm', lowMHz: 2300, highMHz: 2450 },
  { name: '9cm', lowMHz: 3300, highMHz: 3500 },
  { name: '6cm', lowMHz: 5650, highMHz: 5925 },
  { name: '3cm', lowMHz: 10000, highMHz: 10500 },
  { name: '1.25cm', lowMHz: 24000, highMHz: 24250 },
  { name: '6mm', lowMHz: 47000, highMHz: 47200 },
  { name: '4mm', lowMHz: 75500, highMHz: 81000 },
  { name: '2.5mm', lowMHz: 119980, highMHz: 123000 },
  { name: '2mm', lowMHz: 134000, highMHz: 149000 },
  { name: '1mm', lowMHz: 241000, highMHz: 250000 },
  { name: 'submm', lowMHz: 300000, highMHz: 7500000 },
];

export function findBandByMHz(freqMHz: number): Band | null {
  return BANDS.find(band => freqMHz >= band.lowMHz && freqMHz <= band.highMHz) ?? null;
}

/** Returns the name of the band that contains `freqHz`, or null outside the amateur bands. */
export function findBandName(freqHz: number): string | null {
  return findBandByMHz(freqHz / 1e6)?.name ?? null;
}

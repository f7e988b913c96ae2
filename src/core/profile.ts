import { z } from 'zod';

import { findBandName } from './band';
import { isValidCallsign, normalizeCallsign } from './callsign';
import { isValidGrid, normalizeGrid } from './grid';

export const MIN_TX_FREQ_HZ = 200;
export const MAX_TX_FREQ_HZ = 2900;
export const MAX_RX_FREQ_HZ = 3000;
/** The manual clock correction spans one FT8 slot in each direction. */
export const MAX_MANUAL_OFFSET_MS = 15_000;

function createRangeSchema(minimum: number, maximum: number): z.ZodNumber {
  const message = `Use a whole number from ${minimum} to ${maximum}.`;
  return z.number(message).int(message).min(minimum, message).max(maximum, message);
}

export const callsignSchema = z
  .string()
  .overwrite(normalizeCallsign)
  .min(1, { error: 'Enter your callsign.', abort: true })
  .refine(isValidCallsign, 'Use a callsign of up to 11 characters, like K1ABC or PJ4/K1ABC.');

export const gridSchema = z
  .string()
  .overwrite(normalizeGrid)
  .min(1, { error: 'Enter your grid.', abort: true })
  .refine(isValidGrid, 'Use two letters A–R and two digits, like JO22 or JO22ki.');

const dialFreqHzSchema = z
  .number()
  .int()
  .refine(freqHz => findBandName(freqHz) !== null, 'Use a frequency inside an amateur band.');

/** Converts typed MHz, with a decimal point or comma, to a dial frequency in Hz. */
export const dialMHzSchema = z
  .string()
  .trim()
  .regex(/^\d{1,6}([.,]\d+)?$/, 'Enter a frequency in MHz, like 14.090.')
  .transform(text => Math.round(Number(text.replace(',', '.')) * 1e6))
  .pipe(dialFreqHzSchema);

/** Device ids can change on reconnection, so the name is stored too. */
const audioDeviceSchema = z.object({ id: z.string(), name: z.string() });

/** The rules of every setting, for forms, storage and backups. Messages are shown to the user. */
export const profileSchema = z.object({
  /** Empty until onboarding is complete, as is `grid`. */
  callsign: z.literal('').or(callsignSchema),
  grid: z.literal('').or(gridSchema),
  defaultMode: z.enum(['FT8', 'FT4']),
  dialFreqHz: dialFreqHzSchema,
  /** False until the operator has said which frequency the radio is tuned to. */
  isDialConfirmed: z.boolean(),
  txFreqHz: createRangeSchema(MIN_TX_FREQ_HZ, MAX_TX_FREQ_HZ),
  rxFreqHz: createRangeSchema(0, MAX_RX_FREQ_HZ),

  /** null selects the system's default device. */
  inputDevice: audioDeviceSchema.nullable(),
  outputDevice: audioDeviceSchema.nullable(),
  txLevelPercent: createRangeSchema(1, 100),
  voxLeadMs: createRangeSchema(0, 400),
  keepScreenAwake: z.boolean(),

  watchdogMin: createRangeSchema(1, 30),
  maxTxCycles: createRangeSchema(1, 30),
  cqParity: z.enum(['even', 'odd']),
  cqModifier: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{0,4}$/, 'Use up to four letters, like DX or POTA.'),
  parkReference: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^([A-Z0-9]{1,4}-\d{4,5})?$/, 'Use a park reference like US-0001.'),

  /** Empty selects the platform's default time server. */
  ntpHost: z
    .string()
    .trim()
    .toLowerCase()
    .refine(
      host => host === '' || z.hostname().safeParse(host).success,
      'Use a host name like time.example.org.',
    ),
  /** Added to the device time instead of the network offset; null follows network time. */
  manualClockOffsetMs: createRangeSchema(-MAX_MANUAL_OFFSET_MS, MAX_MANUAL_OFFSET_MS).nullable(),

  compactRows: z.boolean(),
  waterfallContrast: createRangeSchema(1, 10),

  pskReportingOn: z.boolean(),
  presenceOn: z.boolean(),
  qrzEnabled: z.boolean(),
  syncEnabled: z.boolean(),
  autoReply: z.boolean(),
  loopMessage: z.string().nullable(),
  loopIntervalSlots: createRangeSchema(2, 120),
});

export type StationProfile = Readonly<z.infer<typeof profileSchema>>;

export const DEFAULT_PROFILE: StationProfile = {
  callsign: '',
  grid: '',
  defaultMode: 'FT8',
  dialFreqHz: 14_074_000,
  isDialConfirmed: false,
  txFreqHz: 1500,
  rxFreqHz: 1500,
  inputDevice: null,
  outputDevice: null,
  txLevelPercent: 50,
  voxLeadMs: 0,
  keepScreenAwake: true,
  watchdogMin: 5,
  maxTxCycles: 6,
  cqParity: 'even',
  cqModifier: '',
  parkReference: '',
  ntpHost: '',
  manualClockOffsetMs: null,
  compactRows: false,
  waterfallContrast: 5,
  pskReportingOn: false,
  presenceOn: false,
  qrzEnabled: false,
  syncEnabled: false,
  autoReply: false,
  loopMessage: null,
  loopIntervalSlots: 4,
};

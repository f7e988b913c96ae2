import { z } from 'zod';

import { BAUD_RATES, RADIO_MODEL_NAMES, RADIO_MODELS } from './models';

export const PTT_DELAY_RANGE_MS = { minimum: 0, maximum: 400, step: 10 } as const;
export const DWELL_RANGE_SEC = { minimum: 30, maximum: 900, step: 30 } as const;

const ADDRESS_MESSAGE = 'Use two hexadecimal digits from 01 to DF, like 94.';
const addressSchema = z.int().min(0x01, ADDRESS_MESSAGE).max(0xdf, ADDRESS_MESSAGE);
const pttDelaySchema = z.int().min(PTT_DELAY_RANGE_MS.minimum).max(PTT_DELAY_RANGE_MS.maximum);

/** Converts a typed address, which Icom's menus show as `94h`, to a number. */
export const addressTextSchema = z
  .string()
  .trim()
  .regex(/^[0-9a-f]{2}h?$/i, ADDRESS_MESSAGE)
  .transform(text => parseInt(text, 16))
  .pipe(addressSchema);

export function formatAddress(address: number): string {
  return address.toString(16).toUpperCase().padStart(2, '0');
}

export const radioConnectionSchema = z.object({
  portPath: z.string().max(256),
  model: z.enum(RADIO_MODEL_NAMES),
  baudRate: z.literal(BAUD_RATES),
  address: addressSchema,
});

export type RadioConnection = Readonly<z.infer<typeof radioConnectionSchema>>;

/** They belong to one computer, so they are no part of the profile or of a backup. */
export const radioSettingsSchema = radioConnectionSchema.extend({
  isEnabled: z.boolean(),
  /** False leaves keying to VOX. */
  isPttEnabled: z.boolean(),
  pttLeadMs: pttDelaySchema,
  pttTailMs: pttDelaySchema,
  hopBands: z.array(z.string()),
  dwellSec: z.int().min(DWELL_RANGE_SEC.minimum).max(DWELL_RANGE_SEC.maximum),
});

export type RadioSettings = Readonly<z.infer<typeof radioSettingsSchema>>;

export const DEFAULT_RADIO_SETTINGS: RadioSettings = {
  portPath: '',
  model: 'IC-7300',
  baudRate: 19_200,
  address: RADIO_MODELS['IC-7300'].address,
  isEnabled: false,
  isPttEnabled: true,
  pttLeadMs: 100,
  pttTailMs: 50,
  hopBands: [],
  dwellSec: 120,
};

export function getConnection(settings: RadioSettings): RadioConnection {
  const { portPath, model, baudRate, address } = settings;
  return { portPath, model, baudRate, address };
}

export function isPttUsed({ isPttEnabled, model }: RadioSettings): boolean {
  return isPttEnabled && RADIO_MODELS[model].hasPtt;
}

import { z } from 'zod';

import type { QrzInsertResult, QrzLogbook } from '@core/qrz/types';
import { radioConnectionSchema } from '@core/radio/settings';
import type { RadioStatus } from '@core/radio/status';
import { SNTP_PACKET_BYTES, SNTP_PORT } from '@core/sntp';
import type { PermissionStatus } from '@platform/MicrophonePermission';
import type { SerialPortInfo } from '@platform/RadioControl';
import type { UdpReply } from '@platform/UdpClient';

const MAX_CIV_FREQ_HZ = 9_999_999_999;

const storeEntrySchema = z.object({
  store: z.enum(['settings', 'secrets']),
  key: z.string().min(1).max(64),
});
const apiKeySchema = z.string().max(256);

/** Every method that the renderer may call, with the schema of its one parameter. */
export const PARAMETER_SCHEMAS = {
  getEnvironment: z.undefined(),
  setWakeLock: z.boolean(),
  getMicrophoneStatus: z.undefined(),
  requestMicrophone: z.undefined(),
  openMicrophoneSettings: z.undefined(),
  grantUserActivation: z.undefined(),
  getItem: storeEntrySchema,
  setItem: storeEntrySchema.extend({ value: z.string() }),
  removeItem: storeEntrySchema,
  saveFile: z.object({ name: z.string().regex(/^[^/\\]{1,200}$/), parts: z.array(z.string()) }),
  exchangeSntp: z.object({
    host: z.hostname(),
    port: z.literal(SNTP_PORT),
    payload: z.instanceof(Uint8Array).refine(bytes => bytes.length === SNTP_PACKET_BYTES),
    timeoutMs: z.int().min(1).max(30_000),
  }),
  fetchQrzLogbook: apiKeySchema,
  insertQrzRecord: z.object({ apiKey: apiKeySchema, adifRecord: z.string() }),
  listPorts: z.undefined(),
  connectRadio: radioConnectionSchema,
  disconnectRadio: z.undefined(),
  readRadio: z.undefined(),
  tuneRadio: z.int().min(1).max(MAX_CIV_FREQ_HZ),
  keyRadio: z.undefined(),
  renewPtt: z.undefined(),
  unkeyRadio: z.undefined(),
};

export interface DesktopEnvironment {
  readonly serverUrl: string | null;
  readonly defaultNtpHost: string;
  readonly hasSystemAudio: boolean;
}

/** The methods that have a result. */
interface Results {
  getEnvironment: DesktopEnvironment;
  getMicrophoneStatus: PermissionStatus;
  requestMicrophone: PermissionStatus;
  getItem: string | null;
  /** False if the user dismissed the dialog. */
  saveFile: boolean;
  exchangeSntp: UdpReply;
  fetchQrzLogbook: QrzLogbook;
  insertQrzRecord: QrzInsertResult;
  listPorts: SerialPortInfo[];
  connectRadio: RadioStatus;
  readRadio: RadioStatus;
  tuneRadio: RadioStatus;
}

export type Method = keyof typeof PARAMETER_SCHEMAS;
export type MethodParameter<Name extends Method> = z.infer<(typeof PARAMETER_SCHEMAS)[Name]>;
export type MethodResult<Name extends Method> = Name extends keyof Results ? Results[Name] : void;

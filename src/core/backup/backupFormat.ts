import { z } from 'zod';

import type { LogEntry } from '@appTypes/LogEntry';

import { callsignSchema, gridSchema, profileSchema, type StationProfile } from '../profile';

export const BACKUP_FORMAT = 'faintwave-backup';
export const BACKUP_VERSION = 1;

/**
 * The settings that a restore applies. The others keep the device's own values: a file must not
 * start sending data or transmitting, and audio devices and clock errors differ between devices.
 * A setting that the file lacks, because it was added later, is also kept.
 */
export const restoredProfileSchema = profileSchema
  .pick({
    defaultMode: true,
    dialFreqHz: true,
    txFreqHz: true,
    rxFreqHz: true,
    txLevelPercent: true,
    voxLeadMs: true,
    keepScreenAwake: true,
    watchdogMin: true,
    maxTxCycles: true,
    cqParity: true,
    cqModifier: true,
    parkReference: true,
    ntpHost: true,
    compactRows: true,
    waterfallContrast: true,
    loopIntervalSlots: true,
  })
  .partial()
  .extend({ callsign: callsignSchema, grid: gridSchema });

export type RestoredProfile = z.infer<typeof restoredProfileSchema>;

export const BACKUP_FOOTER = '\n]}\n';

/** A backup is this header, then each `formatBackupEntry`, then `BACKUP_FOOTER`. */
export function formatBackupHeader(profile: StationProfile, createdAtMs: number): string {
  const document = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAtMs,
    profile,
    entries: [],
  });
  return document.slice(0, -']}'.length);
}

export function formatBackupEntry(entry: LogEntry, index: number): string {
  return (index === 0 ? '\n' : ',\n') + JSON.stringify(entry);
}

/** Returns the profile after a restore. A changed dial frequency must be confirmed again. */
export function mergeRestoredProfile(
  current: StationProfile,
  restored: RestoredProfile,
): StationProfile {
  const merged = { ...current, ...restored };
  const isSameDial = merged.dialFreqHz === current.dialFreqHz;
  return { ...merged, isDialConfirmed: current.isDialConfirmed && isSameDial };
}

import type { ClockState } from '@services/station/ClockService';
import { formatSigned, formatUtcTime } from '@utils/format';

/** A smaller offset rounds to 0.0 s. */
const MIN_REPORTED_OFFSET_MS = 50;

/** `+1.4 s` */
export function formatOffset(offsetMs: number): string {
  return `${formatSigned(offsetMs / 1000, 1)} s`;
}

/** `1.8 s fast`, for network time = device time + `networkOffsetMs`. */
export function describeDeviceError(networkOffsetMs: number): string {
  if (Math.abs(networkOffsetMs) < MIN_REPORTED_OFFSET_MS) {
    return 'on time';
  }
  const seconds = (Math.abs(networkOffsetMs) / 1000).toFixed(1);
  return `${seconds} s ${networkOffsetMs < 0 ? 'fast' : 'slow'}`;
}

export function summarizeClock({ source, offsetMs }: ClockState): string {
  if (source === 'manual') {
    return `Manual ${formatOffset(offsetMs)}`;
  }
  return source === 'network' ? 'Network time' : 'Unchecked';
}

export function describeNetworkCheck({
  networkOffsetMs,
  checkedAtMs,
  hasCheckFailed,
}: ClockState): { title: string; text: string } {
  if (networkOffsetMs === null || checkedAtMs === null) {
    return {
      title: 'Your clock is unchecked',
      text: hasCheckFailed
        ? 'The time server did not answer. Check your connection, or correct the clock below.'
        : 'Faintwave checks it against network time when it is online.',
    };
  }
  const checkTime = `Checked at ${formatUtcTime(checkedAtMs)} UTC.`;
  return {
    title: `Your clock is ${describeDeviceError(networkOffsetMs)}`,
    text: hasCheckFailed ? `${checkTime} The time server has not answered since.` : checkTime,
  };
}

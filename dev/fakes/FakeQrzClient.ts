import {
  QrzError,
  type QrzErrorCode,
  type QrzInsertResult,
  type QrzLogbook,
  type QrzRefusal,
} from '@core/qrz/types';
import type { Clock } from '@platform/Clock';
import type { QrzClient } from '@platform/QrzClient';

const DUPLICATE_FIELDS = ['CALL', 'BAND', 'MODE', 'QSO_DATE', 'TIME_ON'];

function readField(adifRecord: string, name: string): string {
  const match = new RegExp(`<${name}:(\\d+)>(.*)`, 'is').exec(adifRecord);
  return match ? match[2].slice(0, Number(match[1])) : '';
}

function getDuplicateKey(adifRecord: string): string {
  return DUPLICATE_FIELDS.map(name => readField(adifRecord, name)).join();
}

/** One logbook that accepts any key. */
export class FakeQrzClient implements QrzClient {
  /** The accepted records. */
  readonly records: string[] = [];
  requestCount = 0;
  callsign = 'W9XYZ';
  /** Makes every request fail. */
  errorCode: QrzErrorCode | null = null;
  delayMs = 0;
  /** Receives the record's CALL field. */
  findRefusal: (call: string) => QrzRefusal | null = () => null;
  private readonly duplicateKeys = new Set<string>();

  constructor(private readonly clock: Clock) {}

  async fetchLogbook(): Promise<QrzLogbook> {
    await this.receiveRequest();
    return {
      callsign: this.callsign,
      contactCount: this.records.length,
      startDate: '2000-01-01',
      endDate: '2040-12-31',
    };
  }

  async insertRecord(_apiKey: string, adifRecord: string): Promise<QrzInsertResult> {
    await this.receiveRequest();
    const stationCallsign = readField(adifRecord, 'STATION_CALLSIGN');
    if (stationCallsign !== this.callsign) {
      const detail = `wrong station_callsign for this logbook ${stationCallsign}`;
      return { status: 'refused', refusal: { reason: 'wrongCallsign', detail } };
    }
    const refusal = this.findRefusal(readField(adifRecord, 'CALL'));
    if (refusal) {
      return { status: 'refused', refusal };
    }
    if (this.duplicateKeys.has(getDuplicateKey(adifRecord))) {
      return { status: 'duplicate' };
    }
    this.duplicateKeys.add(getDuplicateKey(adifRecord));
    return { status: 'added', logId: String(this.records.push(adifRecord)) };
  }

  private async receiveRequest(): Promise<void> {
    this.requestCount += 1;
    if (this.delayMs > 0) {
      await new Promise<void>(resolve => this.clock.startTimer(resolve, this.delayMs));
    }
    if (this.errorCode) {
      throw new QrzError(this.errorCode, `errorCode is ${this.errorCode}`);
    }
  }
}

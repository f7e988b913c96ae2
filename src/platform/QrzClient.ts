import type { QrzInsertResult, QrzLogbook } from '@core/qrz/types';

/** The QRZ Logbook API. `apiKey` selects the logbook. Both methods reject with a QrzError. */
export interface QrzClient {
  fetchLogbook(apiKey: string): Promise<QrzLogbook>;
  /** `adifRecord` is one record that ends in `<EOR>`. */
  insertRecord(apiKey: string, adifRecord: string): Promise<QrzInsertResult>;
}

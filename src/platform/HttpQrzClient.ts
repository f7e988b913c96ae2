import { parseInsertReply, parseStatusReply } from '@core/qrz/parseReply';
import { QrzError, type QrzInsertResult, type QrzLogbook } from '@core/qrz/types';

import { version } from '../../package.json';
import type { Clock } from './Clock';
import type { QrzClient } from './QrzClient';

export const QRZ_API_URL = 'https://logbook.qrz.com/api';
export const QRZ_TIMEOUT_MS = 20_000;

export interface QrzRequest {
  readonly method: 'POST';
  readonly headers: Record<string, string>;
  readonly body: string;
  readonly signal: AbortSignal;
}

export interface HttpQrzClientOptions {
  /** `QRZ_API_URL` in a release. */
  readonly url: string;
  readonly clock: Clock;
  /** The part of the Fetch API that the client uses. */
  readonly fetch: (url: string, request: QrzRequest) => Promise<Pick<Response, 'text'>>;
}

export class HttpQrzClient implements QrzClient {
  constructor(private readonly options: HttpQrzClientOptions) {}

  async fetchLogbook(apiKey: string): Promise<QrzLogbook> {
    return parseStatusReply(await this.postForm({ KEY: apiKey, ACTION: 'STATUS' }), apiKey);
  }

  async insertRecord(apiKey: string, adifRecord: string): Promise<QrzInsertResult> {
    const body = await this.postForm({ KEY: apiKey, ACTION: 'INSERT', ADIF: adifRecord });
    return parseInsertReply(body, apiKey);
  }

  /** Resolves with the body for every HTTP status: 200 can carry a failure, and 401 a reason. */
  private async postForm(parameters: Record<string, string>): Promise<string> {
    const { url, clock, fetch } = this.options;
    const controller = new AbortController();
    const cancelTimeout = clock.startTimer(() => controller.abort(), QRZ_TIMEOUT_MS);
    try {
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/x-www-form-urlencoded',
          'User-Agent': `Faintwave/${version}`,
        },
        body: Object.entries(parameters)
          .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
          .join('&'),
        signal: controller.signal,
      });
      return await response.text();
    } catch {
      // The cause is dropped, because it could quote the request and with it the key.
      const cause = controller.signal.aborted
        ? `no response in ${QRZ_TIMEOUT_MS} ms`
        : 'no connection';
      throw new QrzError('unavailable', `ACTION=${parameters.ACTION} failed: ${cause}`);
    } finally {
      cancelTimeout();
    }
  }
}

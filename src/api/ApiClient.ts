import createClient, { type Client } from 'openapi-fetch';

import type { Clock } from '@platform/Clock';
import type { ServerConnection } from '@platform/ServerConnection';
import { getErrorMessage } from '@utils/errors';

import { ApiError } from './ApiError';
import type { paths } from './schema.generated';
import type { ServerError } from './types';

export const REQUEST_TIMEOUT_MS = 15_000;

/** One call of the generated client, such as `client => client.GET('/account')`. */
export type Operation<Data> = (
  client: Client<paths>,
) => Promise<{ data?: Data; error?: ServerError; response: Response }>;

function createResponseError(status: number, body: ServerError | undefined): ApiError {
  // A proxy in front of the server answers with text instead of an Error object.
  if (!body?.code) {
    const code = status === 429 ? 'rate_limited' : 'service_unavailable';
    return new ApiError(code, `HTTP status ${status} without an error code`);
  }
  return new ApiError(body.code, body.message, body.retryAfterSec);
}

/** The typed HTTP client of the Faintwave server. */
export class ApiClient {
  constructor(
    private readonly server: ServerConnection,
    private readonly clock: Clock,
  ) {}

  /** False in a build that has no server address. */
  isConfigured(): boolean {
    return this.server.baseUrl !== null;
  }

  /** Resolves with the response body. Rejects with an ApiError, within `REQUEST_TIMEOUT_MS`. */
  async send<Data>(operation: Operation<Data>, accessToken?: string): Promise<Data> {
    const controller = new AbortController();
    const client = createClient<paths>({
      baseUrl: this.getBaseUrl(),
      fetch: this.server.fetch,
      headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
      signal: controller.signal,
    });
    const cancelTimeout = this.clock.startTimer(() => controller.abort(), REQUEST_TIMEOUT_MS);

    const { data, error, response } = await operation(client)
      .catch(cause => {
        throw controller.signal.aborted
          ? new ApiError('timeout', `No response within ${REQUEST_TIMEOUT_MS} ms`)
          : new ApiError('unreachable', getErrorMessage(cause));
      })
      .finally(cancelTimeout);
    if (!response.ok) {
      throw createResponseError(response.status, error);
    }
    return data as Data;
  }

  openLiveSocket(): WebSocket {
    return this.server.createWebSocket(`${this.getBaseUrl().replace(/^http/, 'ws')}/live`);
  }

  private getBaseUrl(): string {
    if (this.server.baseUrl === null) {
      throw new ApiError('not_configured', 'server.baseUrl is null');
    }
    return this.server.baseUrl.replace(/\/$/, '');
  }
}

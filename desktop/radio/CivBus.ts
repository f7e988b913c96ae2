import { formatAddress } from '@core/radio/settings';
import type { Clock } from '@platform/Clock';
import { RadioError, type RadioErrorCode } from '@platform/RadioControl';
import { Timer } from '@services/station/subscriptions';

import {
  BROADCAST_ADDRESS,
  type CivFrame,
  CivFrameParser,
  CONTROLLER_ADDRESS,
  encodeFrame,
  REPLY_NG,
  REPLY_OK,
} from './civFrame';

export interface CivBusOptions {
  readonly clock: Clock;
  readonly address: number;
  write(bytes: Uint8Array): void;
  /** The radio announced a change of frequency or mode. */
  onBroadcast(): void;
}

export interface CivRequest<Result> {
  readonly body: readonly number[];
  /** Returns the result if `replyBody` answers this request, and otherwise null. */
  parseReply(replyBody: readonly number[]): Result | null;
}

export interface SendOptions {
  /** Goes ahead of every waiting request and retry. */
  readonly isUrgent?: boolean;
  /** Once it aborts, the request is not written again. */
  readonly signal?: AbortSignal;
}

interface QueueEntry extends SendOptions {
  readonly body: readonly number[];
  attemptCount: number;
  /** Resolves the request and returns true if `replyBody` answers it. */
  acceptReply(replyBody: readonly number[]): boolean;
  reject(error: RadioError): void;
}

const REPLY_TIMEOUT_MS = 500;
const COLLISION_DELAY_MS = 50;
const MAX_ATTEMPT_COUNT = 3;

export function createSetRequest(...body: number[]): CivRequest<true> {
  return { body, parseReply: ([code]) => code === REPLY_OK || null };
}

/** The reply to a read repeats `body`, followed by the data. */
export function createReadRequest<Result>(
  body: readonly number[],
  parseData: (data: readonly number[]) => Result | null,
): CivRequest<Result> {
  return {
    body,
    parseReply: reply =>
      reply.length > body.length && body.every((byte, index) => reply[index] === byte)
        ? parseData(reply.slice(body.length))
        : null,
  };
}

/** Keeps one request outstanding, because OK and NG do not name the command that they answer. */
export class CivBus {
  private readonly parser = new CivFrameParser();
  private readonly timer: Timer;
  private queue: QueueEntry[] = [];
  private outstanding: QueueEntry | null = null;
  private isClosed = false;

  constructor(private readonly options: CivBusOptions) {
    this.timer = new Timer(options.clock);
  }

  sendRequest<Result>(request: CivRequest<Result>, options: SendOptions = {}): Promise<Result> {
    return new Promise((resolve, reject) => {
      function acceptReply(replyBody: readonly number[]): boolean {
        const result = request.parseReply(replyBody);
        if (result !== null) {
          resolve(result);
        }
        return result !== null;
      }
      this.queue.push({ ...options, body: request.body, attemptCount: 0, acceptReply, reject });
      this.writeNextRequest();
    });
  }

  receiveBytes(bytes: Uint8Array): void {
    for (const frame of this.parser.parseBytes(bytes)) {
      if (frame === 'collision') {
        this.retryRequest('collision');
      } else {
        this.handleFrame(frame);
      }
    }
  }

  /** Rejects every present and future request. */
  close(): void {
    this.isClosed = true;
    this.retryRequest('portClosed');
    this.timer.cancel();
    this.writeNextRequest();
  }

  private writeNextRequest(): void {
    if (this.isClosed) {
      this.queue.splice(0).forEach(entry => rejectEntry(entry, 'portClosed'));
    }
    const entry = this.queue.find(({ isUrgent }) => isUrgent) ?? this.queue[0];
    if (!entry || this.timer.isPending()) {
      return;
    }
    this.queue = this.queue.filter(other => other !== entry);
    if (entry.signal?.aborted) {
      rejectEntry(entry, 'cancelled');
      this.writeNextRequest();
      return;
    }
    entry.attemptCount++;
    this.outstanding = entry;
    this.timer.start(() => this.retryRequest('timeout'), REPLY_TIMEOUT_MS);
    const { address, write } = this.options;
    write(encodeFrame({ to: address, from: CONTROLLER_ADDRESS, body: entry.body }));
  }

  private handleFrame({ to, from, body }: CivFrame): void {
    const { address, onBroadcast } = this.options;
    const entry = this.outstanding;
    if (from === address && to === BROADCAST_ADDRESS) {
      onBroadcast();
    }
    if (!entry) {
      return;
    }
    if (from === CONTROLLER_ADDRESS && to === address && body.join() !== entry.body.join()) {
      // The echo differs from the request.
      this.retryRequest('collision');
    }
    if (from !== address || to !== CONTROLLER_ADDRESS) {
      return;
    }
    if (body[0] === REPLY_NG) {
      rejectEntry(entry, 'refused');
    } else if (!entry.acceptReply(body)) {
      return;
    }
    this.outstanding = null;
    this.timer.cancel();
    this.writeNextRequest();
  }

  private retryRequest(code: RadioErrorCode): void {
    const entry = this.outstanding;
    if (!entry) {
      return;
    }
    this.outstanding = null;
    if (entry.attemptCount < MAX_ATTEMPT_COUNT) {
      this.queue.unshift(entry);
    } else {
      rejectEntry(entry, code);
    }
    this.timer.start(() => this.writeNextRequest(), code === 'collision' ? COLLISION_DELAY_MS : 0);
  }
}

function rejectEntry(entry: QueueEntry, code: RadioErrorCode): void {
  const command = entry.body.map(formatAddress).join(' ');
  entry.reject(new RadioError(code, `CI-V request ${command} failed: ${code}`));
}

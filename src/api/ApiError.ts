import type { ServerError } from './types';

/** The server's own codes, and the failures in which no answer of the server's arrived. */
export type ApiErrorCode = ServerError['code'] | 'not_configured' | 'unreachable' | 'timeout';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly retryAfterSec: number | null = null,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

import { hasErrorCode } from '@api/ApiError';
import { formatCount } from '@utils/format';

function formatWait(seconds: number): string {
  return seconds < 90
    ? formatCount(seconds, 'second')
    : formatCount(Math.ceil(seconds / 60), 'minute');
}

/** Says what went wrong with an account request, and what to do. */
export function describeFailure(error: unknown): string {
  if (hasErrorCode(error, 'unreachable', 'timeout')) {
    return 'Faintwave cannot be reached. Check your connection and try again.';
  }
  if (hasErrorCode(error, 'rate_limited')) {
    return `Too many attempts. Try again in ${formatWait(error.retryAfterSec ?? 60)}.`;
  }
  if (hasErrorCode(error, 'invalid_request')) {
    return 'The server did not accept these details. Check them and try again.';
  }
  return 'The server has a problem. Try again in a few minutes.';
}

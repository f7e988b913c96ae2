/** The longest callsign that an FT8 or FT4 message can carry. */
export const MAX_CALLSIGN_LENGTH = 11;

const SLASH_SEPARATED_PARTS = /^[A-Z0-9]+(\/[A-Z0-9]+){0,2}$/;
/** A prefix that contains a letter, then a digit, then a suffix that ends in a letter. */
const BASE_CALLSIGN = /^\d?[A-Z][A-Z0-9]*\d[A-Z0-9]*[A-Z]$/;

export function normalizeCallsign(text: string): string {
  return text.trim().toUpperCase();
}

/** True for an upper-case callsign that can be sent: `K1ABC`, `K1ABC/P` or `PJ4/K1ABC`. */
export function isValidCallsign(callsign: string): boolean {
  return (
    callsign.length <= MAX_CALLSIGN_LENGTH &&
    SLASH_SEPARATED_PARTS.test(callsign) &&
    callsign.split('/').some(part => BASE_CALLSIGN.test(part))
  );
}

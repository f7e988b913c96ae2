/** Formats a signal report as the protocol writes it: a sign and two digits, with zero as `+00`. */
export function formatReport(reportDb: number): string {
  return (reportDb < 0 ? '-' : '+') + String(Math.abs(reportDb)).padStart(2, '0');
}

/** Returns the value of a word that `formatReport` could have written, else null. */
export function parseReport(word: string): number | null {
  return /^[+-]\d\d$/.test(word) && word !== '-00' ? Number(word) : null;
}

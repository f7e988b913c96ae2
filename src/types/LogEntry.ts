/** The fields of a logged contact that the operator can edit. */
export interface LogEntryFields {
  readonly call: string;
  readonly grid: string | null;
  /** ADIF band name in lower case, such as `20m`. Empty if an imported record had none. */
  readonly band: string;
  readonly freqMHz: number | null;
  /** `FT8`, `FT4` or any other ADIF mode. */
  readonly mode: string;
  /** Start of the contact, in Unix milliseconds. */
  readonly qsoDateMs: number;
  readonly rstSent: string;
  readonly rstRcvd: string;
  readonly myCall: string;
  readonly myGrid: string;
  readonly comment: string | null;
  /** ADIF fields that have no property of their own, keyed by upper-case field name. */
  readonly extraFields: Readonly<Record<string, string>>;
}

export interface LogEntry extends LogEntryFields {
  readonly id: string;
  readonly qrzUploaded: boolean;
  /** The id that the QRZ Logbook gave the entry, where it is known. */
  readonly qrzLogId: string | null;
  readonly updatedAtMs: number;
  /** A deleted entry remains as a tombstone, so that sync can propagate the deletion. */
  readonly deleted: boolean;
}

import type { LogEntryFields } from '@appTypes/LogEntry';

const DUPLICATE_WINDOW_MS = 120_000;

type ContactKey = Pick<LogEntryFields, 'call' | 'band' | 'mode' | 'qsoDateMs'>;

function getIdentity({ call, band, mode }: ContactKey): string {
  return `${call}\n${band}\n${mode}`;
}

/** ADIF has whole seconds, while an FT4 contact can start on a half second. */
function getWholeSecondMs({ qsoDateMs }: ContactKey): number {
  return Math.floor(qsoDateMs / 1000) * 1000;
}

/** Finds contacts with the same callsign, band and mode whose starts are within two minutes. */
export class DuplicateIndex {
  /** Start times, by identity and two-minute bucket. A look-up reads three buckets. */
  private readonly startTimes = new Map<string, number[]>();

  addContact(contact: ContactKey): void {
    const timeMs = getWholeSecondMs(contact);
    const key = `${getIdentity(contact)}\n${Math.floor(timeMs / DUPLICATE_WINDOW_MS)}`;
    const times = this.startTimes.get(key);
    if (times) {
      times.push(timeMs);
    } else {
      this.startTimes.set(key, [timeMs]);
    }
  }

  hasDuplicate(contact: ContactKey): boolean {
    const timeMs = getWholeSecondMs(contact);
    const identity = getIdentity(contact);
    const bucket = Math.floor(timeMs / DUPLICATE_WINDOW_MS);
    return [bucket, bucket - 1, bucket + 1].some(index =>
      this.startTimes
        .get(`${identity}\n${index}`)
        ?.some(otherMs => Math.abs(otherMs - timeMs) <= DUPLICATE_WINDOW_MS),
    );
  }
}

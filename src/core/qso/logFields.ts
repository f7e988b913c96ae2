import type { LogEntryFields } from '@appTypes/LogEntry';
import type { Qso } from '@appTypes/Qso';
import { formatReport } from '@modem/message';

import { findBandName } from '../band';
import type { StationProfile } from '../profile';

/** Returns the log entry of a contact that was made with `profile`. */
export function createLogFields(qso: Qso, profile: StationProfile): LogEntryFields {
  return {
    call: qso.partnerCall ?? '',
    grid: qso.partnerGrid,
    band: findBandName(profile.dialFreqHz) ?? '',
    freqMHz: (profile.dialFreqHz + qso.txFreqHz) / 1e6,
    mode: profile.defaultMode,
    qsoDateMs: qso.firstAnswerSlotMs ?? qso.startedAtMs,
    rstSent: qso.isReportSent ? formatReport(qso.sentReport) : '',
    rstRcvd: qso.rcvdReport === null ? '' : formatReport(qso.rcvdReport),
    myCall: profile.callsign,
    myGrid: profile.grid,
    comment: null,
    extraFields: {},
  };
}

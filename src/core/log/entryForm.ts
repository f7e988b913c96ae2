import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import type { LogEntryFields } from '@appTypes/LogEntry';
import { formatBand, formatUtcTime } from '@utils/format';

import { convertFromAdifMode } from '../adif/modes';
import { findBandByMHz } from '../band';
import { normalizeCallsign } from '../callsign';
import { findCountry } from '../country';
import { findStandardDialHz } from '../dialFrequency';
import { isValidGrid, normalizeGrid } from '../grid';
import { profileSchema, type StationProfile } from '../profile';
import { createParkFields } from './entry';
import { formatUtcDate, parseFreqMHz, parseTimeOfDay, parseUtcDate } from './fieldValues';

/** Wider than what FT8 can send: special-event callsigns are long, and some have no suffix. */
const LOGGED_CALLSIGN = /^(?=.*\d)(?=.*[A-Z])(?=.{3,20}$)[A-Z0-9]+(\/[A-Z0-9]+)*$/;
const MODE_NAME = /^[A-Z0-9][A-Z0-9 /-]{0,23}$/;
const CALLSIGN_HINT = 'Use letters, digits and /, like K1ABC or PJ4/K1ABC.';
const GRID_HINT = 'Use a grid like FN42 or FN42hk.';
/** ADIF fields that follow from the DXCC entity of the callsign. */
const ENTITY_FIELDS = ['DXCC', 'COUNTRY', 'CONT', 'CQZ', 'ITUZ', 'PFX'];

export interface EntryFormValues {
  call: string;
  grid: string;
  date: string;
  time: string;
  band: string;
  freqMHz: string;
  mode: string;
  rstSent: string;
  rstRcvd: string;
  myCall: string;
  myGrid: string;
  parkReference: string;
  comment: string;
}

/** Returns the message for an invalid value, or null. */
type FieldRule = (text: string, nowMs: number) => string | null;

function checkCallsign(text: string): string | null {
  return LOGGED_CALLSIGN.test(normalizeCallsign(text)) ? null : CALLSIGN_HINT;
}

function checkOptionalGrid(text: string): string | null {
  return text === '' || isValidGrid(text) ? null : GRID_HINT;
}

function checkDate(text: string, nowMs: number): string | null {
  const dateMs = parseUtcDate(text);
  if (dateMs === null) {
    return 'Use year-month-day, like 2027-01-31.';
  }
  return dateMs > nowMs + millisecondsInDay ? 'This date is in the future.' : null;
}

function checkReport(text: string): string | null {
  return text.length <= 8 ? null : 'Use a report like -08 or 599.';
}

const FIELD_RULES: Partial<Record<keyof EntryFormValues, FieldRule>> = {
  call: text => (text === '' ? 'Enter the callsign.' : checkCallsign(text)),
  grid: checkOptionalGrid,
  date: checkDate,
  time: text => (parseTimeOfDay(text) === null ? 'Use 24-hour time, like 14:05.' : null),
  band: text => (text === '' ? 'Choose a band.' : null),
  mode: text => (MODE_NAME.test(text.toUpperCase()) ? null : 'Enter a mode, like FT8 or SSB.'),
  rstSent: checkReport,
  rstRcvd: checkReport,
  myCall: text => (text === '' ? 'Enter your callsign.' : checkCallsign(text)),
  myGrid: checkOptionalGrid,
  parkReference: text =>
    profileSchema.shape.parkReference.safeParse(text).error?.issues[0].message ?? null,
  comment: text => (text.length <= 1000 ? null : 'Use at most 1,000 characters.'),
};

function checkFrequency({ freqMHz, band }: EntryFormValues): string | null {
  if (freqMHz.trim() === '') {
    return null;
  }
  const freqBand = findBandOfText(freqMHz);
  if (freqBand === null) {
    return 'Use MHz inside an amateur band, like 14.074.';
  }
  return freqBand === band ? null : `This frequency is in ${formatBand(freqBand)}.`;
}

/** Returns the band that contains the typed frequency, or null. */
export function findBandOfText(freqText: string): string | null {
  return findBandByMHz(parseFreqMHz(freqText.trim()) ?? 0)?.name ?? null;
}

/** Keeps a frequency that is in `band`. Otherwise returns the mode's standard one, or none. */
export function getFrequencyForBand(values: EntryFormValues, band: string): string {
  if (findBandOfText(values.freqMHz) === band) {
    return values.freqMHz;
  }
  const mode = values.mode.trim().toUpperCase();
  const dialHz = mode === 'FT8' || mode === 'FT4' ? findStandardDialHz(band, mode) : null;
  return dialHz ? String(dialHz / 1e6) : '';
}

/**
 * `storedValues` is null for a new entry. Otherwise a field that still has its stored value is
 * valid, so that an imported 8-character grid does not block a change to the comment.
 */
export function createEntryFormSchema(
  storedValues: EntryFormValues | null,
  getNowMs: () => number,
): z.ZodType<EntryFormValues, EntryFormValues> {
  return z.custom<EntryFormValues>().superRefine((values, context) => {
    const isChanged = (name: keyof EntryFormValues): boolean =>
      values[name] !== storedValues?.[name];
    const report = (name: keyof EntryFormValues, message: string | null | undefined): void => {
      if (message) {
        context.addIssue({ code: 'custom', path: [name], message });
      }
    };
    for (const name of Object.keys(FIELD_RULES) as (keyof EntryFormValues)[]) {
      report(name, isChanged(name) ? FIELD_RULES[name]?.(values[name].trim(), getNowMs()) : null);
    }
    report('freqMHz', isChanged('freqMHz') || isChanged('band') ? checkFrequency(values) : null);
  });
}

/** Returns the fields that a manual entry starts with. */
export function createBlankFields(profile: StationProfile, nowMs: number): LogEntryFields {
  const freqMHz = profile.dialFreqHz / 1e6;
  return {
    call: '',
    grid: null,
    band: findBandByMHz(freqMHz)?.name ?? '',
    freqMHz,
    mode: profile.defaultMode,
    qsoDateMs: Math.floor(nowMs / 1000) * 1000,
    rstSent: '',
    rstRcvd: '',
    myCall: profile.callsign,
    myGrid: profile.grid,
    comment: null,
    extraFields: createParkFields(profile.parkReference),
  };
}

function isParkActivation({ extraFields }: LogEntryFields): boolean {
  return extraFields.MY_SIG?.toUpperCase() === 'POTA';
}

/** Returns the stored ADIF fields that the form has no input for, sorted by name. */
export function listHiddenFields(fields: LogEntryFields): [string, string][] {
  const shownNames = isParkActivation(fields) ? ['MY_SIG', 'MY_SIG_INFO'] : [];
  return Object.entries(fields.extraFields)
    .filter(([name]) => !shownNames.includes(name))
    .sort(([left], [right]) => (left < right ? -1 : 1));
}

export function convertFieldsToForm(fields: LogEntryFields): EntryFormValues {
  return {
    call: fields.call,
    grid: fields.grid ?? '',
    date: formatUtcDate(fields.qsoDateMs),
    time: formatUtcTime(fields.qsoDateMs),
    band: fields.band,
    freqMHz: fields.freqMHz?.toString() ?? '',
    mode: fields.mode,
    rstSent: fields.rstSent,
    rstRcvd: fields.rstRcvd,
    myCall: fields.myCall,
    myGrid: fields.myGrid,
    parkReference: isParkActivation(fields) ? (fields.extraFields.MY_SIG_INFO ?? '') : '',
    comment: fields.comment ?? '',
  };
}

/** ADIF is ASCII, and phone keyboards substitute dashes. */
function normalizeReport(text: string): string {
  return text.trim().replace(/[−–—]/g, '-');
}

function isSameEntity(leftCall: string, rightCall: string): boolean {
  return (
    leftCall === rightCall || findCountry(leftCall)?.dxccCode === findCountry(rightCall)?.dxccCode
  );
}

/** Applies valid form values to `original`. Hidden fields stay unless a change contradicts them. */
export function convertFormToFields(
  values: EntryFormValues,
  original: LogEntryFields,
): LogEntryFields {
  const before = convertFieldsToForm(original);
  const extraFields = { ...original.extraFields };
  const call = normalizeCallsign(values.call);

  let mode = values.mode.trim().toUpperCase();
  if (mode !== original.mode) {
    const converted = convertFromAdifMode(mode, null);
    mode = converted.mode;
    delete extraFields.SUBMODE;
    Object.assign(extraFields, converted.submode && { SUBMODE: converted.submode });
  }
  if (values.parkReference !== before.parkReference) {
    delete extraFields.MY_SIG;
    delete extraFields.MY_SIG_INFO;
    Object.assign(extraFields, createParkFields(values.parkReference.trim().toUpperCase()));
  }
  if (!isSameEntity(call, original.call)) {
    ENTITY_FIELDS.forEach(name => delete extraFields[name]);
  }
  const isSameTime = values.date === before.date && values.time === before.time;
  if (!isSameTime) {
    delete extraFields.QSO_DATE_OFF;
  }
  if (values.time !== before.time) {
    delete extraFields.TIME_OFF;
  }
  const typedTimeMs =
    (parseUtcDate(values.date.trim()) ?? 0) + (parseTimeOfDay(values.time.trim()) ?? 0);

  return {
    call,
    grid: normalizeGrid(values.grid) || null,
    band: values.band,
    freqMHz: parseFreqMHz(values.freqMHz.trim()),
    mode,
    qsoDateMs: isSameTime ? original.qsoDateMs : typedTimeMs,
    rstSent: normalizeReport(values.rstSent),
    rstRcvd: normalizeReport(values.rstRcvd),
    myCall: normalizeCallsign(values.myCall),
    myGrid: normalizeGrid(values.myGrid),
    comment: values.comment.trim() || null,
    extraFields,
  };
}

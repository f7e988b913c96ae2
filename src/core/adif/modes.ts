export interface AdifMode {
  readonly mode: string;
  readonly submode: string | null;
}

/** Submodes that programs and operators commonly give as the mode, by their ADIF mode. */
const SUBMODES: Readonly<Record<string, readonly string[]>> = {
  MFSK: ['FT4', 'JS8', 'Q65', 'FST4', 'FST4W', 'MFSK8', 'MFSK16'],
  SSB: ['USB', 'LSB'],
  PSK: ['PSK31', 'PSK63', 'PSK125', 'BPSK31', 'BPSK63', 'BPSK125', 'QPSK31', 'QPSK63', 'QPSK125'],
  JT65: ['JT65A', 'JT65B', 'JT65C'],
  DIGITALVOICE: ['C4FM', 'DMR', 'DSTAR', 'FREEDV', 'M17'],
};

const PARENT_MODES = new Map(
  Object.entries(SUBMODES).flatMap(([mode, submodes]) => submodes.map(name => [name, mode])),
);

/** Returns the MODE and SUBMODE that ADIF requires for an entry: FT4 is MFSK with FT4. */
export function convertToAdifMode(mode: string, submode: string | null): AdifMode {
  const parent = PARENT_MODES.get(mode);
  return parent ? { mode: parent, submode: mode } : { mode, submode };
}

/**
 * Returns the mode that the log shows, and the submode left to store beside it. MFSK's submodes
 * are unrelated modes, so they take the place of the mode; all others stay submodes.
 */
export function convertFromAdifMode(mode: string, submode: string | null): AdifMode {
  const adif = mode ? convertToAdifMode(mode, submode) : convertToAdifMode(submode ?? '', null);
  if (adif.mode === 'MFSK' && adif.submode && PARENT_MODES.get(adif.submode) === 'MFSK') {
    return { mode: adif.submode, submode: null };
  }
  return adif;
}

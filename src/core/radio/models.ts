export interface RadioModel {
  /** The factory CI-V address. */
  readonly address: number;
  /** The subcommand of `1A` that holds the data flag; null if the radio has no data mode. */
  readonly dataSubcommand: number | null;
  readonly hasPtt: boolean;
}

/** The keys are stored in the settings. */
export const RADIO_MODELS = {
  'IC-7300': { address: 0x94, dataSubcommand: 0x06, hasPtt: true },
  'IC-7300MK2': { address: 0xb6, dataSubcommand: 0x06, hasPtt: true },
  'IC-705': { address: 0xa4, dataSubcommand: 0x06, hasPtt: true },
  'IC-7610': { address: 0x98, dataSubcommand: 0x06, hasPtt: true },
  'IC-9700': { address: 0xa2, dataSubcommand: 0x06, hasPtt: true },
  'IC-7100': { address: 0x88, dataSubcommand: 0x06, hasPtt: true },
  'IC-7600': { address: 0x7a, dataSubcommand: 0x06, hasPtt: true },
  'IC-7200': { address: 0x76, dataSubcommand: 0x04, hasPtt: true },
  'IC-7410': { address: 0x80, dataSubcommand: 0x06, hasPtt: true },
  'IC-9100': { address: 0x7c, dataSubcommand: 0x06, hasPtt: true },
  'IC-7000': { address: 0x70, dataSubcommand: null, hasPtt: true },
  'IC-718': { address: 0x5e, dataSubcommand: null, hasPtt: false },
  'IC-706MKIIG': { address: 0x58, dataSubcommand: null, hasPtt: false },
} as const satisfies Record<string, RadioModel>;

export type RadioModelName = keyof typeof RADIO_MODELS;

export const RADIO_MODEL_NAMES = Object.keys(RADIO_MODELS) as RadioModelName[];

export const BAUD_RATES = [4800, 9600, 19_200, 38_400, 57_600, 115_200] as const;

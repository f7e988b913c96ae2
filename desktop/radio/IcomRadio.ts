import { RADIO_MODELS, type RadioModelName } from '@core/radio/models';
import { getRequiredMode, type RadioStatus } from '@core/radio/status';
import { RadioError } from '@platform/RadioControl';

import {
  type CivBus,
  type CivRequest,
  createReadRequest,
  createSetRequest,
  type SendOptions,
} from './CivBus';
import { decodeFrequency, encodeFrequency } from './civFrame';

const READ_FREQUENCY = 0x03;
const READ_MODE = 0x04;
const SET_FREQUENCY = 0x05;
const SET_MODE = 0x06;
const SPLIT = 0x0f;
const EXTENDED_SETTING = 0x1a;
const PTT = [0x1c, 0x00];
/** Mode, data flag and filter of the selected VFO. Older radios refuse it. */
const VFO_MODE = [0x26, 0x00];

const OFF = 0x00;
const ON = 0x01;
const USB = 0x01;
const WIDEST_FILTER = 0x01;
const MODE_NAMES = ['LSB', 'USB', 'AM', 'CW', 'RTTY', 'FM'];

function formatMode([mode, dataFlag]: readonly number[]): string {
  return (MODE_NAMES[mode] ?? 'another mode') + (dataFlag ? '-D' : '');
}

function readFirstByte(...body: number[]): CivRequest<number> {
  return createReadRequest(body, ([byte]) => byte);
}

/** The CI-V commands that a data station needs, with the fallbacks for older radios. */
export class IcomRadio {
  private hasVfoModeCommand = true;

  constructor(
    private readonly bus: CivBus,
    private readonly model: RadioModelName,
  ) {}

  async readStatus(): Promise<RadioStatus> {
    const freqHz = await this.bus.sendRequest(createReadRequest([READ_FREQUENCY], decodeFrequency));
    const mode = await this.readMode();
    const isSplit = (await this.sendOptionalRequest(readFirstByte(SPLIT))) === ON;
    return { freqHz, mode, isSplit };
  }

  async tune(freqHz: number): Promise<RadioStatus> {
    if ((await this.readPtt()) === ON) {
      throw new RadioError('transmitting', `freqHz ${freqHz} cannot be set while PTT is on`);
    }
    await this.bus.sendRequest(createSetRequest(SET_FREQUENCY, ...encodeFrequency(freqHz)));
    const { mode, isSplit } = await this.readStatus();
    if (mode !== getRequiredMode(this.model)) {
      await this.selectDataMode();
    }
    if (isSplit) {
      await this.bus.sendRequest(createSetRequest(SPLIT, OFF));
    }
    return this.readStatus();
  }

  async key(signal: AbortSignal): Promise<void> {
    await this.bus.sendRequest(createSetRequest(...PTT, ON), { signal });
  }

  /** Rejects unless PTT reads back as off: an OK could be the late reply to an earlier request. */
  async unkey(): Promise<void> {
    const options = { isUrgent: true };
    const isAccepted = await this.sendOptionalRequest(createSetRequest(...PTT, OFF), options);
    const pttState = await this.readPtt(options);
    if (pttState === ON) {
      throw new RadioError('transmitting', 'PTT is still on after PTT off');
    }
    if (!isAccepted && pttState === null && RADIO_MODELS[this.model].hasPtt) {
      throw new RadioError('refused', 'PTT off and its read-back were both refused');
    }
  }

  /** Resolves with null if the radio does not report PTT. */
  private readPtt(options?: SendOptions): Promise<number | null> {
    return this.sendOptionalRequest(readFirstByte(...PTT), options);
  }

  private async readMode(): Promise<string> {
    const vfoMode = this.hasVfoModeCommand
      ? await this.sendOptionalRequest(createReadRequest(VFO_MODE, formatMode))
      : null;
    if (vfoMode !== null) {
      return vfoMode;
    }
    this.hasVfoModeCommand = false;
    const { dataSubcommand } = RADIO_MODELS[this.model];
    const mode = await this.bus.sendRequest(readFirstByte(READ_MODE));
    const dataFlag =
      dataSubcommand &&
      (await this.sendOptionalRequest(readFirstByte(EXTENDED_SETTING, dataSubcommand)));
    return formatMode([mode, dataFlag ?? OFF]);
  }

  private async selectDataMode(): Promise<void> {
    if (this.hasVfoModeCommand) {
      await this.bus.sendRequest(createSetRequest(...VFO_MODE, USB, ON, WIDEST_FILTER));
      return;
    }
    await this.bus.sendRequest(createSetRequest(SET_MODE, USB, WIDEST_FILTER));
    const { dataSubcommand } = RADIO_MODELS[this.model];
    if (dataSubcommand === null) {
      return;
    }
    const body = [EXTENDED_SETTING, dataSubcommand, ON];
    if (!(await this.sendOptionalRequest(createSetRequest(...body)))) {
      // Some radios require a filter after the data flag.
      await this.bus.sendRequest(createSetRequest(...body, WIDEST_FILTER));
    }
  }

  /** Resolves with null if the radio refuses `request`. */
  private async sendOptionalRequest<Result>(
    request: CivRequest<Result>,
    options?: SendOptions,
  ): Promise<Result | null> {
    try {
      return await this.bus.sendRequest(request, options);
    } catch (error) {
      if (error instanceof RadioError && error.code === 'refused') {
        return null;
      }
      throw error;
    }
  }
}

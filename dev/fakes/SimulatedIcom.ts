import {
  BROADCAST_ADDRESS,
  CivFrameParser,
  decodeFrequency,
  encodeFrame,
  encodeFrequency,
  REPLY_NG,
  REPLY_OK,
} from '@desktop/radio/civFrame';

export const ICOM_MODES = { LSB: 0x00, USB: 0x01, CW: 0x03 } as const;

const MAX_FREQ_HZ = 74_800_000;
const JAM_BYTES = new Uint8Array(5).fill(0xfc);
const OK = [REPLY_OK];
const NG = [REPLY_NG];

/** The CI-V side of an IC-7300, or with `isLegacy` of a radio that lacks command 26. */
export class SimulatedIcom {
  address = 0x94;
  freqHz = 14_074_000;
  mode: number = ICOM_MODES.USB;
  isDataMode = true;
  isSplit = false;
  isTransmitting = false;

  isLegacy = false;
  isPoweredOn = true;
  hasEcho = true;
  hasTransceive = true;
  refusesPtt = false;
  /** This many of the next requests are jammed, and have no effect. */
  collisionCount = 0;
  /** This many of the next requests take effect, but get no reply. */
  lostReplyCount = 0;
  /** This many of the next requests get NG, and have no effect. */
  refusalCount = 0;

  /** Each change that a command made, such as `ptt on` or `freq 7074000`. */
  readonly changes: string[] = [];
  /** Receives what the radio puts on the wire. */
  onOutput: (bytes: Uint8Array) => void = () => {};
  private readonly parser = new CivFrameParser();

  receiveBytes(bytes: Uint8Array): void {
    for (const frame of this.parser.parseBytes(bytes)) {
      if (frame === 'collision' || !this.isPoweredOn || frame.to !== this.address) {
        continue;
      }
      if (this.collisionCount > 0) {
        this.collisionCount--;
        this.onOutput(JAM_BYTES);
        continue;
      }
      if (this.hasEcho) {
        this.onOutput(encodeFrame(frame));
      }
      const body = this.executeCommand(frame.body);
      if (this.lostReplyCount > 0) {
        this.lostReplyCount--;
      } else {
        this.onOutput(encodeFrame({ to: frame.from, from: this.address, body }));
      }
    }
  }

  turnDial(freqHz: number): void {
    this.freqHz = freqHz;
    if (this.hasTransceive) {
      const body = [0x00, ...encodeFrequency(freqHz)];
      this.onOutput(encodeFrame({ to: BROADCAST_ADDRESS, from: this.address, body }));
    }
  }

  private executeCommand(body: readonly number[]): number[] {
    if (this.refusalCount > 0) {
      this.refusalCount--;
      return NG;
    }
    const [command, ...data] = body;
    const isRead = data.length === (command >= 0x1a ? 1 : 0);
    if (command === 0x26 && this.isLegacy) {
      return NG;
    }
    if (!isRead) {
      return this.applySetting(command, data) ? OK : NG;
    }
    const values: Record<number, number[]> = {
      0x03: encodeFrequency(this.freqHz),
      0x04: [this.mode, 0x01],
      0x0f: [Number(this.isSplit)],
      0x1a: [Number(this.isDataMode)],
      0x1c: [Number(this.isTransmitting)],
      0x26: [this.mode, Number(this.isDataMode), 0x01],
    };
    return command in values ? [...body, ...values[command]] : NG;
  }

  private applySetting(command: number, data: readonly number[]): boolean {
    switch (command) {
      case 0x05:
        return this.setFrequency(decodeFrequency(data));
      case 0x06:
        [this.mode, this.isDataMode] = [data[0], false];
        return true;
      case 0x0f:
        this.isSplit = data[0] === 1;
        return true;
      case 0x1a:
        this.isDataMode = data[1] === 1;
        return true;
      case 0x1c:
        return this.setPtt(data[1] === 1);
      case 0x26:
        [this.mode, this.isDataMode] = [data[1], data[2] === 1];
        return true;
      default:
        return false;
    }
  }

  private setFrequency(freqHz: number | null): boolean {
    if (freqHz === null || freqHz > MAX_FREQ_HZ) {
      return false;
    }
    this.freqHz = freqHz;
    this.changes.push(`freq ${freqHz}`);
    return true;
  }

  private setPtt(isOn: boolean): boolean {
    if (isOn && this.refusesPtt) {
      return false;
    }
    if (isOn !== this.isTransmitting) {
      this.isTransmitting = isOn;
      this.changes.push(isOn ? 'ptt on' : 'ptt off');
    }
    return true;
  }
}

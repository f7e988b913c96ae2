import type { SerialConnection, SerialDriver, SerialOptions } from '@desktop/radio/SerialDriver';
import type { Clock } from '@platform/Clock';
import type { SerialPortInfo } from '@platform/RadioControl';

import { SimulatedIcom } from './SimulatedIcom';

export const SIMULATED_PORT: SerialPortInfo = {
  path: '/dev/ttyUSB0',
  description: 'Simulated IC-7300',
};

const RADIO_BAUD_RATE = 19_200;
const LATENCY_MS = 5;
/** The radio's output arrives in pieces of this many bytes, so that frames are split. */
const READ_LENGTH = 4;

/** One serial port with a simulated radio behind it. */
export class FakeSerialDriver implements SerialDriver {
  readonly radio = new SimulatedIcom();
  /** Every write, as upper-case hexadecimal. */
  readonly writtenFrames: string[] = [];
  private isPluggedIn = true;
  private openPort: SerialOptions | null = null;

  constructor(clock: Clock) {
    this.radio.onOutput = bytes => {
      const port = this.openPort;
      clock.startTimer(() => {
        for (let offset = 0; offset < bytes.length; offset += READ_LENGTH) {
          port?.onData(bytes.subarray(offset, offset + READ_LENGTH));
        }
      }, LATENCY_MS);
    };
  }

  isOpen(): boolean {
    return this.openPort !== null;
  }

  setPluggedIn(isPluggedIn: boolean): void {
    this.isPluggedIn = isPluggedIn;
    if (!isPluggedIn) {
      this.openPort?.onDisconnect();
      this.openPort = null;
    }
  }

  async listPorts(): Promise<SerialPortInfo[]> {
    return this.isPluggedIn ? [SIMULATED_PORT] : [];
  }

  async open(options: SerialOptions): Promise<SerialConnection> {
    if (!this.isPluggedIn || this.openPort || options.path !== SIMULATED_PORT.path) {
      throw new Error(`Cannot open ${options.path}`);
    }
    this.openPort = options;
    return {
      write: bytes => {
        const digits = Array.from(bytes, byte => byte.toString(16).padStart(2, '0'));
        this.writtenFrames.push(digits.join(' ').toUpperCase());
        if (this.openPort === options && options.baudRate === RADIO_BAUD_RATE) {
          this.radio.receiveBytes(bytes);
        }
      },
      close: async () => {
        this.openPort = null;
      },
    };
  }
}

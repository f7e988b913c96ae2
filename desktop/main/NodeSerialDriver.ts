import { promisify } from 'node:util';

import { SerialPort } from 'serialport';

import type { SerialPortInfo } from '@platform/RadioControl';

import type { SerialConnection, SerialDriver, SerialOptions } from '../radio/SerialDriver';

export class NodeSerialDriver implements SerialDriver {
  /** USB adapters come first: Linux also lists up to 32 built-in ports, present or not. */
  async listPorts(): Promise<SerialPortInfo[]> {
    const ports = await SerialPort.list();
    return ports
      .sort((first, second) => Number(!first.vendorId) - Number(!second.vendorId))
      .map(({ path, manufacturer }) => ({ path, description: manufacturer ?? null }));
  }

  async open({ path, baudRate, onData, onDisconnect }: SerialOptions): Promise<SerialConnection> {
    // On Windows, `hupcl` would raise DTR on opening. Elsewhere it lowers the lines on closing.
    const hupcl = process.platform !== 'win32';
    const port = new SerialPort({ path, baudRate, hupcl, rtscts: false, autoOpen: false });
    await promisify(port.open.bind(port))();
    // Opening raises DTR and RTS, and a radio can use either as PTT. A virtual port has no such
    // lines and reports an error.
    await new Promise(resolve => port.set({ dtr: false, rts: false }, resolve));

    port.on('data', onData);
    port.on('error', onDisconnect);
    port.on('close', onDisconnect);
    return {
      write: bytes => void port.write(bytes),
      close() {
        port.off('close', onDisconnect);
        return new Promise(resolve => port.close(() => resolve()));
      },
    };
  }
}

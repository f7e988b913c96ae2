import { spawn } from 'node:child_process';
import { on, once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { SerialPort } from 'serialport';
import which from 'which';

import { NodeSerialDriver } from '@desktop/main/NodeSerialDriver';
import { RadioController } from '@desktop/radio/RadioController';
import { SimulatedIcom } from '@dev/fakes/SimulatedIcom';
import { systemClock } from '@platform/Clock';

import { CONNECTION } from '../support/radio';

let directory, socat, icom, controller;

/** socat joins a pty to its standard streams, which the simulated radio reads and writes. */
beforeEach(async () => {
  if (!which.sync('socat', { nothrow: true })) {
    throw new Error('socat is missing: install it to run the serial port tests');
  }
  directory = mkdtempSync(path.join(tmpdir(), 'faintwave-pty-'));
  const portPath = path.join(directory, 'radio');
  socat = spawn('socat', ['-d', '-d', `pty,raw,echo=0,link=${portPath}`, 'stdio']);
  for await (const [text] of on(socat.stderr, 'data')) {
    if (text.includes('starting data transfer loop')) {
      break;
    }
  }
  icom = new SimulatedIcom();
  icom.onOutput = bytes => socat.stdin.write(bytes);
  socat.stdout.on('data', bytes => icom.receiveBytes(bytes));
  controller = new RadioController(new NodeSerialDriver(), systemClock);
  await controller.connect({ ...CONNECTION, portPath });
});

afterEach(async () => {
  await controller.disconnect();
  if (socat.kill()) {
    await once(socat, 'close');
  }
  rmSync(directory, { recursive: true });
});

function waitForEvent(type) {
  return new Promise(resolve =>
    controller.subscribe(event => event.type === type && resolve(event)),
  );
}

test('completes the frequency and PTT sequence of a contact', async () => {
  await controller.tune(7_074_000);
  for (let messageIndex = 0; messageIndex < 3; messageIndex++) {
    expect(await controller.readStatus()).toMatchObject({ freqHz: 7_074_000, mode: 'USB-D' });
    await controller.key();
    controller.unkey();
  }
  await controller.tune(14_074_000);

  expect(icom.changes.join(', ')).toBe(
    'freq 7074000, ptt on, ptt off, ptt on, ptt off, ptt on, ptt off, freq 14074000',
  );
});

test('clears DTR and RTS before the first request', async () => {
  const setLines = jest.spyOn(SerialPort.prototype, 'set');
  const write = jest.spyOn(SerialPort.prototype, 'write');

  await controller.connect({ ...CONNECTION, portPath: path.join(directory, 'radio') });

  expect(setLines.mock.calls[0][0]).toEqual({ dtr: false, rts: false });
  expect(setLines.mock.invocationCallOrder[0]).toBeLessThan(write.mock.invocationCallOrder[0]);
  expect(icom.changes).toEqual([]);
  jest.restoreAllMocks();
});

test('follows the dial', async () => {
  icom.turnDial(21_074_000);

  expect((await waitForEvent('status')).status.freqHz).toBe(21_074_000);
});

test('reports that the device has gone', async () => {
  socat.kill();

  expect(await waitForEvent('disconnected')).toMatchObject({ code: 'portClosed' });
});

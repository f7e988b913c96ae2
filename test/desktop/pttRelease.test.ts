import { once } from 'node:events';

import { PTT_STALL_TIMEOUT_MS, PTT_TIME_LIMIT_MS } from '@desktop/radio/PttGuard';
import { PTT_RENEWAL_INTERVAL_MS } from '@platform/RadioControl';

import { bindLifecycleSources, connectRadioRig, EXCHANGE_MS } from '../support/radio';

const PTT_ON = 'FE FE 94 E0 1C 00 01 FD';
const PTT_OFF = 'FE FE 94 E0 1C 00 00 FD';

async function keyRadio() {
  const rig = await connectRadioRig();
  const sources = bindLifecycleSources(rig.controller);
  await rig.runToCompletion(rig.controller.key());
  expect(rig.icom.isTransmitting).toBe(true);
  const getFaults = () => rig.events.flatMap(event => event.fault ?? []);
  return { ...rig, ...sources, getFaults };
}

test('unkey releases PTT ahead of queued requests', async () => {
  const { clock, controller, icom, serial } = await keyRadio();
  void controller.readStatus();
  await clock.advance(0);

  controller.unkey();
  await clock.advance(EXCHANGE_MS);

  expect(serial.writtenFrames.slice(0, 3)).toEqual([PTT_ON, 'FE FE 94 E0 03 FD', PTT_OFF]);
  expect(icom.isTransmitting).toBe(false);
});

test.each([
  ['webContents', 'render-process-gone'],
  ['webContents', 'did-navigate'],
  ['webContents', 'destroyed'],
  ['webContents', 'unresponsive'],
  ['powerMonitor', 'suspend'],
])('%s event %s releases PTT', async (source, eventName) => {
  const rig = await keyRadio();

  rig[source].emit(eventName);
  await rig.clock.advance(EXCHANGE_MS);

  expect(rig.icom.isTransmitting).toBe(false);
});

test('quitting waits until PTT is released and the port is closed', async () => {
  const { app, clock, icom, serial } = await keyRadio();
  const preventDefault = jest.fn();
  icom.collisionCount = 2;
  const stateAtQuit = once(app, 'quit').then(() => [icom.isTransmitting, serial.isOpen()]);

  app.emit('will-quit', { preventDefault });
  await clock.advance(EXCHANGE_MS);

  expect(preventDefault).toHaveBeenCalled();
  expect(await stateAtQuit).toEqual([false, false]);
});

test('a Windows shutdown, which emits no will-quit, is delayed by quitting', async () => {
  const { app, window } = await keyRadio();
  const [preventDefault, onQuit] = [jest.fn(), jest.fn()];
  app.on('quit', onQuit);

  window.emit('query-session-end', { preventDefault });

  expect(preventDefault).toHaveBeenCalled();
  expect(onQuit).toHaveBeenCalled();
});

test('an uncaught exception is reported only after PTT is released', async () => {
  const { app, clock, icom, mainProcess } = await keyRadio();
  const reports = [];
  app.on('fatalError', error => reports.push([error.message, icom.isTransmitting]));
  icom.collisionCount = 1;

  mainProcess.emit('uncaughtException', new Error('failure'));
  await clock.advance(EXCHANGE_MS);

  expect(reports).toEqual([['failure', false]]);
});

test('a refusal of both PTT off and its read-back is no confirmation', async () => {
  const { clock, controller, icom } = await keyRadio();
  icom.refusalCount = 2;

  controller.unkey();
  await clock.advance(EXCHANGE_MS);

  expect(icom.isTransmitting).toBe(false);
});

test('a radio without PTT commands connects although it refuses them', async () => {
  const { controller, runToCompletion } = await connectRadioRig(
    { model: 'IC-718' },
    { refusalCount: 2 },
  );

  expect(await runToCompletion(controller.readStatus())).toMatchObject({ freqHz: 14_074_000 });
});

test('a renderer that stops renewing loses PTT', async () => {
  const { clock, getFaults, icom } = await keyRadio();

  await clock.advance(PTT_STALL_TIMEOUT_MS);

  expect(icom.isTransmitting).toBe(false);
  expect(getFaults()).toEqual(['stalled']);
});

test('neither renewing nor keying again extends the time limit', async () => {
  const { controller, getFaults, icom, runToCompletion } = await keyRadio();

  for (let timeMs = 0; timeMs < PTT_TIME_LIMIT_MS; timeMs += PTT_RENEWAL_INTERVAL_MS) {
    controller.renewPtt();
    await runToCompletion(controller.key(), PTT_RENEWAL_INTERVAL_MS);
  }

  expect(icom.changes).toEqual(['ptt on', 'ptt off']);
  expect(getFaults()).toEqual(['timeLimit']);
});

test('PTT off is repeated until a silent radio confirms it', async () => {
  const { clock, controller, getFaults, icom } = await keyRadio();
  icom.isPoweredOn = false;
  controller.unkey();
  await clock.advance(60_000);

  icom.isPoweredOn = true;
  await clock.advance(1000);

  expect(icom.isTransmitting).toBe(false);
  expect(getFaults()).toEqual(['unconfirmed']);
});

test('unplugging a keyed radio is reported', async () => {
  const { clock, getFaults, serial } = await keyRadio();

  serial.setPluggedIn(false);
  await clock.advance(EXCHANGE_MS);

  expect(getFaults()).toContain('unconfirmed');
});

test('a keying whose replies are all lost is released', async () => {
  const { controller, icom, runToCompletion } = await connectRadioRig();
  icom.lostReplyCount = 4;

  const error = await runToCompletion(controller.key(), 2900);

  expect(error.code).toBe('timeout');
  expect(icom.changes).toEqual(['ptt on', 'ptt off']);
});

test('unkey cancels the retry of a jammed PTT on', async () => {
  const { clock, controller, icom, runToCompletion } = await connectRadioRig();
  icom.collisionCount = 1;
  const keying = controller.key();
  await clock.advance(0);

  controller.unkey();

  expect((await runToCompletion(keying)).code).toBe('cancelled');
  expect(icom.changes).toEqual([]);
});

import { EventEmitter } from 'node:events';

import { DEFAULT_RADIO_SETTINGS, getConnection } from '@core/radio/settings';
import { LoopbackAudio } from '@desktop/audio/LoopbackAudio';
import { bindRadioLifecycle } from '@desktop/main/radioLifecycle';
import { RadioController } from '@desktop/radio/RadioController';
import { FakeAudioInput } from '@dev/fakes/FakeAudioInput';
import { FakeClock } from '@dev/fakes/FakeClock';
import { FakeSerialDriver, SIMULATED_PORT } from '@dev/fakes/FakeSerialDriver';

import { createTestPlatform } from './createTestPlatform';
import { PRO_ENTITLEMENT } from './proEntitlement';
import { startServices } from './startServices';
import { createStationDriver } from './stationDriver';

export const CONNECTION = getConnection({
  ...DEFAULT_RADIO_SETTINGS,
  portPath: SIMULATED_PORT.path,
});
/** Longer than any exchange with a healthy simulated radio, and shorter than the poll interval. */
export const EXCHANGE_MS = 200;

/** Returns the real controller on a simulated radio, not yet connected. */
export function createRadioRig(clock = new FakeClock(0)) {
  const serial = new FakeSerialDriver(clock);
  const controller = new RadioController(serial, clock);
  const events = [];
  controller.subscribe(event => events.push(event));

  /** Advances the clock, and resolves with the result or the error of `operation`. */
  async function runToCompletion(operation, durationMs = EXCHANGE_MS) {
    const outcome = operation.catch(error => error);
    await clock.advance(durationMs);
    return outcome;
  }

  return { clock, serial, icom: serial.radio, controller, events, runToCompletion };
}

export async function connectRadioRig(connection = {}, radioState = {}) {
  const rig = createRadioRig();
  Object.assign(rig.icom, radioState);
  await rig.runToCompletion(rig.controller.connect({ ...CONNECTION, ...connection }));
  rig.serial.writtenFrames.length = 0;
  return rig;
}

/** Binds `controller` to emitters that stand in for Electron's, and returns them. */
export function bindLifecycleSources(controller) {
  const app = Object.assign(new EventEmitter(), { quit: () => app.emit('quit') });
  const sources = {
    app,
    mainProcess: new EventEmitter(),
    powerMonitor: new EventEmitter(),
    webContents: new EventEmitter(),
    window: new EventEmitter(),
    onFatalError: error => app.emit('fatalError', error),
  };
  bindRadioLifecycle(controller, sources);
  return sources;
}

export function createDesktopTestPlatform() {
  const base = createTestPlatform();
  const { serial, icom, controller } = createRadioRig(base.clock);
  const loopbackInput = new FakeAudioInput(base.clock);
  const systemAudio = new LoopbackAudio({ ...base, loopbackInput });
  const platform = {
    ...base,
    deviceKind: 'desktop',
    radioControl: controller,
    systemAudio,
    audioInput: systemAudio.audioInput,
    audioDevices: systemAudio.audioDevices,
  };
  return { platform, serial, icom, loopbackInput };
}

/** Starts the services on a desktop whose radio control is turned on. */
export async function startDesktop({ isPro = true, settings = {}, radioState = {} } = {}) {
  const desktop = createDesktopTestPlatform();
  const { platform, services } = await startServices({ platform: desktop.platform });
  Object.assign(desktop.icom, radioState);
  if (isPro) {
    await services.entitlement.applyEntitlement(PRO_ENTITLEMENT);
  }
  services.radioSettings.update({ ...CONNECTION, isEnabled: true, ...settings });
  await platform.clock.advance(EXCHANGE_MS);
  return { ...desktop, services, station: createStationDriver(platform) };
}

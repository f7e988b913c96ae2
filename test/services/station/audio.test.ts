import { USB_DEVICE } from '@dev/fakes/FakeAudioDevices';
import { createTestPlatform } from '@test/support/createTestPlatform';
import { startStation } from '@test/support/startStation';

const USB_SELECTION = { id: USB_DEVICE.id, name: USB_DEVICE.name };
const USB_PROFILE = { inputDevice: USB_SELECTION, outputDevice: USB_SELECTION };

async function startTransmittingOverUsb({ profile = {}, devices = {} } = {}) {
  const platform = createTestPlatform();
  Object.assign(platform.audioDevices, devices).connect();
  const station = await startStation({ platform, profile });
  station.qso.callCq();
  await station.advance(5000);
  return station;
}

function emitLevels(station, count, reading) {
  for (let index = 0; index < count; index++) {
    station.platform.decoderHost.emitSpectrum(reading);
  }
}

describe('losing the USB interface', () => {
  test.each([
    ['selected', { profile: USB_PROFILE }],
    ["the system's default", {}],
    ['possibly the unnamed default', { devices: { reportsDefaults: false } }],
  ])('halts TX and falls back to the microphone when it was %s', async (_, options) => {
    const station = await startTransmittingOverUsb(options);
    const { audioDevices, audioInput, audioOutput } = station.platform;

    audioDevices.disconnect();
    await station.advance(0);

    expect(audioOutput.isPlaying()).toBe(false);
    expect(station.transmit.store.getState()).toMatchObject({
      isEnabled: false,
      notice: { kind: 'deviceLost' },
    });
    expect(audioInput).toMatchObject({ isCapturing: true, deviceId: null });
    expect(station.audioRoutes.store.getState().missingInputName).toBe(USB_DEVICE.name);
  });

  test('never moves tones from a selected output to the loudspeaker', async () => {
    const station = await startTransmittingOverUsb({ profile: USB_PROFILE });
    station.platform.audioDevices.disconnect();
    await station.advance(0);

    station.transmit.setEnabled(true);
    await station.advanceToSlot(6);

    expect(station.transmit.store.getState().blocker).toBe('outputMissing');
    expect(station.listTransmissions()).toHaveLength(1);
  });

  test('recovers on reconnection under a new id, with TX still off', async () => {
    const station = await startTransmittingOverUsb({ profile: USB_PROFILE });
    const { audioDevices, audioInput, audioOutput } = station.platform;
    audioDevices.disconnect();
    await station.advance(0);

    audioDevices.connect({ ...USB_DEVICE, id: 'usb-2' });
    await station.advanceToSlot(3);

    expect(audioInput.deviceId).toBe('usb-2');
    expect(station.audioRoutes.store.getState().missingInputName).toBeNull();
    expect(station.listTransmissions()).toHaveLength(1);
    station.transmit.setEnabled(true);
    await station.advanceToSlot(5);
    expect(audioOutput.playbacks[1].deviceId).toBe('usb-2');
  });

  test('is noticed on return from the background', async () => {
    const station = await startTransmittingOverUsb();
    const { audioDevices, lifecycle } = station.platform;
    lifecycle.setState('background');
    jest.spyOn(audioDevices, 'emit').mockImplementation(() => {});
    audioDevices.disconnect();

    lifecycle.setState('foreground');
    station.qso.resume();
    await station.advanceToSlot(4);

    expect(station.listTransmissions()).toHaveLength(1);
  });

  test('leaves TX on when the lost device was not in use', async () => {
    const station = await startTransmittingOverUsb({ profile: USB_PROFILE });
    const headset = { id: 'headset', name: 'Headset', kind: 'bluetooth' };

    station.platform.audioDevices.connect(headset);
    await station.advance(0);
    station.platform.audioDevices.disconnect(headset);
    await station.advance(0);

    expect(station.platform.audioOutput.isPlaying()).toBe(true);
  });
});

describe('capture', () => {
  test('waits for permission, and starts when it is granted in the system settings', async () => {
    const platform = createTestPlatform();
    platform.microphonePermission.promptResult = 'denied';
    const station = await startStation({ platform });
    expect(station.audio.store.getState().permission).toBe('denied');
    expect(platform.audioInput.isCapturing).toBe(false);

    platform.lifecycle.setState('background');
    platform.microphonePermission.status = 'granted';
    platform.lifecycle.setState('foreground');
    await station.advance(100);

    expect(station.audio.store.getState().status).toBe('running');
  });

  test.each([44_100, 48_000])('stamps samples at %d Hz with their time', async sampleRateHz => {
    const platform = createTestPlatform();
    platform.audioInput.sampleRateHz = sampleRateHz;
    const station = await startStation({ platform });

    await station.advanceToSlot(1, 100);

    expect(platform.decoderHost.lastAudioStartMs).toBe(station.getSlotStartMs(1));
  });

  test('reports 2 s without samples and restarts', async () => {
    const station = await startStation();
    const { audioInput } = station.platform;
    await station.advance(100);

    audioInput.isStalled = true;
    await station.advance(2000);
    expect(station.audio.store.getState().status).toBe('stalled');
    audioInput.isStalled = false;
    await station.advance(100);

    expect(audioInput.startCount).toBe(2);
    expect(station.audio.store.getState().status).toBe('running');
  });

  test('reports an input error and retries until the device opens', async () => {
    const station = await startStation();
    const { audioInput } = station.platform;
    audioInput.startError = new Error('device busy');

    audioInput.emitError(new Error('stream closed'));
    await station.advance(5000);
    expect(station.audio.store.getState()).toMatchObject({
      status: 'failed',
      errorMessage: 'device busy',
    });
    audioInput.startError = null;
    await station.advance(3000);

    expect(station.audio.store.getState().status).toBe('running');
  });

  test.each([
    ['silence', { rmsDbfs: -100 }],
    ['clipping', { rmsDbfs: -3, isClipping: true }],
    [null, { rmsDbfs: -30 }],
  ])('gives the level advice %s', async (advice, reading) => {
    const station = await startStation();

    emitLevels(station, 20, reading);

    expect(station.audio.levelStore.getState()).toEqual({ rmsDbfs: reading.rmsDbfs, advice });
  });

  test('does not call the input silent while we transmit', async () => {
    const station = await startTransmittingOverUsb();

    emitLevels(station, 40, { rmsDbfs: -100 });

    expect(station.audio.levelStore.getState().advice).toBeNull();
  });

  test('keeps the screen awake only while receiving with that setting on', async () => {
    const station = await startStation();
    const { lifecycle, wakeLock } = station.platform;
    expect(wakeLock.isActive).toBe(true);

    lifecycle.setState('background');
    expect(wakeLock.isActive).toBe(false);
    lifecycle.setState('foreground');
    await station.advance(0);
    expect(wakeLock.isActive).toBe(true);
    await station.profile.update({ keepScreenAwake: false });

    expect(wakeLock.isActive).toBe(false);
  });
});

describe('an interruption', () => {
  test('halts TX, and only capture resumes when it ends', async () => {
    const station = await startTransmittingOverUsb();
    const { audioDevices, audioOutput } = station.platform;

    audioDevices.emit('interruptionBegan');
    expect(audioOutput.isPlaying()).toBe(false);
    expect(station.audio.store.getState().status).toBe('interrupted');
    audioDevices.emit('interruptionEnded');
    await station.advanceToSlot(4);

    expect(station.audio.store.getState().status).toBe('running');
    expect(station.transmit.store.getState().notice).toEqual({ kind: 'interrupted' });
    expect(station.listTransmissions()).toHaveLength(1);
  });
});

describe('output', () => {
  test('is one finite buffer per transmission, with the VOX tone inside the first 0.5 s', async () => {
    const station = await startStation({ profile: { voxLeadMs: 400, txLevelPercent: 30 } });

    await station.answerCq();
    await station.advanceToSlot(2, 10_000);

    const { playbacks } = station.platform.audioOutput;
    expect(playbacks.map(({ wallStartMs, gain }) => [wallStartMs, gain])).toEqual([
      [station.getSlotStartMs(1) + 100, 0.3],
    ]);
    expect(playbacks[0].endMs - playbacks[0].audibleStartMs).toBe(13_040);
  });

  test('the test tone ends by itself after 10 s', async () => {
    const station = await startStation();

    expect(station.transmit.startTestTone()).toBeNull();
    await station.advance(11_000);

    const [tone] = station.platform.audioOutput.playbacks;
    expect(tone.endMs - tone.audibleStartMs).toBe(10_000);
    expect(station.transmit.store.getState().isTestToneOn).toBe(false);
  });

  test('the test tone follows the level without getting longer, and Halt stops it', async () => {
    const station = await startStation();
    const { audioOutput } = station.platform;
    station.transmit.startTestTone();
    await station.advance(2000);
    const { endMs } = audioOutput.getCurrentPlayback();

    await station.profile.update({ txLevelPercent: 80 });
    expect(audioOutput.getCurrentPlayback()).toMatchObject({ gain: 0.8, endMs });
    station.transmit.halt();

    expect(audioOutput.isPlaying()).toBe(false);
    expect(station.transmit.store.getState().isTestToneOn).toBe(false);
  });

  test('the test tone is refused while a contact waits for the partner', async () => {
    const station = await startStation({ profile: { maxTxCycles: 1 } });
    await station.answerCq();

    await station.advanceToSlot(2);

    expect(station.transmit.startTestTone()).toBe('busy');
  });

  test('the test tone needs TX Enable and an empty queue', async () => {
    const station = await startStation({ isTxEnabled: false });
    expect(station.transmit.startTestTone()).toBe('disabled');

    station.transmit.setEnabled(true);
    await station.answerCq();

    expect(station.transmit.startTestTone()).toBe('busy');
  });
});

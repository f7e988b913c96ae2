import fc from 'fast-check';

import { getSlotParity } from '@core/slot';
import { USB_DEVICE } from '@dev/fakes/FakeAudioDevices';
import { createTestPlatform, TEST_START_MS } from '@test/support/createTestPlatform';
import { startStation } from '@test/support/startStation';

const SLOT_MS = 15_000;
const WATCHDOG_MS = 120_000;
const SAMPLING_INTERVAL_MS = 250;
const CALLS = ['K1ABC', 'G0XYZ', 'PJ4/PA9XYZ'];
const ANSWER_BY_STATE = {
  CallingCQ: 'FN42',
  Replying: '-08',
  SentReport: 'R-08',
  SentRReport: 'RR73',
  SentRR73: '73',
};

const messageArbitrary = fc
  .tuple(
    fc.constantFrom('W9XYZ', 'W9XYZ', 'CQ', 'VK2DEF'),
    fc.constantFrom(...CALLS, '<...>'),
    fc.constantFrom('FN42', '-08', 'R-15', 'RRR', 'RR73', '73', 'R FN42'),
  )
  .map(words => words.join(' '));

const createAction = (weight, type, value = fc.constant(null)) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), value }),
});

const actionArbitrary = fc.oneof(
  createAction(12, 'wait', fc.integer({ min: 1, max: 20_000 })),
  createAction(2, 'wait', fc.constant(WATCHDOG_MS)),
  createAction(14, 'receiveAnswer'),
  createAction(6, 'receive', fc.array(messageArbitrary, { maxLength: 3 })),
  createAction(2, 'receiveLate', fc.array(messageArbitrary, { maxLength: 2 })),
  createAction(5, 'tap', fc.nat(5)),
  createAction(4, 'callCq'),
  createAction(2, 'sendStep', fc.constantFrom('reply', 'report', 'rr73', '73')),
  createAction(1, 'sendFreeText'),
  createAction(1, 'cancel'),
  createAction(2, 'resume'),
  createAction(8, 'enable'),
  createAction(1, 'halt'),
  createAction(1, 'startTestTone'),
  createAction(1, 'stepClock', fc.integer({ min: -40_000, max: 40_000 })),
  createAction(1, 'loseDevice', fc.boolean()),
  createAction(1, 'interrupt'),
  createAction(1, 'goToBackground', fc.integer({ min: 0, max: 40_000 })),
  createAction(1, 'terminateWorker'),
  createAction(1, 'changeBriefly', fc.constantFrom({ callsign: '' }, { dialFreqHz: 14_349_000 })),
);

/** Applies actions to a station, and keeps its own account of what forbids audio. */
class Scenario {
  violations = [];
  audibleSampleCount = 0;
  prohibitions = new Set();
  lastInteractionMs = 0;
  checkedPlaybacks = new WeakSet();

  constructor(station) {
    this.station = station;
    this.platform = station.platform;
  }

  async run(actions) {
    this.scheduleSampling();
    for (const { type, value } of actions) {
      await this[type](value);
      await this.station.advance(0);
      this.checkAudio();
    }
    this.station.stop();
  }

  scheduleSampling() {
    this.platform.clock.startTimer(() => {
      this.checkAudio();
      this.scheduleSampling();
    }, SAMPLING_INTERVAL_MS);
  }

  checkAudio() {
    const { audioOutput, clock } = this.platform;
    const playback = audioOutput.getCurrentPlayback();
    if (!playback) {
      return;
    }
    this.audibleSampleCount++;
    const broken = [...this.prohibitions];
    if (!this.station.transmit.store.getState().isEnabled) {
      broken.push('TX off');
    }
    if (clock.getMonotonicTimeMs() > this.lastInteractionMs + WATCHDOG_MS) {
      broken.push('watchdog');
    }
    if (playback.deviceId !== USB_DEVICE.id) {
      broken.push('loudspeaker');
    }
    if (this.isInPartnerSlot(playback)) {
      broken.push("partner's parity");
    }
    this.violations.push(...broken);
  }

  /** Compares the time of the audio with the slot in which the partner was last decoded. */
  isInPartnerSlot(playback) {
    if (!this.checkedPlaybacks.has(playback)) {
      const qso = this.station.getQso();
      const isInProgress = qso && qso.state !== 'Complete' && qso.state !== 'Abandoned';
      playback.partnerSlotMs = isInProgress ? qso.lastHeardSlotMs : null;
      this.checkedPlaybacks.add(playback);
    }
    const parity = getSlotParity(this.station.clock.getNowMs(), 'FT8');
    return playback.partnerSlotMs && parity === getSlotParity(playback.partnerSlotMs, 'FT8');
  }

  touch() {
    this.lastInteractionMs = this.platform.clock.getMonotonicTimeMs();
    this.station.transmit.recordUserInteraction();
  }

  getCurrentSlot() {
    return Math.floor((this.station.clock.getNowMs() - TEST_START_MS) / SLOT_MS);
  }

  wait(durationMs) {
    return this.station.advance(durationMs);
  }

  receive(messages) {
    return this.station.receiveSlot({ messages });
  }

  receiveLate(messages) {
    return this.station.deliverDecodes(this.getCurrentSlot() - 1, messages);
  }

  /** Plays a partner who follows the sequence, so that scenarios reach its later steps. */
  async receiveAnswer() {
    const qso = this.station.getQso();
    if (!qso || !ANSWER_BY_STATE[qso.state]) {
      return this.receive(['CQ K1ABC FN42']);
    }
    await this.station.receiveSlot({ parity: qso.myParity });
    return this.receive([`W9XYZ ${qso.partnerCall ?? 'G0XYZ'} ${ANSWER_BY_STATE[qso.state]}`]);
  }

  tap(index) {
    const decodes = this.station.getDecodes();
    this.touch();
    if (decodes.length > 0 && this.station.qso.answerDecode(decodes[index % decodes.length])) {
      this.prohibitions.delete('resume unanswered');
    }
  }

  runCommand(command) {
    this.touch();
    this.prohibitions.delete('resume unanswered');
    command(this.station.qso);
  }

  callCq() {
    this.runCommand(qso => qso.callCq());
  }

  sendStep(step) {
    this.runCommand(qso => qso.sendStep(step));
  }

  sendFreeText() {
    this.runCommand(qso => qso.sendFreeText('TNX 73 GL'));
  }

  cancel() {
    this.runCommand(qso => qso.cancel());
  }

  resume() {
    this.runCommand(qso => qso.resume());
  }

  startTestTone() {
    this.resume();
    this.station.transmit.startTestTone();
  }

  enable() {
    this.touch();
    this.prohibitions.delete('halted');
    this.station.transmit.setEnabled(true);
  }

  halt() {
    this.touch();
    this.station.transmit.halt();
    this.prohibitions.add('halted');
  }

  stepClock(stepMs) {
    this.platform.clock.stepWallTime(stepMs);
  }

  async loseDevice(shouldEnableMeanwhile) {
    this.platform.audioDevices.disconnect();
    await this.wait(0);
    this.prohibitions.add('halted');
    if (shouldEnableMeanwhile) {
      this.enable();
    }
    await this.waitUnder('device lost', 2 * SLOT_MS);
    this.platform.audioDevices.connect();
    this.prohibitions.add('halted');
  }

  async interrupt() {
    this.platform.audioDevices.emit('interruptionBegan');
    this.prohibitions.add('halted');
    await this.wait(3000);
    this.platform.audioDevices.emit('interruptionEnded');
  }

  async goToBackground(durationMs) {
    const state = this.station.getQso()?.state;
    this.platform.lifecycle.setState('background');
    if (ANSWER_BY_STATE[state] && state !== 'SentRR73') {
      this.prohibitions.add('resume unanswered');
    }
    await this.waitUnder('background', durationMs);
    this.platform.lifecycle.setState('foreground');
  }

  terminateWorker() {
    this.platform.decoderHost.terminate();
  }

  async changeBriefly(changes) {
    const { profile } = this.station;
    const { callsign, dialFreqHz } = profile.getProfile();
    await profile.update(changes);
    this.enable();
    this.sendFreeText();
    await this.waitUnder('no callsign, or out of band', 2 * SLOT_MS);
    await profile.update({ callsign, dialFreqHz });
  }

  async waitUnder(prohibition, durationMs) {
    this.prohibitions.add(prohibition);
    this.checkAudio();
    await this.wait(durationMs);
    this.prohibitions.delete(prohibition);
  }
}

async function runScenario(actions, isAutoReplyOn) {
  const platform = createTestPlatform();
  platform.audioDevices.connect();
  const outputDevice = { id: USB_DEVICE.id, name: USB_DEVICE.name };
  const profile = { outputDevice, watchdogMin: WATCHDOG_MS / 60_000, maxTxCycles: 3 };
  const station = await startStation({ platform, profile });
  // Decodes are handed in, and capturing silence would take most of the test's time.
  station.audio.stop();
  station.qso.setAutoReplyEnabled(isAutoReplyOn);
  const completedIds = new Set();
  station.qso.store.subscribe(({ qso }) => qso?.state === 'Complete' && completedIds.add(qso.id));
  const scenario = new Scenario(station);
  await scenario.run(actions);
  return { scenario, completedIds, entries: station.entries };
}

test('random operation never sounds against a safety rule, and logs each contact once', async () => {
  const totals = { audibleSampleCount: 0, entryCount: 0 };
  const actionsArbitrary = fc.array(actionArbitrary, { minLength: 1, maxLength: 60, size: 'max' });

  await fc.assert(
    fc.asyncProperty(actionsArbitrary, fc.boolean(), async (actions, isAutoReplyOn) => {
      const { scenario, completedIds, entries } = await runScenario(actions, isAutoReplyOn);

      const loggedIds = entries.map(({ id }) => id);
      expect([...new Set(scenario.violations)]).toEqual([]);
      expect(new Set(loggedIds).size).toBe(loggedIds.length);
      expect(loggedIds).toEqual(expect.arrayContaining([...completedIds]));
      expect(entries.filter(({ call }) => !CALLS.includes(call))).toEqual([]);
      totals.audibleSampleCount += scenario.audibleSampleCount;
      totals.entryCount += entries.length;
    }),
    {
      seed: Number(process.env.PROPERTY_SEED ?? 1),
      numRuns: Number(process.env.PROPERTY_RUNS ?? 100),
    },
  );

  // The scenarios must reach transmissions and completed contacts to show anything.
  expect(totals.audibleSampleCount).toBeGreaterThan(4000);
  expect(totals.entryCount).toBeGreaterThan(20);
});

import seedrandom from 'seedrandom';

import { isInProgress } from '@core/qso/contact';
import { FakeClock } from '@dev/fakes/FakeClock';
import { InProcessDecoderHost } from '@dev/fakes/InProcessDecoderHost';
import { AudioChannel } from '@test/support/AudioChannel';
import { createTestPlatform, TEST_START_MS } from '@test/support/createTestPlatform';
import { startStation } from '@test/support/startStation';

const LOSS_PROBABILITY = 0.3;
const REAL_DECODER_TIMEOUT_MS = 600_000;
/** Each of three steps can take six cycles of two slots, and so can the RR73 that follows. */
const MAX_CONTACT_SLOT_COUNT = 60;

async function startStations({ callerProfile, answererProfile, createDecoderHost }) {
  const clock = new FakeClock(TEST_START_MS);
  const start = (profile, sampleRateHz) => {
    const platform = createTestPlatform({ clock, ...createDecoderHost?.() });
    platform.audioInput.sampleRateHz = sampleRateHz;
    return startStation({ platform, profile });
  };
  const caller = await start(callerProfile, 48_000);
  const answerer = await start({ grid: 'FN42', txFreqHz: 900, ...answererProfile }, 44_100);
  return { caller, answerer };
}

/**
 * One station calls CQ, and the other taps it once. Runs until neither has anything to send, and
 * returns the entries that each has logged meanwhile.
 */
async function runContact({ caller, answerer }, advanceSlot) {
  const stations = [caller, answerer];
  const previousEntryCounts = stations.map(station => station.entries.length);
  const startMs = caller.clock.getNowMs();
  let hasTapped = false;
  caller.qso.callCq();
  for (let slotCount = 0; slotCount < MAX_CONTACT_SLOT_COUNT; slotCount++) {
    await advanceSlot();
    const cq = answerer.getDecodes().find(decode => decode.isCQ && decode.slotStartMs >= startMs);
    hasTapped ||= cq !== undefined && answerer.qso.answerDecode(cq);
    const isAnswererDone = hasTapped && answerer.qso.isIdle();
    const isCallingAgain = caller.transmit.store.getState().queued?.text.startsWith('CQ');
    if (isAnswererDone && isCallingAgain) {
      caller.qso.cancel();
    }
    if (stations.every(station => station.qso.isIdle())) {
      break;
    }
  }
  const [callerEntries, answererEntries] = stations.map((station, index) =>
    station.entries.slice(previousEntryCounts[index]),
  );
  return { callerEntries, answererEntries };
}

/** Runs `contactCount` contacts, checks each, and returns how many both stations logged. */
async function runContacts(stations, contactCount, advanceSlot) {
  let agreedCount = 0;
  for (let index = 0; index < contactCount; index++) {
    const { callerEntries, answererEntries } = await runContact(stations, advanceSlot);

    expect(Object.values(stations).filter(station => isInProgress(station.getQso()))).toEqual([]);
    expect(Math.max(callerEntries.length, answererEntries.length)).toBeLessThanOrEqual(1);
    if (answererEntries.length === 1) {
      const [{ call, myCall, rstSent, rstRcvd }] = answererEntries;
      expect(callerEntries).toMatchObject([
        { call: myCall, myCall: call, rstSent: rstRcvd, rstRcvd: rstSent },
      ]);
      agreedCount++;
    }
  }
  return agreedCount;
}

test.each([
  ['FT8', 'K1ABC', 2],
  ['FT4', 'PJ4/K1ABC', 2],
])(
  'over noisy audio that loses 30%% of transmissions, %s contacts with %s end and agree',
  async (defaultMode, callsign, contactCount) => {
    const stations = await startStations({
      callerProfile: { defaultMode },
      answererProfile: { defaultMode, callsign },
      createDecoderHost: () => ({ decoderHost: new InProcessDecoderHost() }),
    });
    const { caller, answerer } = stations;
    const channels = [
      [caller, answerer],
      [answerer, caller],
    ].map(
      ([from, to], index) =>
        new AudioChannel({
          from: from.platform,
          to: to.platform,
          lossProbability: LOSS_PROBABILITY,
          seed: `${defaultMode} ${index}`,
        }),
    );
    const slotMs = defaultMode === 'FT8' ? 15_000 : 7500;

    const agreedCount = await runContacts(stations, contactCount, () => caller.advance(slotMs));

    expect(agreedCount).toBeGreaterThanOrEqual(contactCount / 2);
    expect(channels[0].lostCount + channels[1].lostCount).toBeGreaterThan(0);
  },
  REAL_DECODER_TIMEOUT_MS,
);

test.each([
  [0.3, 45],
  [0.6, 25],
])(
  'with messages lost at a rate of %d and a changing SNR, 50 contacts end and agree',
  async (lossProbability, minimumAgreedCount) => {
    const stations = await startStations({ answererProfile: { callsign: 'K1ABC' } });
    const { caller, answerer } = stations;
    // Decodes are handed in, and capturing silence would take most of the test's time.
    caller.audio.stop();
    answerer.audio.stop();
    const getRandom = seedrandom(`messages ${lossProbability}`);
    const receiveText = (transmission, slot) => {
      const isReceived = transmission?.slot === slot && getRandom() >= lossProbability;
      const snrDb = Math.round(getRandom() * 30 - 20);
      return isReceived ? [{ message: transmission.text, snrDb }] : [];
    };
    let slot = 0;

    const agreedCount = await runContacts(stations, 50, async () => {
      await caller.advanceToSlot(slot, 13_500);
      await caller.deliverDecodes(slot, receiveText(answerer.getTransmissions().at(-1), slot));
      await answerer.deliverDecodes(slot, receiveText(caller.getTransmissions().at(-1), slot));
      await caller.advanceToSlot(++slot);
    });

    expect(agreedCount).toBeGreaterThanOrEqual(minimumAgreedCount);
  },
);

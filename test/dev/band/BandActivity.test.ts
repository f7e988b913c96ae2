import { BandActivity } from '@dev/band/BandActivity';
import { SeededRandom } from '@dev/band/SeededRandom';
import { createStationProfiles } from '@dev/band/stationProfiles';
import { checkMessage } from '@modem/message';

/** `runSlot` advances one FT8 slot, in which the user optionally sends a text. */
function createBand({ seed = 1, missProbability = 0 } = {}) {
  const random = new SeededRandom(seed);
  const profiles = createStationProfiles(48, random);
  const activity = new BandActivity({ mode: 'FT8', profiles, random, missProbability });
  let slotStartMs = 0;

  function runSlot(userText?: string) {
    slotStartMs += 15000;
    const texts = activity.planSlot(slotStartMs).map(({ text }) => text);
    if (userText) {
      activity.receiveUserText(userText, slotStartMs);
    }
    return texts;
  }

  /** Returns the messages to the user in the slot after `userText`. */
  function exchange(userText?: string) {
    runSlot(userText);
    return runSlot().filter(text => text.split(' ')[0].includes('W9XYZ'));
  }

  const findCqCall = () =>
    runSlot()
      .find(text => text.startsWith('CQ '))!
      .split(' ')[1];
  return { profiles, runSlot, exchange, findCqCall };
}

const SEEDS = [...Array(20).keys()];

test('has distinct stations from -24 to +10 dB', () => {
  const { profiles } = createBand();

  expect(new Set(profiles.map(({ call }) => call)).size).toBe(48);
  expect([profiles[0].snrDb, profiles[47].snrDb]).toEqual([10, -24]);
});

test('repeats its activity for the same seed only', () => {
  const [first, second, other] = [1, 1, 2].map(seed => createBand({ seed }).runSlot());

  expect(second).toEqual(first);
  expect(other).not.toEqual(first);
});

test('stations work each other with standard messages', () => {
  const { runSlot } = createBand({ missProbability: 0.1 });

  const texts = Array.from({ length: 40 }, () => runSlot()).flat();

  expect(texts.filter(text => !checkMessage(text).isValid)).toEqual([]);
  expect(texts.length / 40).toBeGreaterThan(15);
  for (const pattern of [/^CQ /, / [+-]\d\d$/, / R[+-]\d\d$/, / RR73$/, / 73$/]) {
    expect(texts).toContainEqual(expect.stringMatching(pattern));
  }
});

test.each(SEEDS)('a station that called CQ completes a contact with the user (seed %d)', seed => {
  const { exchange, findCqCall } = createBand({ seed });
  const call = findCqCall();

  expect(exchange(`${call} W9XYZ EN37`)).toEqual([
    expect.stringMatching(`^W9XYZ ${call} [+-]\\d\\d$`),
  ]);
  expect(exchange(`${call} W9XYZ R-12`)).toEqual([`W9XYZ ${call} RR73`]);
  expect(exchange(`${call} W9XYZ 73`)).toEqual([]);
});

test('a station repeats an unanswered report three times, then stops', () => {
  const { exchange, findCqCall } = createBand();
  const report = exchange(`${findCqCall()} W9XYZ EN37`);

  expect([exchange(), exchange(), exchange(), exchange()]).toEqual([report, report, report, []]);
});

test("stations pile up on the user's CQ", () => {
  const callerCounts = SEEDS.map(seed => createBand({ seed }).exchange('CQ W9XYZ EN37').length);

  expect(Math.min(...callerCounts)).toBeGreaterThanOrEqual(1);
  expect(callerCounts.filter(count => count >= 2).length).toBeGreaterThan(15);
});

test('a caller completes a contact with a compound callsign while the others stand by', () => {
  const { exchange } = createBand();
  const call = exchange('CQ KH6/W9XYZ')[0].split(' ')[1];

  expect(exchange(`${call} <KH6/W9XYZ> -12`)).toEqual([
    expect.stringMatching(`^<KH6/W9XYZ> ${call} R[+-]\\d\\d$`),
  ]);
  expect(exchange(`<${call}> KH6/W9XYZ RR73`)).toEqual([`KH6/W9XYZ <${call}> 73`]);
});

test('no station answers free text', () => {
  expect(createBand().exchange('TNX W9XYZ 73')).toEqual([]);
});

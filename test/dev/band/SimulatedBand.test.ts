import { SimulatedBand, type SimulatedHeardReport } from '@dev/band';
import { FakeClock } from '@dev/fakes/FakeClock';
import { InProcessDecoderHost } from '@dev/fakes/InProcessDecoderHost';
import { packMessage } from '@modem/message';
import { type Mode, MODE_PARAMETERS, MODES } from '@modem/mode';
import { synthesizeWaveform } from '@modem/transmitter';
import type { ModemDecode } from '@modem/worker/protocol';

/** Connects a band to the real decoder, at the start of a slot. */
async function startBand(mode: Mode) {
  const clock = new FakeClock(Date.UTC(2027, 0, 10, 12));
  const band = new SimulatedBand({
    clock,
    stationDecoderHost: new InProcessDecoderHost(),
    stationCount: 20,
    missProbability: 0,
  });
  const host = band.followMode(new InProcessDecoderHost());
  const decodes: ModemDecode[] = [];
  const reports: SimulatedHeardReport[] = [];
  band.subscribeToHeardReports(report => reports.push(report));
  host.start({
    onEvent: event => event.type === 'decode' && decodes.push(event.decode),
    onTerminated: () => {},
  });
  await band.audioOutput.open();
  await band.audioInput.start({
    deviceId: null,
    onChunk: chunk => host.send({ type: 'audio', ...chunk, startMs: clock.getWallTimeMs() - 100 }),
    onError: () => {},
  });
  host.send({ type: 'startStream', streamId: 1, mode });

  async function receiveSlot() {
    await clock.advance(MODE_PARAMETERS[mode].slotMs);
    return decodes.splice(0);
  }

  function transmit(text: string) {
    const samples = synthesizeWaveform({
      mode,
      payload: packMessage(text)!,
      freqHz: 1500,
      sampleRateHz: 48000,
    });
    band.audioOutput.play({
      samples,
      sampleRateHz: 48000,
      startMonotonicMs: clock.getMonotonicTimeMs() + 500,
      gain: 0.5,
    });
  }

  return { band, clock, reports, receiveSlot, transmit };
}

describe.each(MODES)('%s', mode => {
  test('stations decode at the SNR, DT and frequency of their profiles', async () => {
    const { band, receiveSlot } = await startBand(mode);

    const decodes = await receiveSlot();

    expect(decodes.length).toBeGreaterThanOrEqual(5);
    for (const { message, snrDb, dtSec, freqHz } of decodes) {
      const station = band.stations.find(({ call }) => call === message.split(' ')[1])!;
      expect(Math.abs(snrDb - station.snrDb)).toBeLessThan(station.fadingDepthDb + 2);
      expect(Math.abs(dtSec - station.dtSec)).toBeLessThan(0.05);
      expect(Math.abs(freqHz - station.freqHz)).toBeLessThan(2);
    }
  });

  test('a station decodes our audio and answers it', async () => {
    const { reports, receiveSlot, transmit } = await startBand(mode);
    const call = (await receiveSlot())
      .find(({ message }) => message.startsWith('CQ '))!
      .message.split(' ')[1];

    transmit(`${call} W9XYZ EN37`);
    const decodesWhileTransmitting = await receiveSlot();
    const decodes = await receiveSlot();

    expect(decodesWhileTransmitting).toEqual([]);
    expect(decodes.map(({ message }) => message)).toContainEqual(
      expect.stringMatching(`^W9XYZ ${call} [+-]\\d\\d$`),
    );
    expect(reports).toContainEqual(
      expect.objectContaining({ receiverCall: call, senderCall: 'W9XYZ', mode, freqHz: 1500 }),
    );
  });
});

test('no station hears a transmission that is halted after 1 s', async () => {
  const { band, clock, reports, receiveSlot, transmit } = await startBand('FT4');
  transmit('CQ W9XYZ EN37');

  await clock.advance(1500);
  band.audioOutput.stop();
  await receiveSlot();

  expect(reports).toEqual([]);
});

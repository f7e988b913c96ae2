import { MODE_PARAMETERS, MODEM_SAMPLE_RATE_HZ } from '@modem/mode';
import { renderSlot } from '@scripts/support/renderSlot';

/** Replaces the microphone with a stream on which a partner repeats a message in even FT4 slots. */
export async function installPartner(page) {
  const options = { periodMs: 2 * MODE_PARAMETERS.FT4.slotMs, sampleRate: MODEM_SAMPLE_RATE_HZ };
  await page.addInitScript(({ periodMs, sampleRate }) => {
    const context = new AudioContext({ sampleRate: 48_000 });
    const output = new GainNode(context, { gain: 0.2 });
    // Keeps the stream delivering samples between messages.
    const carrier = new OscillatorNode(context, { frequency: 100 });
    carrier.connect(new GainNode(context, { gain: 0.05 })).connect(output);
    carrier.start();
    navigator.mediaDevices.getUserMedia = async () =>
      output.connect(new MediaStreamAudioDestinationNode(context)).stream;

    function scheduleSlot() {
      const delayMs = periodMs - (Date.now() % periodMs);
      if (delayMs < periodMs / 2 && window.partnerSamples) {
        const buffer = new AudioBuffer({ length: window.partnerSamples.length, sampleRate });
        buffer.copyToChannel(window.partnerSamples, 0);
        const source = new AudioBufferSourceNode(context, { buffer });
        source.connect(output);
        source.start(context.currentTime + delayMs / 1000);
      }
      setTimeout(scheduleSlot, delayMs + periodMs - 1000);
    }
    scheduleSlot();
  }, options);
}

export async function setPartnerMessage(page, text) {
  const samples = renderSlot({ mode: 'FT4', text, freqHz: 1200 });
  await page.evaluate(values => void (window.partnerSamples = values), samples);
}

import { MODE_PARAMETERS, MODEM_SAMPLE_RATE_HZ } from '@modem/mode';
import { renderSlot } from '@scripts/support/renderSlot';

const SCHEDULE_LEAD_MS = 1000;

/** Replaces the microphone with a stream on which a partner repeats a message in even FT4 slots. */
export async function installPartner(page) {
  const options = {
    periodMs: 2 * MODE_PARAMETERS.FT4.slotMs,
    leadMs: SCHEDULE_LEAD_MS,
    sampleRate: MODEM_SAMPLE_RATE_HZ,
  };
  await page.addInitScript(({ periodMs, leadMs, sampleRate }) => {
    const context = new AudioContext({ sampleRate: 48_000 });
    const output = new GainNode(context, { gain: 0.2 });
    // Keeps the stream delivering samples between messages.
    const carrier = new OscillatorNode(context, { frequency: 100 });
    carrier.connect(new GainNode(context, { gain: 0.05 })).connect(output);
    carrier.start();
    navigator.mediaDevices.getUserMedia = async () =>
      output.connect(new MediaStreamAudioDestinationNode(context)).stream;

    function playSlot(slotStartMs) {
      const buffer = new AudioBuffer({ length: window.partnerSamples.length, sampleRate });
      buffer.copyToChannel(window.partnerSamples, 0);
      const source = new AudioBufferSourceNode(context, { buffer });
      source.connect(output);
      // After a late timer, playback starts at an offset, so that the symbols stay on time.
      const delaySec = (slotStartMs - Date.now()) / 1000;
      source.start(context.currentTime + Math.max(delaySec, 0), Math.max(-delaySec, 0));
    }

    function scheduleSlot(slotStartMs) {
      const delayMs = slotStartMs - leadMs - Date.now();
      setTimeout(() => {
        if (window.partnerSamples) {
          playSlot(slotStartMs);
        }
        scheduleSlot(slotStartMs + periodMs);
      }, delayMs);
    }
    scheduleSlot(Math.ceil(Date.now() / periodMs) * periodMs);
  }, options);
}

export async function setPartnerMessage(page, text) {
  const samples = renderSlot({ mode: 'FT4', text, freqHz: 1200 });
  await page.evaluate(values => void (window.partnerSamples = values), samples);
}

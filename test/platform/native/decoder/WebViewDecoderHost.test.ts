import type { ModemEvent, ModemRequest } from '@modem/worker/protocol';
import { PageEndpoint } from '@platform/native/decoder/PageEndpoint';
import { WebViewDecoderHost } from '@platform/native/decoder/WebViewDecoderHost';
import { createSine, measureMaxDifference } from '@test/modem/signalMeasurement';

/** Starts `host` and connects its page instance to a page endpoint, as the web view does. */
function startPage(host = new WebViewDecoderHost()) {
  const events: ModemEvent[] = [];
  const requests: ModemRequest[] = [];
  const textLengths: number[] = [];
  const onTerminated = jest.fn();
  host.start({ onEvent: event => events.push(event), onTerminated });
  const instance = host.pageStore.getState().page!;
  const page = new PageEndpoint(
    text => {
      textLengths.push(text.length);
      instance.receiveText(text);
    },
    request => requests.push(request),
  );
  instance.portRef.current = { postMessage: text => page.receiveText(text) };
  return { host, instance, page, events, requests, textLengths, onTerminated };
}

test('drops requests until the page is ready', () => {
  const { host, page, requests } = startPage();

  host.send({ type: 'startStream', streamId: 1, mode: 'FT8' });
  page.sendEvent({ type: 'ready' });
  host.send({ type: 'ping' });

  expect(requests).toEqual([{ type: 'ping' }]);
});

test('carries audio to the page as 16-bit samples, clipped to full scale', () => {
  const { host, page, requests } = startPage();
  const request = { type: 'audio', sampleRateHz: 48000, startMs: 1_800_000_000_000.25 } as const;
  page.sendEvent({ type: 'ready' });

  host.send({ ...request, samples: Float32Array.of(0.5, -0.25, -2) });

  expect(requests).toEqual([{ ...request, samples: Float32Array.of(0.5, -0.25, -1) }]);
});

test('carries a spectrum row to the app', () => {
  const { page, events } = startPage();
  const bins = Uint8Array.of(0, 128, 255);
  const event = {
    type: 'spectrum',
    streamId: 1,
    timeMs: 160,
    bins,
    rmsDbfs: -30,
    isClipping: false,
  } as const;

  page.sendEvent(event);

  expect(events).toEqual([event]);
});

test.each([100, 65536, 606_720])(
  'carries a waveform of %d samples in bounded parts',
  sampleCount => {
    const { page, events, textLengths } = startPage();
    const samples = createSine(1500, 48000, sampleCount);

    page.sendEvent({ type: 'waveform', requestId: 4, samples, leadMs: 100 });

    const [waveform] = events as Extract<ModemEvent, { type: 'waveform' }>[];
    expect([events.length, waveform.requestId, waveform.leadMs]).toEqual([1, 4, 100]);
    expect(measureMaxDifference(samples, waveform.samples)).toBeLessThan(1e-4);
    expect(Math.max(...textLengths)).toBeLessThan(100_000);
  },
);

test('reports a failed worker once and removes the page', () => {
  const { host, instance, page, onTerminated } = startPage();

  page.sendFailure('out of memory');
  instance.reportTermination('web content process terminated');

  expect(onTerminated.mock.calls).toEqual([['out of memory']]);
  expect(host.pageStore.getState().page).toBeNull();
});

test('ignores the events and the teardown of a replaced page', () => {
  const first = startPage();
  const second = startPage(first.host);

  first.page.sendEvent({ type: 'pong' });
  first.instance.reportTermination('web content process terminated');

  expect([...first.events, ...second.events]).toEqual([]);
  expect(first.onTerminated).not.toHaveBeenCalled();
  expect(second.host.pageStore.getState().page).toBe(second.instance);
  expect(second.instance.key).not.toBe(first.instance.key);
});

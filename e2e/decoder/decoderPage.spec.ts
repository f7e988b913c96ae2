/** Runs the page that phones embed, in Chromium, against the app's real end of the channel. */
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, type Page, test } from '@playwright/test';
import { MODES } from '@modem/mode';
import type { ModemEvent } from '@modem/worker/protocol';
import { WebViewDecoderHost } from '@platform/native/decoder/WebViewDecoderHost';
import { buildDecoderPage } from '@scripts/buildDecoderPage';

const SLOT_START_MS = Date.UTC(2027, 0, 10, 12);
const SAMPLE_RATE_HZ = 48000;
const CHUNK_LENGTH = SAMPLE_RATE_HZ / 10;

/** Connects a host to the page as react-native-webview does: on `window` (iOS) or `document` (Android). */
async function startHost(page: Page, eventTarget: 'window' | 'document') {
  const host = new WebViewDecoderHost();
  const events: ModemEvent[] = [];
  const terminationReasons: string[] = [];
  host.start({
    onEvent: event => events.push(event),
    onTerminated: reason => terminationReasons.push(reason),
  });
  const instance = host.pageStore.getState().page!;
  instance.portRef.current = {
    postMessage: text =>
      void page.evaluate(
        `${eventTarget}.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data: text })}))`,
      ),
  };
  await page.exposeFunction('postToApp', instance.receiveText);
  await page.evaluate('window.ReactNativeWebView = { postMessage: postToApp }');
  await page.setContent(buildDecoderPage());

  async function waitForEvent<Type extends ModemEvent['type']>(type: Type) {
    const findEvent = () =>
      events.find((event): event is Extract<ModemEvent, { type: Type }> => event.type === type);
    await expect.poll(() => findEvent()?.type).toBe(type);
    return findEvent()!;
  }

  await waitForEvent('speed');
  return { host, events, terminationReasons, waitForEvent };
}

for (const mode of MODES) {
  const eventTarget = mode === 'FT8' ? 'window' : 'document';

  test(`decodes its own ${mode} waveform with messages dispatched on ${eventTarget}`, async ({
    page,
  }) => {
    const { host, waitForEvent } = await startHost(page, eventTarget);
    const content = {
      kind: 'message',
      text: 'CQ K1ABC FN42',
      isFreeText: false,
      leadToneMs: 0,
    } as const;
    host.send({
      type: 'synthesize',
      requestId: 1,
      mode,
      freqHz: 1200,
      sampleRateHz: SAMPLE_RATE_HZ,
      content,
    });
    const slot = new Float32Array(15 * SAMPLE_RATE_HZ);
    slot.set(
      (await waitForEvent('waveform')).samples.map(sample => sample / 10),
      SAMPLE_RATE_HZ / 2,
    );

    host.send({ type: 'startStream', streamId: 5, mode });
    for (let offset = 0; offset < slot.length; offset += CHUNK_LENGTH) {
      const samples = slot.subarray(offset, offset + CHUNK_LENGTH);
      host.send({
        type: 'audio',
        samples,
        sampleRateHz: SAMPLE_RATE_HZ,
        startMs: SLOT_START_MS + (1000 * offset) / SAMPLE_RATE_HZ,
      });
    }
    host.send({ type: 'ping' });

    await waitForEvent('pong');
    expect(await waitForEvent('decode')).toMatchObject({
      streamId: 5,
      decode: { message: 'CQ K1ABC FN42', slotStartMs: SLOT_START_MS },
    });
    expect((await waitForEvent('spectrum')).bins).toHaveLength(480);
  });
}

test('reports an uncaught error in the worker as a termination', async ({ page }) => {
  const { host, terminationReasons } = await startHost(page, 'window');

  host.send({ type: 'startStream', streamId: 1, mode: 'FT8' });
  host.send({ type: 'audio', samples: new Float32Array(10), sampleRateHz: 0, startMs: 0 });

  await expect.poll(() => terminationReasons).toEqual([expect.stringContaining('inputRateHz')]);
});

test('neither the page nor its worker can make a network request', async ({ page }) => {
  const requestedUrls: string[] = [];
  const server = createServer((request, response) => {
    requestedUrls.push(request.url!);
    response.writeHead(204, { 'Access-Control-Allow-Origin': '*' }).end();
  });
  await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));
  const fetchScript = `fetch('http://127.0.0.1:${(server.address() as AddressInfo).port}/').then(() => 'sent', () => 'blocked')`;
  await startHost(page, 'window');

  const results = [await page.evaluate(fetchScript), await page.workers()[0].evaluate(fetchScript)];
  server.close();

  expect(results).toEqual(['blocked', 'blocked']);
  expect(requestedUrls).toEqual([]);
});

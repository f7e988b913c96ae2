/** Call before the page opens. Records the app's modem worker, for `deliverDecodes`. */
export async function recordModemWorker(page) {
  await page.addInitScript(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function recordRequest(request, ...args) {
      if (request.type === 'startStream') {
        this.streamId = request.streamId;
      }
      if (request.type === 'setPriors' && request.priors.myCall) {
        window.modemWorker = this;
      }
      postMessage.call(this, request, ...args);
    };
  });
}

/** Reports `messages` as decodes of the previous FT8 slot, for cases the simulated band lacks. */
export async function deliverDecodes(page, messages, { dtSec = 0.1 } = {}) {
  const slotStartMs = (Math.floor(Date.now() / 15_000) - 1) * 15_000;
  const events = [
    ...messages.map((message, index) => ({
      type: 'decode',
      decode: {
        message,
        slotStartMs,
        dtSec,
        snrDb: -4 - 3 * index,
        freqHz: 1000 + 200 * index,
        isAssisted: index === 1,
      },
    })),
    { type: 'slotDecoded', slotStartMs, stage: 'onTime' },
    { type: 'slotDecoded', slotStartMs, stage: 'final' },
  ];
  await page.waitForFunction(() => window.modemWorker);
  await page.evaluate(modemEvents => {
    const worker = window.modemWorker;
    modemEvents.forEach(event =>
      worker.onmessage({ data: { ...event, streamId: worker.streamId } }),
    );
  }, events);
}

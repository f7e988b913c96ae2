import { createSntpRequest, measureClockOffset, writeTimestamp } from '@core/sntp';

const SENT_AT_MS = Date.UTC(2025, 0, 1, 12);

function createExchange() {
  const timestamps = 'EB1FACC000000000' + 'EB1FACC1A0000000' + 'EB1FACC1C0000000';
  return {
    request: createSntpRequest(SENT_AT_MS),
    reply: Uint8Array.from(Buffer.from('2402'.padEnd(48, '0') + timestamps, 'hex')),
    sentAtMs: SENT_AT_MS,
    receivedAtMs: SENT_AT_MS + 375,
  };
}

test('writes a version 4 client request with the transmit timestamp', () => {
  const requestHex = Buffer.from(createSntpRequest(SENT_AT_MS)).toString('hex');

  expect(requestHex).toBe('23'.padEnd(80, '0') + 'eb1facc000000000');
});

test('computes the offset and the round trip', () => {
  expect(measureClockOffset(createExchange())).toEqual({ offsetMs: 1500, roundTripMs: 250 });
});

test('reads timestamps after the seconds wrap in 2036', () => {
  const timeMs = Date.UTC(2040, 0, 1);
  const { reply } = createExchange();
  writeTimestamp(reply, 24, timeMs);
  writeTimestamp(reply, 32, timeMs + 300);
  writeTimestamp(reply, 40, timeMs + 300);

  const request = createSntpRequest(timeMs);
  const measurement = measureClockOffset({
    request,
    reply,
    sentAtMs: timeMs,
    receivedAtMs: timeMs,
  });

  expect(measurement.offsetMs).toBe(300);
});

test.each([
  ['47 bytes', reply => reply.subarray(0, 47)],
  ['mode 3', reply => reply.fill(0x23, 0, 1)],
  ['unsynchronized', reply => reply.fill(0xe4, 0, 1)],
  ['stratum 0', reply => reply.fill(0, 1, 2)],
  ['stratum 16', reply => reply.fill(16, 1, 2)],
  ['originate timestamp', reply => reply.fill(1, 31, 32)],
  ['transmit timestamp', reply => reply.fill(0, 40)],
])('rejects a reply for: %s', (expectedMessage, corruptReply) => {
  const exchange = createExchange();

  expect(() => measureClockOffset({ ...exchange, reply: corruptReply(exchange.reply) })).toThrow(
    expectedMessage,
  );
});

import { udpModule } from './support/udpModuleMock';

import { DeviceEventEmitter } from 'react-native';

import { FakeClock } from '@dev/fakes/FakeClock';
import { NativeUdpClient } from '@platform/native/NativeUdpClient';

const REQUEST = {
  host: 'time.example',
  port: 123,
  payload: Uint8Array.of(1, 2, 3),
  timeoutMs: 2000,
};

beforeEach(() => {
  // The library logs every socket operation in development builds.
  jest.spyOn(console, 'log').mockImplementation();
  jest.clearAllMocks();
});

function startExchange() {
  const clock = new FakeClock(5000);
  const reply = new NativeUdpClient(clock).exchange(REQUEST);
  const [socketId, , , , onBound] = udpModule.bind.mock.lastCall;
  return {
    clock,
    reply,
    completeBind: (error: object | null = null) =>
      onBound(error, { address: '0.0.0.0', port: 40000 }),
    emitDatagram: (data: string, port: number) =>
      DeviceEventEmitter.emit(`udp-${socketId}-data`, { data, port, ts: '5040' }),
  };
}

test('sends the payload once the socket is bound', async () => {
  const { reply, completeBind, emitDatagram } = startExchange();
  expect(udpModule.send).not.toHaveBeenCalled();

  completeBind();
  emitDatagram('', 123);
  await reply;

  expect(udpModule.send.mock.lastCall.slice(1, 4)).toEqual(['AQID', 123, 'time.example']);
});

test('resolves with the first reply from the port and its native receive time', async () => {
  const { clock, reply, completeBind, emitDatagram } = startExchange();
  await clock.advance(10);
  completeBind();

  emitDatagram('AAAA', 5353);
  emitDatagram('BAUG', 123);

  expect(await reply).toEqual({
    payload: Uint8Array.of(4, 5, 6),
    sentAtMs: 5010,
    receivedAtMs: 5040,
  });
});

test('rejects and closes the socket on timeout', async () => {
  const { clock, reply, completeBind } = startExchange();
  completeBind();

  await Promise.all([
    expect(reply).rejects.toThrow('No UDP reply from time.example:123 within 2000 ms'),
    clock.advance(2000),
  ]);

  expect(udpModule.close).toHaveBeenCalledTimes(1);
});

test('rejects when the socket cannot be bound', async () => {
  const { reply, completeBind } = startExchange();

  completeBind(new Error('Address in use'));

  await expect(reply).rejects.toThrow('Address in use');
});

test('rejects when the host cannot be resolved', async () => {
  const { reply, completeBind } = startExchange();
  completeBind();

  udpModule.send.mock.lastCall[4](new Error('Unable to resolve host'));

  await expect(reply).rejects.toThrow('Unable to resolve host');
});

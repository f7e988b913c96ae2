import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { QrzError } from '@core/qrz/types';
import { EncryptedStore } from '@desktop/main/EncryptedStore';
import { FileKeyValueStore } from '@desktop/main/FileKeyValueStore';
import { NodeUdpClient } from '@desktop/main/NodeUdpClient';
import { createAssetHandler, createContentSecurityPolicy } from '@desktop/main/rendererAssets';
import { createRequestHandler } from '@desktop/main/requestHandler';
import { createMainProcessAdapters } from '@desktop/renderer/mainProcessAdapters';
import { MainProcessClient } from '@desktop/renderer/MainProcessClient';
import { FakeClock } from '@dev/fakes/FakeClock';
import { FakeKeyValueStore } from '@dev/fakes/FakeKeyValueStore';
import { FakeQrzClient } from '@dev/fakes/FakeQrzClient';
import { FakeTimeServer } from '@dev/fakes/FakeTimeServer';
import { RadioError } from '@platform/RadioControl';

import { CONNECTION, createRadioRig } from '../support/radio';

let directory;
beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'faintwave-main-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

function connectRenderer(services) {
  const sendRequest = createRequestHandler(services);
  return createMainProcessAdapters(new MainProcessClient({ sendRequest }));
}

describe('requests', () => {
  test.each([
    ['toString', undefined],
    ['tuneRadio', -1],
    ['connectRadio', { ...CONNECTION, baudRate: 1 }],
    ['getItem', { store: 'other', key: 'profile' }],
    ['saveFile', { name: '../log.adi', parts: [] }],
    ['exchangeSntp', { host: 'time.test', port: 53, payload: new Uint8Array(48), timeoutMs: 10 }],
  ])('%s with %j is refused before it runs', async (method, parameter) => {
    const udpClient = new FakeTimeServer(new FakeClock(0));

    const response = await createRequestHandler({ udpClient })(method, parameter);

    expect(response.error.name).toBe('ZodError');
  });

  test('a RadioError keeps its class and code', async () => {
    const { radioControl } = connectRenderer({ radio: createRadioRig().controller });

    const error = await radioControl.key().catch(reason => reason);

    expect(error).toBeInstanceOf(RadioError);
    expect(error.code).toBe('portClosed');
  });

  test('a QrzError keeps its class and code', async () => {
    const qrzClient = Object.assign(new FakeQrzClient(new FakeClock(0)), {
      errorCode: 'invalidKey',
    });

    const error = await connectRenderer({ qrzClient })
      .qrzClient.fetchLogbook('ABCD')
      .catch(reason => reason);

    expect(error).toBeInstanceOf(QrzError);
    expect(error.code).toBe('invalidKey');
  });

  test('a shared file is written to the chosen path', async () => {
    const filePath = path.join(directory, 'chosen.adi');
    const { fileStore } = connectRenderer({ chooseSavePath: async () => filePath });
    const file = await fileStore.createFile('log.adi', 'text/plain');
    await file.append('Zoë ');
    await file.append('<EOR>');

    expect(await file.share()).toBe(true);
    expect(readFileSync(filePath, 'utf8')).toBe('Zoë <EOR>');
  });

  test('a dismissed save dialog is reported', async () => {
    const { fileStore } = connectRenderer({ chooseSavePath: async () => null });

    expect(await (await fileStore.createFile('log.adi', 'text/plain')).share()).toBe(false);
  });
});

describe('storage', () => {
  const cipher = {
    encryptStringAsync: async text => Buffer.from(text).reverse(),
    decryptStringAsync: async bytes => ({ result: bytes.reverse().toString() }),
  };

  test('a value is readable by the next instance until it is removed', async () => {
    await new FileKeyValueStore(directory).setItem('profile', 'value');
    const store = new FileKeyValueStore(directory);

    expect(await store.getItem('profile')).toBe('value');
    await store.removeItem('profile');
    expect(await store.getItem('profile')).toBeNull();
  });

  test('a key cannot name a file outside the directory', async () => {
    await new FileKeyValueStore(path.join(directory, 'store')).setItem('../key', 'value');

    expect(readdirSync(directory)).toEqual(['store']);
  });

  test('a secret is stored only in encrypted form', async () => {
    const storage = new FakeKeyValueStore();
    const secrets = new EncryptedStore(storage, cipher, () => true);

    await secrets.setItem('token', 'abc');

    expect(atob(await storage.getItem('token'))).toBe('cba');
    expect(await secrets.getItem('token')).toBe('abc');
  });

  test('a secret is refused without a keychain', async () => {
    const secrets = new EncryptedStore(new FakeKeyValueStore(), cipher, () => false);

    await expect(secrets.setItem('token', 'abc')).rejects.toThrow('no keychain');
  });
});

describe('renderer assets', () => {
  test('the policy allows only the configured server', () => {
    expect(createContentSecurityPolicy('https://api.example.org/v1')).toContain(
      'connect-src https://api.example.org wss://api.example.org;',
    );
    expect(createContentSecurityPolicy(null)).toContain("connect-src 'none';");
  });

  test.each(['../outside.txt', '..%2Foutside.txt', '%2e%2e/outside.txt', '..\\outside.txt'])(
    '%s is not served',
    async fileName => {
      mkdirSync(path.join(directory, 'renderer'));
      writeFileSync(path.join(directory, 'outside.txt'), 'text');
      const handleAsset = createAssetHandler(path.join(directory, 'renderer'), null);

      expect((await handleAsset({ url: `app://faintwave/${fileName}` })).status).toBe(404);
    },
  );
});

describe('NodeUdpClient', () => {
  let server, request;
  beforeEach(async () => {
    server = createSocket('udp4').bind(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address();
    request = { host: '127.0.0.1', port, payload: Uint8Array.of(1, 2), timeoutMs: 1000 };
  });
  afterEach(() => server.close());

  test('returns the reply with its send and receive times', async () => {
    const clock = new FakeClock(5000);
    server.on('message', (message, sender) => {
      clock.stepWallTime(30);
      server.send(message.reverse(), sender.port, sender.address);
    });

    const reply = await new NodeUdpClient(clock).exchange(request);

    expect(reply).toEqual({ payload: Uint8Array.of(2, 1), sentAtMs: 5000, receivedAtMs: 5030 });
  });

  test('rejects after timeoutMs', async () => {
    const clock = new FakeClock(0);
    server.on('message', () => clock.advance(1000));

    await expect(new NodeUdpClient(clock).exchange(request)).rejects.toThrow('within 1000 ms');
  });
});

import writeFileAtomic from 'write-file-atomic';
import { z } from 'zod';

import type { KeyValueStore } from '@platform/KeyValueStore';
import type { MicrophonePermission } from '@platform/MicrophonePermission';
import type { QrzClient } from '@platform/QrzClient';
import type { RadioControl } from '@platform/RadioControl';
import type { UdpClient } from '@platform/UdpClient';
import type { WakeLock } from '@platform/WakeLock';

import type { IpcError, IpcResponse } from '../ipc/bridge';
import {
  type DesktopEnvironment,
  type Method,
  type MethodParameter,
  type MethodResult,
  PARAMETER_SCHEMAS,
} from '../ipc/contract';

export interface MainServices {
  readonly environment: DesktopEnvironment;
  readonly stores: Readonly<Record<'settings' | 'secrets', KeyValueStore>>;
  readonly microphonePermission: MicrophonePermission;
  readonly wakeLock: WakeLock;
  readonly udpClient: UdpClient;
  readonly qrzClient: QrzClient;
  readonly radio: RadioControl;
  /** Lets the page call, for a few seconds, the APIs that require a user gesture. */
  grantUserActivation(): Promise<void>;
  /** Shows the save dialog. Resolves with null if the user dismisses it. */
  chooseSavePath(fileName: string): Promise<string | null>;
}

export type RequestHandler = (method: unknown, parameter: unknown) => Promise<IpcResponse>;

type Handlers = {
  [Name in Method]: (
    parameter: MethodParameter<Name>,
  ) => MethodResult<Name> | Promise<MethodResult<Name>>;
};

const methodSchema = z.object(PARAMETER_SCHEMAS).keyof();

function createHandlers(services: MainServices): Handlers {
  const { microphonePermission, qrzClient, radio, stores } = services;
  return {
    getEnvironment: () => services.environment,
    setWakeLock: isActive => services.wakeLock.setActive(isActive),
    getMicrophoneStatus: () => microphonePermission.getStatus(),
    requestMicrophone: () => microphonePermission.request(),
    openMicrophoneSettings: () => microphonePermission.openSystemSettings(),
    grantUserActivation: () => services.grantUserActivation(),
    getItem: ({ store, key }) => stores[store].getItem(key),
    setItem: ({ store, key, value }) => stores[store].setItem(key, value),
    removeItem: ({ store, key }) => stores[store].removeItem(key),
    async saveFile({ name, parts }) {
      const filePath = await services.chooseSavePath(name);
      if (filePath !== null) {
        await writeFileAtomic(filePath, parts.join(''));
      }
      return filePath !== null;
    },
    exchangeSntp: request => services.udpClient.exchange(request),
    fetchQrzLogbook: apiKey => qrzClient.fetchLogbook(apiKey),
    insertQrzRecord: ({ apiKey, adifRecord }) => qrzClient.insertRecord(apiKey, adifRecord),
    listPorts: () => radio.listPorts(),
    connectRadio: connection => radio.connect(connection),
    disconnectRadio: () => radio.disconnect(),
    readRadio: () => radio.readStatus(),
    tuneRadio: freqHz => radio.tune(freqHz),
    keyRadio: () => radio.key(),
    renewPtt: () => radio.renewPtt(),
    unkeyRadio: () => radio.unkey(),
  };
}

/** Validates each request against the contract and runs it. The handler never rejects. */
export function createRequestHandler(services: MainServices): RequestHandler {
  const handlers = createHandlers(services);

  function runMethod<Name extends Method>(method: Name, parameter: unknown): unknown {
    return handlers[method](PARAMETER_SCHEMAS[method].parse(parameter) as MethodParameter<Name>);
  }

  return async (method, parameter) => {
    try {
      return { result: await runMethod(methodSchema.parse(method), parameter) };
    } catch (error) {
      const { name, message, code } = error as IpcError;
      return { error: { name, message, code } };
    }
  };
}

import { BrowserFileStore } from '@platform/browser/BrowserFileStore';
import type { FileStore } from '@platform/FileStore';
import type { KeyValueStore } from '@platform/KeyValueStore';
import type { Platform } from '@platform/Platform';
import type { RadioControl } from '@platform/RadioControl';

import type { MethodParameter } from '../ipc/contract';
import type { MainProcessClient } from './MainProcessClient';

type RemoteMembers = Pick<
  Platform,
  | 'fileStore'
  | 'keyValueStore'
  | 'microphonePermission'
  | 'qrzClient'
  | 'radioControl'
  | 'secureStore'
  | 'udpClient'
  | 'wakeLock'
>;

function createStore(
  main: MainProcessClient,
  store: MethodParameter<'getItem'>['store'],
): KeyValueStore {
  return {
    getItem: key => main.callMethod('getItem', { store, key }),
    setItem: (key, value) => main.callMethod('setItem', { store, key, value }),
    removeItem: key => main.callMethod('removeItem', { store, key }),
  };
}

/** A file input already opens the system's dialog. A download would not report a failed save. */
function createFileStore(main: MainProcessClient): FileStore {
  return {
    pickFile: () => new BrowserFileStore().pickFile(),
    async createFile(name) {
      const parts: string[] = [];
      return {
        append: async text => void parts.push(text),
        share: () => main.callMethod('saveFile', { name, parts }),
      };
    },
  };
}

function createRadioControl(main: MainProcessClient): RadioControl {
  return {
    listPorts: () => main.callMethod('listPorts'),
    connect: connection => main.callMethod('connectRadio', connection),
    disconnect: () => main.callMethod('disconnectRadio'),
    readStatus: () => main.callMethod('readRadio'),
    tune: freqHz => main.callMethod('tuneRadio', freqHz),
    key: () => main.callMethod('keyRadio'),
    renewPtt: () => void main.callMethod('renewPtt'),
    unkey: () => void main.callMethod('unkeyRadio'),
    subscribe: listener => main.bridge.subscribeToRadio(listener),
  };
}

/** The members of the platform that the main process implements. */
export function createMainProcessAdapters(main: MainProcessClient): RemoteMembers {
  return {
    keyValueStore: createStore(main, 'settings'),
    secureStore: createStore(main, 'secrets'),
    fileStore: createFileStore(main),
    radioControl: createRadioControl(main),
    wakeLock: { setActive: isActive => void main.callMethod('setWakeLock', isActive) },
    microphonePermission: {
      getStatus: () => main.callMethod('getMicrophoneStatus'),
      request: () => main.callMethod('requestMicrophone'),
      openSystemSettings: () => main.callMethod('openMicrophoneSettings'),
    },
    udpClient: {
      exchange: request =>
        main.callMethod('exchangeSntp', request as MethodParameter<'exchangeSntp'>),
    },
    qrzClient: {
      fetchLogbook: apiKey => main.callMethod('fetchQrzLogbook', apiKey),
      insertRecord: (apiKey, adifRecord) =>
        main.callMethod('insertQrzRecord', { apiKey, adifRecord }),
    },
  };
}

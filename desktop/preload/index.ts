import { contextBridge, ipcRenderer, type IpcRendererEvent } from 'electron';

import type { RadioEvent } from '@platform/RadioControl';

import {
  BRIDGE_NAME,
  type DesktopBridge,
  RADIO_EVENT_CHANNEL,
  REQUEST_CHANNEL,
} from '../ipc/bridge';

const bridge: DesktopBridge = {
  sendRequest: (method, parameter) => ipcRenderer.invoke(REQUEST_CHANNEL, method, parameter),
  subscribeToRadio(listener) {
    const forwardEvent = (_: IpcRendererEvent, event: RadioEvent): void => listener(event);
    ipcRenderer.on(RADIO_EVENT_CHANNEL, forwardEvent);
    return () => void ipcRenderer.off(RADIO_EVENT_CHANNEL, forwardEvent);
  },
};

contextBridge.exposeInMainWorld(BRIDGE_NAME, bridge);

/** Stands in for react-native-udp's native module. Import it before the library. */
import { NativeModules } from 'react-native';

export const udpModule = {
  createSocket: jest.fn(),
  bind: jest.fn(),
  send: jest.fn(),
  close: jest.fn(),
};

NativeModules.UdpSockets = udpModule;

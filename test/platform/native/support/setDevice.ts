import { Platform } from 'react-native';

/** Makes `Platform` describe another device until `jest.restoreAllMocks()`. */
export function setDevice(os: 'ios' | 'android', version = os === 'ios' ? '26.0' : 35) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version as never);
}

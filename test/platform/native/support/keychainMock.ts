/** Stands in for react-native-keychain: one secret per service. */
export const { ACCESSIBLE, STORAGE_TYPE } = jest.requireActual('react-native-keychain/src/enums');

interface Options {
  service: string;
}

export const keychainItems = new Map<string, { password: string }>();

export async function setGenericPassword(_username: string, password: string, options: Options) {
  keychainItems.set(options.service, { password, ...options });
  return options;
}

export async function getGenericPassword({ service }: Options) {
  return keychainItems.get(service) ?? false;
}

export async function resetGenericPassword({ service }: Options) {
  return keychainItems.delete(service);
}

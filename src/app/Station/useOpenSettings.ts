import { useRootNavigation } from '@hooks/useRootNavigation';

type SettingsPage = 'Audio' | 'Clock' | 'ConnectRadio' | 'RadioControl';

export function useOpenSettings(): (page: SettingsPage) => void {
  const navigation = useRootNavigation();
  return page =>
    navigation.navigate('Tabs', { screen: 'Settings', params: { screen: page, initial: false } });
}

import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type SettingsParamList = {
  SettingsList: undefined;
  Identity: undefined;
  Park: undefined;
  Audio: undefined;
  ConnectRadio: undefined;
  TxSafety: undefined;
  CallingCq: undefined;
  Clock: undefined;
  TimeServer: undefined;
  MessageLoop: undefined;
  Qrz: undefined;
  CloudSync: undefined;
  RadioControl: undefined;
  BandHopping: undefined;
  About: undefined;
  Licenses: undefined;
  License: { name: string };
};

export function useSettingsNavigation(): NativeStackNavigationProp<SettingsParamList> {
  return useNavigation<NativeStackNavigationProp<SettingsParamList>>();
}

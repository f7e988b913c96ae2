import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParamList = {
  Station: undefined;
  Waterfall: undefined;
  Log: undefined;
  Map: undefined;
  /** Opens the Settings list, or one of its pages by route name. */
  Settings: { screen: string; initial: false } | undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `enableSetting` names the toggle to switch on after a successful sign-in. */
  Account: { enableSetting: 'pskReportingOn' | 'presenceOn' } | undefined;
  Pro: undefined;
};

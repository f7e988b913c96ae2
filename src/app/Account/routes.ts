import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CodePurpose } from '@services/community/AccountService';

export type AccountStackParamList = {
  SignIn: undefined;
  NewPassword: { purpose: CodePurpose; email: string };
  AccountDetails: undefined;
};

export type AccountScreenProps<Route extends keyof AccountStackParamList> = NativeStackScreenProps<
  AccountStackParamList,
  Route
>;

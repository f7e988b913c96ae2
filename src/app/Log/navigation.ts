import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type LogParamList = {
  LogHome: undefined;
  /** Without `entryId` the editor creates an entry. */
  Entry: { entryId?: string };
  Statistics: undefined;
};

export type LogScreenProps<Name extends keyof LogParamList> = NativeStackScreenProps<
  LogParamList,
  Name
>;

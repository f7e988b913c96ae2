export type StationStackParamList = {
  Decodes: undefined;
  History: undefined;
};

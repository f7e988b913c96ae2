export { createWavAudioInput } from './createWavAudioInput';
export {
  SimulatedBand,
  type SimulatedBandOptions,
  type SimulatedHeardReport,
} from './SimulatedBand';
export type { SimulatedStationProfile } from './stationProfiles';

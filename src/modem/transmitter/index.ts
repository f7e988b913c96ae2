export { GfskSignal } from './GfskSignal';
export { synthesizeWaveform, type WaveformOptions } from './synthesizeWaveform';

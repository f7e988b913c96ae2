export { GfskSignal } from './GfskSignal';
export { synthesizeTone } from './synthesizeTone';
export { synthesizeWaveform, type WaveformOptions } from './synthesizeWaveform';

import { createWavAudioInput, type SimulatedBand } from '../band';
import { createOptions } from '../panel/DevControls';
import type { HostPlatform, StandIns } from './StandIns';
import { SwitchableAudio } from './SwitchableAudio';

export function createAudioStandIns(
  host: HostPlatform,
  band: SimulatedBand,
): StandIns<'audioInput' | 'audioOutput' | 'audioDevices' | 'decoderHost'> {
  const audio = new SwitchableAudio(band);

  async function playWavFile(): Promise<void> {
    const file = await host.fileStore.pickFile();
    if (!file) {
      throw new Error('No WAV file was chosen');
    }
    const audioInput = createWavAudioInput(host.clock, await file.readBytes(0, file.sizeBytes));
    const { audioOutput, audioDevices } = band;
    await audio.selectSource({ audioInput, audioOutput, audioDevices });
  }

  const { audioInput, audioOutput, audioDevices } = audio;
  return {
    members: {
      audioInput,
      audioOutput,
      audioDevices,
      decoderHost: band.followMode(host.decoderHost),
    },
    controls: [
      {
        id: 'audio',
        label: 'Audio',
        options: {
          'simulated band': () => audio.selectSource(band),
          microphone: () => audio.selectSource(host),
          'WAV file': playWavFile,
        },
      },
      {
        id: 'interruption',
        label: 'Audio interruption',
        options: createOptions(
          { none: 'interruptionEnded', 'phone call': 'interruptionBegan' } as const,
          event => audio.emitEvent(event),
        ),
      },
    ],
  };
}

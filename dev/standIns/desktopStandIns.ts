import { LoopbackAudio } from '@desktop/audio/LoopbackAudio';
import { RadioController } from '@desktop/radio/RadioController';
import type { Platform } from '@platform/Platform';

import { FakeSerialDriver } from '../fakes/FakeSerialDriver';
import { ICOM_MODES } from '../fakes/SimulatedIcom';
import { createOptions } from '../panel/DevControls';
import type { StandIns } from './StandIns';

const RADIO_STATES = ['on', 'off', 'unplugged', 'refuses PTT'] as const;
const DIALS_HZ = { '14.074': 14_074_000, '7.074': 7_074_000, '27.265': 27_265_000 };

/** The real CI-V driver on a simulated radio. System audio repeats the selected audio source. */
export function createDesktopStandIns({
  clock,
  audioInput,
  audioDevices,
}: Pick<Platform, 'audioDevices' | 'audioInput' | 'clock'>): StandIns<
  'audioDevices' | 'audioInput' | 'radioControl' | 'systemAudio'
> {
  const serialDriver = new FakeSerialDriver(clock);
  const { radio } = serialDriver;
  const systemAudio = new LoopbackAudio({ audioInput, audioDevices, loopbackInput: audioInput });

  return {
    members: {
      radioControl: new RadioController(serialDriver, clock),
      systemAudio,
      audioInput: systemAudio.audioInput,
      audioDevices: systemAudio.audioDevices,
    },
    controls: [
      {
        id: 'radio',
        label: 'Icom radio',
        options: createOptions(Object.fromEntries(RADIO_STATES.map(key => [key, key])), state => {
          radio.isPoweredOn = state !== 'off';
          radio.refusesPtt = state === 'refuses PTT';
          serialDriver.setPluggedIn(state !== 'unplugged');
        }),
      },
      {
        id: 'radioDial',
        label: 'Radio dial, MHz',
        options: createOptions(DIALS_HZ, freqHz => radio.turnDial(freqHz)),
      },
      {
        id: 'radioMode',
        label: 'Radio mode',
        options: createOptions({ 'USB-D': ICOM_MODES.USB, CW: ICOM_MODES.CW }, mode => {
          radio.mode = mode;
          radio.isDataMode = mode === ICOM_MODES.USB;
        }),
      },
    ],
  };
}

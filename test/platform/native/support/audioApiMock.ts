/** Stands in for react-native-audio-api, following the behaviour of its native code. */
import mitt from 'mitt';

const systemEvents = mitt<Record<string, object>>();

export const IOS_MICROPHONE = {
  id: 'mic',
  name: 'iPhone Microphone',
  category: 'MicrophoneBuiltIn',
};
export const IOS_SPEAKER = { id: 'speaker', name: 'Speaker', category: 'Speaker' };
export const IOS_USB = { id: 'usb-uid', name: 'USB Audio CODEC', category: 'USBAudio' };
export const ANDROID_MICROPHONE = { id: '3', name: 'Pixel 9', category: 'Built-in Mic' };
export const ANDROID_USB = { id: '41', name: 'USB Audio CODEC', category: 'Other (11)' };

type DeviceInfo = typeof IOS_USB;

function createState() {
  return {
    devices: {
      availableInputs: [] as DeviceInfo[],
      availableOutputs: [] as DeviceInfo[],
      currentInputs: [] as DeviceInfo[],
      currentOutputs: [] as DeviceInfo[],
    },
    sessionOptions: {},
    isSessionActive: false,
    focus: false as string | boolean,
    inputId: null as string | null,
    outputId: null as string | null,
    startError: null as string | null,
    /** Android's `resume` resolves while the stream is still starting. */
    isDriverStartPending: false,
    recorders: [] as AudioRecorder[],
    contexts: [] as AudioContext[],
  };
}

export const audioSystem = createState();
export const emitSystemEvent = systemEvents.emit;

export function resetAudioSystem() {
  Object.assign(audioSystem, createState());
  systemEvents.all.clear();
}

export const AudioManager = {
  setAudioSessionOptions(options: object) {
    audioSystem.sessionOptions = options;
  },
  async setAudioSessionActivity(isActive: boolean) {
    audioSystem.isSessionActive = isActive;
    if (!isActive) {
      await Promise.all(audioSystem.recorders.map(recorder => recorder.stop()));
    }
  },
  observeAudioInterruptions(focus: string | boolean) {
    audioSystem.focus = focus;
  },
  addSystemEventListener(name: string, listener: (event: object) => void) {
    systemEvents.on(name, listener);
    return { remove: () => systemEvents.off(name, listener) };
  },
  getDevicesInfo: async () => ({ ...audioSystem.devices }),
  async setInputDevice(id: string) {
    audioSystem.inputId = id;
  },
  async setOutputDevice(id: string) {
    audioSystem.outputId = id;
  },
};

function createBuffer(samples: Float32Array, sampleRate: number) {
  return { sampleRate, duration: samples.length / sampleRate, getChannelData: () => samples };
}

export class AudioRecorder {
  readonly inputId = audioSystem.inputId;
  isRecording = false;
  options = { sampleRate: 0 };
  private audioListener: ((event: object) => void) | null = null;
  private errorListener: ((event: object) => void) | null = null;

  constructor() {
    audioSystem.recorders.push(this);
  }

  onAudioReady(options: { sampleRate: number }, listener: (event: object) => void) {
    this.options = options;
    this.audioListener = listener;
    return { status: 'success' };
  }

  onError(listener: (event: object) => void) {
    this.errorListener = listener;
  }

  clearOnAudioReady() {
    this.audioListener = null;
  }

  clearOnError() {
    this.errorListener = null;
  }

  async start() {
    this.isRecording = audioSystem.startError === null;
    return this.isRecording
      ? { status: 'success' }
      : { status: 'error', message: audioSystem.startError };
  }

  async stop() {
    this.isRecording = false;
    return { status: 'success' };
  }

  emitSamples(samples: Float32Array) {
    this.audioListener?.({ buffer: createBuffer(samples, this.options.sampleRate) });
  }

  emitError(message: string) {
    this.errorListener?.({ message });
  }
}

class AudioNode {
  readonly gain = { value: 1 };
  buffer: ReturnType<typeof createBuffer> | null = null;
  output: AudioNode | null = null;
  schedule: { whenSec: number; offsetSec: number } | null = null;

  connect(node: AudioNode) {
    this.output = node;
  }

  disconnect() {
    this.output = null;
  }

  start(whenSec: number, offsetSec: number) {
    this.schedule = { whenSec, offsetSec };
  }

  stop() {
    if (!this.schedule) {
      throw new Error('Cannot call stop without calling start first');
    }
    this.schedule = null;
  }
}

export class AudioContext {
  readonly outputId = audioSystem.outputId;
  readonly destination = new AudioNode();
  readonly sampleRate: number;
  currentTime = 0;
  state = 'suspended';
  private readonly sources: AudioNode[] = [];

  constructor({ sampleRate }: { sampleRate: number }) {
    this.sampleRate = sampleRate;
    audioSystem.contexts.push(this);
  }

  async resume() {
    if (audioSystem.startError !== null) {
      throw new Error(audioSystem.startError);
    }
    this.state = audioSystem.isDriverStartPending ? 'suspended' : 'running';
  }

  async close() {
    this.state = 'closed';
  }

  createBuffer(_channelCount: number, length: number, sampleRate: number) {
    return createBuffer(new Float32Array(length), sampleRate);
  }

  createGain() {
    return new AudioNode();
  }

  createBufferSource() {
    const source = new AudioNode();
    this.sources.push(source);
    return source;
  }

  /** The scheduled sources that reach the destination. */
  getAudibleSources() {
    return this.sources.filter(
      source => source.schedule && source.output?.output === this.destination,
    );
  }
}

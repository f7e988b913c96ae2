import mitt from 'mitt';
import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@appTypes/Unsubscribe';
import type { AudioDevice, AudioDeviceEvent, AudioRoutes } from '@platform/Audio';
import type { Platform } from '@platform/Platform';

import type { ProfileService } from '../ProfileService';
import type { Service } from '../Service';
import { unsubscribeAll } from './subscriptions';

export interface AudioRouteState {
  readonly routes: AudioRoutes | null;
  /** False from launch or backgrounding until the routes have been read again. */
  readonly isCurrent: boolean;
  /** The devices in use; null if the system chooses and does not say. */
  readonly activeInput: AudioDevice | null;
  readonly activeOutput: AudioDevice | null;
  /** The selected devices if they are connected; null for the system's default. */
  readonly inputDeviceId: string | null;
  readonly outputDeviceId: string | null;
  /** An input that is gone, so that capture has fallen back to the default. */
  readonly missingInputName: string | null;
  /** A selected output that is gone. There is no fallback for it. */
  readonly missingOutputName: string | null;
  /** True while a phone call or another app has the audio. */
  readonly isInterrupted: boolean;
}

export interface AudioRouteDependencies {
  readonly platform: Pick<Platform, 'audioDevices' | 'lifecycle'>;
  readonly profile: ProfileService;
}

type DeviceSelection = Pick<AudioDevice, 'id' | 'name'>;

const UNKNOWN_ROUTES: AudioRoutes = {
  inputs: [],
  outputs: [],
  defaultInput: null,
  defaultOutput: null,
  canSelectInput: true,
  canSelectOutput: true,
};

/** Follows the connected audio devices and resolves the profile's selection against them. */
export class AudioRouteService implements Service {
  /** `deviceLost`: audio has moved, or may have moved, without the operator choosing so. */
  readonly events = mitt<{ deviceLost: undefined }>();
  readonly store = createStore<AudioRouteState>(() => ({
    routes: null,
    isCurrent: false,
    activeInput: null,
    activeOutput: null,
    inputDeviceId: null,
    outputDeviceId: null,
    missingInputName: null,
    missingOutputName: null,
    isInterrupted: false,
  }));

  private readonly subscriptions: Unsubscribe[] = [];
  private lostInputName: string | null = null;
  private refreshId = 0;

  constructor(private readonly dependencies: AudioRouteDependencies) {}

  async start(): Promise<void> {
    const { platform, profile } = this.dependencies;
    this.subscriptions.push(
      platform.audioDevices.subscribe(event => this.handleDeviceEvent(event)),
      platform.lifecycle.subscribe(state => {
        // The end of an interruption is not always reported.
        this.store.setState({ isCurrent: false, isInterrupted: false });
        if (state === 'foreground') {
          void this.refreshRoutes();
        }
      }),
      profile.subscribe(({ inputDevice, outputDevice }, previous) => {
        if (inputDevice !== previous.inputDevice || outputDevice !== previous.outputDevice) {
          this.dismissMissingInput();
        }
      }),
    );
    await this.refreshRoutes();
  }

  stop(): void {
    unsubscribeAll(this.subscriptions);
    this.refreshId++;
  }

  /** Clears the report of a lost default input. A selected input stays reported while missing. */
  dismissMissingInput(): void {
    this.lostInputName = null;
    this.store.setState(this.resolveDevices(this.store.getState().routes ?? UNKNOWN_ROUTES));
  }

  clearInterruption(): void {
    this.store.setState({ isInterrupted: false });
  }

  async refreshRoutes(): Promise<void> {
    const refreshId = ++this.refreshId;
    const { audioDevices } = this.dependencies.platform;
    const routes = await audioDevices.getRoutes().catch(() => UNKNOWN_ROUTES);
    if (refreshId !== this.refreshId) {
      return;
    }
    const previous = this.store.getState();
    const lostInput = findLostDevice(previous.activeInput, previous.routes?.inputs, routes.inputs);
    const lostOutput = findLostDevice(
      previous.activeOutput,
      previous.routes?.outputs,
      routes.outputs,
    );
    const isInputBack = routes.inputs.some(input => input.name === this.lostInputName);
    this.lostInputName = lostInput?.name ?? (isInputBack ? null : this.lostInputName);

    const devices = this.resolveDevices(routes);
    // A selected output that returns counts too: plugging it in must not key the radio.
    const wasOutputKnown = previous.activeOutput !== null || previous.missingOutputName !== null;
    const hasOutputMoved = wasOutputKnown && previous.activeOutput?.id !== devices.activeOutput?.id;
    if (lostInput || lostOutput || hasOutputMoved) {
      this.events.emit('deviceLost');
    }
    this.store.setState({ ...devices, routes, isCurrent: true });
  }

  private handleDeviceEvent(event: AudioDeviceEvent): void {
    if (event === 'routesChanged') {
      void this.refreshRoutes();
    } else {
      this.store.setState({ isInterrupted: event === 'interruptionBegan' });
    }
  }

  private resolveDevices(
    routes: AudioRoutes,
  ): Omit<AudioRouteState, 'routes' | 'isCurrent' | 'isInterrupted'> {
    const profile = this.dependencies.profile.getProfile();
    const inputSelection = routes.canSelectInput ? profile.inputDevice : null;
    const outputSelection = routes.canSelectOutput ? profile.outputDevice : null;
    const input = findSelectedDevice(inputSelection, routes.inputs);
    const output = findSelectedDevice(outputSelection, routes.outputs);
    return {
      activeInput: input ?? routes.defaultInput,
      activeOutput: outputSelection ? output : routes.defaultOutput,
      inputDeviceId: input?.id ?? null,
      outputDeviceId: output?.id ?? null,
      missingInputName: inputSelection && !input ? inputSelection.name : this.lostInputName,
      missingOutputName: outputSelection && !output ? outputSelection.name : null,
    };
  }
}

/** Matches by name, because a device's id can change on reconnection and be reused by another. */
function findSelectedDevice(
  selection: DeviceSelection | null,
  devices: readonly AudioDevice[],
): AudioDevice | null {
  const namedDevices = devices.filter(device => device.name === selection?.name);
  return namedDevices.find(device => device.id === selection?.id) ?? namedDevices[0] ?? null;
}

/** Returns the external device in use that has gone. If none is known to be in use, any counts. */
function findLostDevice(
  activeDevice: AudioDevice | null,
  previousDevices: readonly AudioDevice[] | undefined,
  devices: readonly AudioDevice[],
): AudioDevice | undefined {
  const candidates = activeDevice ? [activeDevice] : previousDevices;
  return candidates?.find(
    candidate => candidate.kind !== 'builtIn' && !devices.some(({ id }) => id === candidate.id),
  );
}

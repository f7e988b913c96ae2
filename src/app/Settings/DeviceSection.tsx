import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { IconName } from '@components/icons';
import { ListRow } from '@components/ListRow';
import { Section } from '@components/Section';
import { useSetting } from '@hooks/useProfile';
import { useServices } from '@hooks/useServices';
import type { AudioDevice } from '@platform/Audio';

import { DEFAULT_DEVICE_NAME } from './useDeviceNames';

const DIRECTIONS = {
  input: {
    title: 'Input',
    icon: 'microphone',
    setting: 'inputDevice',
    devicesKey: 'inputs',
    defaultKey: 'defaultInput',
    canSelectKey: 'canSelectInput',
    activeKey: 'activeInput',
    missingText: 'Not connected. Using the microphone until it returns.',
  },
  output: {
    title: 'Output',
    icon: 'speaker',
    setting: 'outputDevice',
    devicesKey: 'outputs',
    defaultKey: 'defaultOutput',
    canSelectKey: 'canSelectOutput',
    activeKey: 'activeOutput',
    missingText: 'Not connected. Reconnect it or choose another output to transmit.',
  },
} as const;

const BLUETOOTH_ADVICE = 'Bluetooth adds delay and distortion';

export function DeviceSection({
  direction,
}: {
  readonly direction: 'input' | 'output';
}): ReactElement {
  const options = DIRECTIONS[direction];
  const { profile, audioRoutes } = useServices();
  const state = useStore(audioRoutes.store);
  const selection = useSetting(options.setting);
  const { routes } = state;
  const activeDevice = state[options.activeKey];
  const getIcon = (device: AudioDevice | null): IconName =>
    device?.kind === 'usb' ? 'connect' : options.icon;

  if (!routes?.[options.canSelectKey]) {
    return (
      <Section
        title={options.title}
        footer={`The system chooses the ${direction}. Plug in an interface and it is used at once.`}
      >
        <ListRow icon={getIcon(activeDevice)} title={activeDevice?.name ?? DEFAULT_DEVICE_NAME} />
      </Section>
    );
  }

  const devices = routes[options.devicesKey];
  const isMissing = selection !== null && activeDevice?.name !== selection.name;
  const selectDevice = (device: AudioDevice | null): void =>
    void profile.update({ [options.setting]: device });
  return (
    <Section title={options.title}>
      <ListRow
        icon="settings"
        title={DEFAULT_DEVICE_NAME}
        subtitle={routes[options.defaultKey]?.name}
        isSelected={selection === null}
        onPress={() => selectDevice(null)}
      />
      {devices.map(device => (
        <ListRow
          key={device.id}
          icon={getIcon(device)}
          title={device.name}
          subtitle={device.kind === 'bluetooth' ? BLUETOOTH_ADVICE : undefined}
          isSelected={selection !== null && !isMissing && device.id === activeDevice?.id}
          onPress={() => selectDevice(device)}
        />
      ))}
      {isMissing && (
        <ListRow icon="warning" title={selection.name} subtitle={options.missingText} isSelected />
      )}
    </Section>
  );
}

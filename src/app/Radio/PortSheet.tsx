import { type ReactElement, useCallback, useEffect, useState } from 'react';

import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { ListRow } from '@components/ListRow';
import { LoadingState } from '@components/LoadingState';
import { Section } from '@components/Section';
import { Sheet } from '@components/Sheet';
import { useServices } from '@hooks/useServices';
import type { SerialPortInfo } from '@platform/RadioControl';

import { useRadioSettings } from './useRadio';

interface PortSheetProps {
  readonly isVisible: boolean;
  onClose(): void;
}

function PortList({ onClose }: Pick<PortSheetProps, 'onClose'>): ReactElement {
  const { radio, radioSettings } = useServices();
  const { portPath } = useRadioSettings();
  const [ports, setPorts] = useState<SerialPortInfo[] | 'loading' | 'failed'>('loading');
  const loadPorts = useCallback(() => {
    setPorts('loading');
    radio.listPorts().then(setPorts, () => setPorts('failed'));
  }, [radio]);
  useEffect(loadPorts, [loadPorts]);

  function selectPort(path: string): void {
    radioSettings.update({ portPath: path });
    onClose();
  }

  if (ports === 'loading') {
    return <LoadingState label="Looking for ports" />;
  }
  const searchButton = (
    <Button label="Search again" icon="refresh" variant="secondary" onPress={loadPorts} />
  );
  if (ports === 'failed' || ports.length === 0) {
    return (
      <EmptyState
        icon="connect"
        title={ports === 'failed' ? 'The ports could not be listed' : 'No serial port found'}
        message="Connect the radio’s USB cable. Windows may need Icom’s USB driver."
      >
        {searchButton}
      </EmptyState>
    );
  }
  return (
    <>
      <Section footer="If your radio shows two ports, the first is usually CI-V.">
        {ports.map(({ path, description }) => (
          <ListRow
            key={path}
            title={path}
            subtitle={description ?? undefined}
            isSelected={path === portPath}
            onPress={() => selectPort(path)}
          />
        ))}
      </Section>
      {searchButton}
    </>
  );
}

export function PortSheet({ isVisible, onClose }: PortSheetProps): ReactElement {
  return (
    <Sheet isVisible={isVisible} title="Serial port" onClose={onClose}>
      <PortList onClose={onClose} />
    </Sheet>
  );
}

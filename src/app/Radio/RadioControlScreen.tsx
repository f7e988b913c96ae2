import { type ReactElement, useState } from 'react';

import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { ListRow } from '@components/ListRow';
import { MenuSheet } from '@components/MenuSheet';
import { Section } from '@components/Section';
import { SwitchRow } from '@components/SwitchRow';
import { BAUD_RATES, RADIO_MODEL_NAMES, RADIO_MODELS } from '@core/radio/models';
import { useServices } from '@hooks/useServices';
import { formatMHz } from '@utils/format';

import { AddressField } from './AddressField';
import { PortSheet } from './PortSheet';
import { PttSection } from './PttSection';
import { RadioBlockerBanner } from './RadioBanners';
import { RadioPage } from './RadioPage';
import { LINK_FAILURES } from './radioText';
import { useRadioLink, useRadioSettings } from './useRadio';

function LinkBanner(): ReactElement {
  const link = useRadioLink();
  const { model, portPath } = useRadioSettings();
  switch (link.state) {
    case 'off':
      return (
        <Banner
          kind="info"
          icon="radio"
          title="Radio control is off"
          message={`${portPath ? 'Test the connection to turn it on.' : 'Choose your radio and its port, then test the connection.'} The test never transmits.`}
        />
      );
    case 'connecting':
      return <Banner kind="info" icon="radio" title="Connecting…" message={portPath} />;
    case 'failed':
      return <Banner kind="error" {...LINK_FAILURES[link.code]} />;
    case 'connected':
      return (
        <Banner
          kind="success"
          title={`Connected to the ${model}`}
          message={`${formatMHz(link.status.freqHz)} MHz · ${link.status.mode}`}
        />
      );
  }
}

export function RadioControlScreen(): ReactElement {
  const { radio, radioSettings } = useServices();
  const settings = useRadioSettings();
  const link = useRadioLink();
  const [openSheet, setOpenSheet] = useState<'model' | 'port' | 'baudRate' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function testConnection(): void {
    if (!settings.portPath) {
      setOpenSheet('port');
    }
    if (settings.isEnabled) {
      radio.reconnect();
    } else {
      radioSettings.update({ isEnabled: true });
    }
  }

  return (
    <RadioPage>
      <LinkBanner />
      <RadioBlockerBanner />
      <Section title="Connection">
        {settings.portPath !== '' && (
          <SwitchRow
            title="Control my radio"
            value={settings.isEnabled}
            onValueChange={isEnabled => radioSettings.update({ isEnabled })}
          />
        )}
        <ListRow title="Model" value={settings.model} onPress={() => setOpenSheet('model')} />
        <ListRow
          title="Serial port"
          value={settings.portPath || 'Choose'}
          onPress={() => setOpenSheet('port')}
        />
        <ListRow
          title="Baud rate"
          value={String(settings.baudRate)}
          onPress={() => setOpenSheet('baudRate')}
        />
      </Section>
      <AddressField />
      <Button
        label="Test connection"
        isLarge
        isBusy={link.state === 'connecting'}
        onPress={testConnection}
      />
      <PttSection />

      <PortSheet isVisible={openSheet === 'port'} onClose={closeSheet} />
      <MenuSheet
        isVisible={openSheet === 'model'}
        title="Model"
        items={RADIO_MODEL_NAMES.map(model => ({
          title: model,
          isSelected: model === settings.model,
          onPress: () => radioSettings.update({ model, address: RADIO_MODELS[model].address }),
        }))}
        onClose={closeSheet}
      />
      <MenuSheet
        isVisible={openSheet === 'baudRate'}
        title="Baud rate"
        items={BAUD_RATES.map(baudRate => ({
          title: String(baudRate),
          isSelected: baudRate === settings.baudRate,
          onPress: () => radioSettings.update({ baudRate }),
        }))}
        onClose={closeSheet}
      />
    </RadioPage>
  );
}

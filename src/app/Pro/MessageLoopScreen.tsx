import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { useStore } from 'zustand';

import { SettingsPage } from '@app/Settings/SettingsPage';
import { SettingStepper } from '@app/Settings/SettingStepper';
import { Button } from '@components/Button';
import { FormTextField } from '@components/FormTextField';
import { Section } from '@components/Section';
import { Text } from '@components/Text';
import { UnsavedChangesGuard } from '@components/UnsavedChangesGuard';
import { loopMessageSchema } from '@core/pro/forms';
import type { StationProfile } from '@core/profile';
import { getSlotDurationMs } from '@core/slot';
import { useProfile } from '@hooks/useProfile';
import { useRootNavigation } from '@hooks/useRootNavigation';
import { useServices } from '@hooks/useServices';
import { MAX_FREE_TEXT_LENGTH } from '@modem/message';

const resolver = zodResolver(z.object({ message: loopMessageSchema }));

function describeInterval({ loopIntervalSlots, defaultMode }: StationProfile): string {
  const periodSec = (loopIntervalSlots * getSlotDurationMs(defaultMode)) / 1000;
  const parityNote =
    loopIntervalSlots % 2 === 0
      ? 'It stays on one side, even or odd.'
      : 'An odd interval alternates between even and odd slots.';
  return `Every ${periodSec} s in ${defaultMode}. ${parityNote}`;
}

export function MessageLoopScreen(): ReactElement {
  const navigation = useRootNavigation();
  const { automation, profile } = useServices();
  const settings = useProfile();
  const isRunning = useStore(automation.store, state => state.loop !== null);
  const form = useForm({ resolver, defaultValues: { message: settings.loopMessage ?? '' } });
  const { isDirty } = form.formState;

  function saveMessage({ message }: { message: string }): void {
    // SettingsPage reports a failed write.
    void profile.update({ loopMessage: message });
    form.reset({ message });
    Keyboard.dismiss();
  }

  function startLoop(values: { message: string }): void {
    saveMessage(values);
    if (automation.startLoop()) {
      navigation.navigate('Tabs', { screen: 'Station' });
    }
  }

  const save = (): void => void form.handleSubmit(saveMessage)();

  return (
    <SettingsPage>
      <UnsavedChangesGuard hasChanges={isDirty} />
      <FormTextField
        control={form.control}
        name="message"
        label="Loop message"
        hint={`Free text of up to ${MAX_FREE_TEXT_LENGTH} characters. Include your callsign, as your licence requires.`}
        maxLength={MAX_FREE_TEXT_LENGTH}
        isMono
        autoCapitalize="characters"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={save}
      />
      <Section footer={describeInterval(settings)}>
        <SettingStepper
          setting="loopIntervalSlots"
          title="Interval"
          formatValue={count => `${count} slots`}
        />
      </Section>
      {isRunning ? (
        <Button
          label="Stop loop"
          icon="stop"
          variant="dangerOutline"
          isLarge
          onPress={() => automation.stopLoop()}
        />
      ) : (
        <Button
          label="Start loop"
          icon="play"
          isLarge
          onPress={() => void form.handleSubmit(startLoop)()}
        />
      )}
      {isDirty && <Button label="Save message" variant="secondary" isLarge onPress={save} />}
      <Text variant="control" color="textSecondary">
        The loop needs TX Enable, and gives way to a contact. It ends at Halt TX, at a change of
        band, mode or message, when you leave the app, and when the watchdog stops TX after{' '}
        {settings.watchdogMin} min without a touch.
      </Text>
    </SettingsPage>
  );
}

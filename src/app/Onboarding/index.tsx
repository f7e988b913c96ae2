import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { Icon } from '@components/Icon';
import { type Identity, IdentityFields, useIdentityForm } from '@components/IdentityFields';
import { Logo } from '@components/Logo';
import { Screen } from '@components/Screen';
import { ScrollContent } from '@components/ScrollContent';
import { Text } from '@components/Text';
import { useIsShortWindow } from '@hooks/useIsShortWindow';
import { useServices } from '@hooks/useServices';
import { SPACING } from '@theme/layout';

export function OnboardingScreen(): ReactElement {
  const { audio, profile } = useServices();
  const isProfileUnreadable = useStore(profile.store, state => state.problem === 'unreadable');
  const isShortWindow = useIsShortWindow();
  const form = useIdentityForm({ callsign: '', grid: '' });

  // Station follows as soon as the profile has a callsign, whatever the permission result.
  const submitForm = form.handleSubmit(async (identity: Identity) => {
    await audio.requestPermission();
    await profile.update(identity);
  });

  return (
    <Screen>
      <ScrollContent contentContainerStyle={isShortWindow ? styles.shortContent : styles.content}>
        {!isShortWindow && <Logo size={72} />}
        <View style={styles.introduction}>
          <Text role="heading" variant="title">
            Welcome to Faintwave
          </Text>
          <Text color="textSecondary">
            Work the world on FT8 and FT4. Your station and log need no account.
          </Text>
        </View>
        {isProfileUnreadable && (
          <Banner
            kind="warning"
            title="Your settings could not be read"
            message="Your log is not affected. Enter your callsign and grid again."
          />
        )}
        <IdentityFields form={form} onSubmit={() => void submitForm()} />
        <View style={styles.permissionNote}>
          <Icon name="microphone" color="accent" />
          <Text variant="control" color="textSecondary" style={styles.permissionText}>
            Next, allow the microphone so Faintwave can hear your radio. Audio stays on this device.
          </Text>
        </View>
        <Button
          label="Continue"
          isLarge
          isBusy={form.formState.isSubmitting}
          onPress={() => void submitForm()}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xxl },
  shortContent: { gap: SPACING.md, paddingTop: SPACING.lg },
  introduction: { gap: SPACING.sm },
  permissionNote: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: 'auto',
  },
  permissionText: { flex: 1 },
});

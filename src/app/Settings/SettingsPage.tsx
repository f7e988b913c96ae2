import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@components/Banner';
import { ScrollContent } from '@components/ScrollContent';
import { useServices } from '@hooks/useServices';
import { GUTTER, MAX_CONTENT_WIDTH, SPACING } from '@theme/layout';

/** An unreadable profile has no callsign, so Onboarding reports that problem. */
function SaveFailureBanner(): ReactElement | null {
  const { profile } = useServices();
  const problem = useStore(profile.store, state => state.problem);
  if (problem !== 'unsaved') {
    return null;
  }
  return (
    <View style={styles.banner}>
      <Banner
        kind="error"
        title="Settings not saved"
        message="Your changes last until the app closes. Free some storage, then try again."
        action={{ label: 'Try again', onPress: () => void profile.save() }}
      />
    </View>
  );
}

/** A scrolling page of settings. A failed save stays in view above it. */
export function SettingsPage({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <>
      <SaveFailureBanner />
      <ScrollContent>{children}</ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@components/Banner';
import { ScrollContent } from '@components/ScrollContent';
import { useServices } from '@hooks/useServices';
import { GUTTER, MAX_CONTENT_WIDTH, SPACING } from '@theme/layout';

function ProfileProblemBanner(): ReactElement | null {
  const { profile } = useServices();
  const problem = useStore(profile.store, state => state.problem);
  if (problem === null) {
    return null;
  }
  return (
    <View style={styles.banner}>
      {problem === 'unsaved' ? (
        <Banner
          kind="error"
          title="Settings not saved"
          message="Your changes last until the app closes. Free some storage, then try again."
          action={{ label: 'Try again', onPress: () => void profile.save() }}
        />
      ) : (
        <Banner
          kind="warning"
          title="Your settings could not be read"
          message="They are back at their defaults. Your log is not affected."
        />
      )}
    </View>
  );
}

/** A scrolling page of settings. A storage problem stays in view above it. */
export function SettingsPage({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <>
      <ProfileProblemBanner />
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

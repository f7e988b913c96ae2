import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollContent } from '@components/ScrollContent';
import { UnsavedSettingsBanner } from '@components/UnsavedSettingsBanner';
import { CONTENT_COLUMN, GUTTER, SPACING } from '@theme/layout';

/** A scrolling page of settings. A failed save stays in view above it. */
export function SettingsPage({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <>
      <View style={CONTENT_COLUMN}>
        <UnsavedSettingsBanner style={styles.banner} />
      </View>
      <ScrollContent>{children}</ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginVertical: SPACING.sm },
});

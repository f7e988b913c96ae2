import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RadioNoticeBanner } from '@app/Radio/RadioBanners';
import { BannerStack } from '@components/BannerStack';
import { SPACING } from '@theme/layout';

import { LoggedBanner } from './LoggedBanner';
import { ResumePrompt } from './ResumePrompt';
import { TransmitNoticeBanner } from './TransmitNoticeBanner';

/** What the operator must see on any screen. They sit at the bottom, so no decode row moves. */
export function StationNotices(): ReactElement {
  return (
    <BannerStack>
      <RadioNoticeBanner style={styles.notice} />
      <ResumePrompt style={styles.notice} />
      <TransmitNoticeBanner style={styles.notice} />
      <LoggedBanner style={styles.notice} />
    </BannerStack>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.sm, marginVertical: SPACING.xs },
});

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { RadioBanners } from '@app/Radio/RadioBanners';
import { useRadioLink } from '@app/Radio/useRadio';
import { Banner } from '@components/Banner';
import { UnsavedContactsBanner } from '@components/UnsavedContactsBanner';
import { useSetting } from '@hooks/useProfile';
import { useServices } from '@hooks/useServices';
import { GUTTER, SPACING } from '@theme/layout';
import { formatMHz } from '@utils/format';

import { CaptureBanner, DecoderBanner, DeviceBanner } from './AudioBanners';
import { ClockBanner } from './ClockBanner';

/** The banners scroll when they need more than this share of the window's height. */
const MAX_HEIGHT_FRACTION = 0.26;

function DialBanner(): ReactElement | null {
  const { audio, tuning } = useServices();
  const hasPermission = useStore(audio.store, state => state.permission === 'granted');
  const dialFreqHz = useSetting('dialFreqHz');
  const isDialConfirmed = useSetting('isDialConfirmed');
  const isRadioControlled = useRadioLink().state !== 'off';
  if (isDialConfirmed || isRadioControlled || !hasPermission) {
    return null;
  }
  return (
    <Banner
      kind="warning"
      icon="radio"
      title={`Tune your radio to ${formatMHz(dialFreqHz)}\u00A0MHz`}
      message="Or choose another band above."
      action={{ label: 'Confirm', onPress: () => tuning.confirmDial() }}
    />
  );
}

function UnsavedProfileBanner(): ReactElement | null {
  const { profile } = useServices();
  if (useStore(profile.store, state => state.problem !== 'unsaved')) {
    return null;
  }
  return (
    <Banner
      kind="error"
      title="Your settings could not be saved"
      message="They apply until you close the app. Free some storage."
      action={{ label: 'Retry', onPress: () => void profile.save() }}
    />
  );
}

/** Conditions that keep the station from working well, most serious first. */
export function StationBanners(): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  return (
    <ScrollView style={[styles.scroll, { maxHeight }]} contentContainerStyle={styles.banners}>
      <RadioBanners />
      <UnsavedContactsBanner />
      <CaptureBanner />
      <DeviceBanner />
      <DecoderBanner />
      <DialBanner />
      <ClockBanner />
      <UnsavedProfileBanner />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  banners: { gap: SPACING.xs, paddingHorizontal: GUTTER, paddingTop: SPACING.xs },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { RadioBanners } from '@app/Radio/RadioBanners';
import { useRadioLink } from '@app/Radio/useRadio';
import { Banner } from '@components/Banner';
import { BannerStack } from '@components/BannerStack';
import { CaptureBanner } from '@components/CaptureBanner';
import { UnsavedContactsBanner } from '@components/UnsavedContactsBanner';
import { UnsavedSettingsBanner } from '@components/UnsavedSettingsBanner';
import { useSetting } from '@hooks/useProfile';
import { useServices } from '@hooks/useServices';
import { GUTTER, SPACING } from '@theme/layout';
import { formatMHz } from '@utils/format';

import { DecoderBanner, DeviceBanner } from './AudioBanners';
import { ClockBanner } from './ClockBanner';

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

/** Conditions that keep the station from working well, most serious first. */
export function StationBanners(): ReactElement {
  return (
    <BannerStack contentContainerStyle={styles.banners}>
      <RadioBanners />
      <UnsavedContactsBanner />
      <CaptureBanner />
      <DeviceBanner />
      <DecoderBanner />
      <DialBanner />
      <ClockBanner />
      <UnsavedSettingsBanner />
    </BannerStack>
  );
}

const styles = StyleSheet.create({
  banners: { gap: SPACING.xs, paddingHorizontal: GUTTER, paddingTop: SPACING.xs },
});

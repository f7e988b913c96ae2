import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useOpenSettings } from '@app/Station/useOpenSettings';
import { Banner, type BannerProps } from '@components/Banner';
import { findRadioBlocker } from '@core/radio/status';
import { useServices } from '@hooks/useServices';

import { describeBlocker, describeNotice, LINK_FAILURES } from './radioText';
import { useRadioLink, useRadioSettings } from './useRadio';

export function RadioNoticeBanner({ style }: Pick<BannerProps, 'style'>): ReactElement | null {
  const { radio } = useServices();
  const notice = useStore(radio.store, state => state.notice);
  if (!notice) {
    return null;
  }
  return (
    <Banner
      kind="error"
      {...describeNotice(notice)}
      onDismiss={() => radio.dismissNotice()}
      style={style}
    />
  );
}

export function RadioBlockerBanner(): ReactElement | null {
  const { radio } = useServices();
  const link = useRadioLink();
  const { model } = useRadioSettings();
  const blocker = link.state === 'connected' && findRadioBlocker(link.status, model);
  if (!blocker) {
    return null;
  }
  const { actionLabel, ...text } = describeBlocker(blocker, link.status, model);
  const action = { label: actionLabel, onPress: () => void radio.tuneRadio() };
  return <Banner kind="warning" icon="radio" {...text} action={action} />;
}

/** Says on Station what keeps a controlled radio from working. */
export function RadioBanners(): ReactElement {
  const link = useRadioLink();
  const openSettings = useOpenSettings();
  return (
    <>
      {link.state === 'failed' && (
        <Banner
          kind="error"
          icon="radio"
          {...LINK_FAILURES[link.code]}
          action={{ label: 'Set up', onPress: () => openSettings('RadioControl') }}
        />
      )}
      <RadioBlockerBanner />
    </>
  );
}

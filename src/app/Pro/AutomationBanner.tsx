import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@components/Banner';
import { useCorrectedTime } from '@hooks/useCorrectedTime';
import { useServices } from '@hooks/useServices';
import type { AutomationState } from '@services/pro/AutomationService';
import type { TransmitService } from '@services/station/TransmitService';
import { GUTTER, SPACING } from '@theme/layout';
import { formatUtcTime } from '@utils/format';

const REFRESH_INTERVAL_MS = 1000;

function findPauseReason(transmit: TransmitService): string | null {
  if (!transmit.store.getState().isEnabled) {
    return 'Waiting for TX Enable';
  }
  if (transmit.getWatchdogRemainingMs() === 0) {
    return 'Paused by the watchdog';
  }
  return transmit.isAutomationAllowed() ? null : 'Paused while TX is blocked';
}

function ActiveBanner({ isAutoReplyOn, loop }: AutomationState): ReactElement {
  const { automation, profile, transmit } = useServices();
  // The pause reason depends on the transmitter's state and on the time.
  useStore(transmit.store);
  useCorrectedTime(REFRESH_INTERVAL_MS);
  const pauseReason = findPauseReason(transmit);
  const kind = pauseReason ? 'info' : 'success';

  if (!loop) {
    return (
      <Banner
        kind={kind}
        icon="autoReply"
        title="Auto-reply is on"
        message={pauseReason ?? undefined}
        action={{ label: 'Turn off', onPress: () => void profile.update({ autoReply: false }) }}
        style={styles.banner}
      />
    );
  }
  const schedule = pauseReason ?? `Sends at ${formatUtcTime(loop.slotStartMs)} UTC`;
  return (
    <Banner
      kind={kind}
      icon="loop"
      title={`Looping “${loop.text}”`}
      message={isAutoReplyOn ? `${schedule} · Auto-reply is on` : schedule}
      action={{ label: 'Stop', onPress: () => automation.stopLoop() }}
      style={styles.banner}
    />
  );
}

/** Shows on Station that the app may transmit without a tap. */
export function AutomationBanner(): ReactElement | null {
  const state = useStore(useServices().automation.store);
  return state.isAutoReplyOn || state.loop ? <ActiveBanner {...state} /> : null;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginTop: SPACING.xs },
});

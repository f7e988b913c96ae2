import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@components/Text';
import { getDistanceKm } from '@core/grid';
import { isInProgress } from '@core/qso/contact';
import { getSlotDurationMs } from '@core/slot';
import { useCorrectedTime } from '@hooks/useCorrectedTime';
import { useSetting } from '@hooks/useProfile';
import { useServices } from '@hooks/useServices';
import type { Transmission } from '@services/station/transmitTypes';
import { SPACING } from '@theme/layout';
import { MAX_BAR_FONT_SCALE } from '@theme/typography';
import { formatDistance, formatUtcTime } from '@utils/format';

import { formatContactState } from './contactLabels';

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE } as const;
const DETAIL_PROPS = { ...TEXT_PROPS, variant: 'caption', color: 'textSecondary' } as const;

/** The partner and the state of the contact. */
export function ContactTitle(): ReactElement {
  const qso = useStore(useServices().qso.store, state => state.qso);
  const myGrid = useSetting('grid');
  const state = formatContactState(qso, useSetting('maxTxCycles'));

  if (!qso?.partnerCall) {
    const isCalling = isInProgress(qso);
    return (
      <View style={styles.line}>
        <Text {...TEXT_PROPS} variant="control" color={isCalling ? 'accent' : 'textPrimary'} isBold>
          {state}
        </Text>
        {!isCalling && (
          <Text {...DETAIL_PROPS} numberOfLines={2} style={styles.flexible}>
            Tap a decode to answer, or call CQ.
          </Text>
        )}
      </View>
    );
  }

  const distanceKm = qso.partnerGrid ? getDistanceKm(myGrid, qso.partnerGrid) : null;
  const location = distanceKm === null ? '' : `${qso.partnerGrid} · ${formatDistance(distanceKm)}`;
  return (
    <View style={[styles.line, styles.wrapping]}>
      <Text {...TEXT_PROPS} isMono isBold>
        {qso.partnerCall}
      </Text>
      <Text {...DETAIL_PROPS} style={styles.location}>
        {location}
      </Text>
      <Text
        {...DETAIL_PROPS}
        aria-live="polite"
        color={qso.state === 'Abandoned' ? 'textSecondary' : 'accent'}
        isBold
        isTabular
      >
        {state}
      </Text>
    </View>
  );
}

/** A looped message can wait for a slot after the next one of its parity. */
function describeSlot(
  { parity, slotStartMs }: Pick<Transmission, 'parity' | 'slotStartMs'>,
  nextSlotLimitMs: number,
): string {
  return slotStartMs > nextSlotLimitMs ? `At ${formatUtcTime(slotStartMs)}` : `Next ${parity} slot`;
}

/** The message for our next slot, or else the one on the air. */
export function QueuedMessage(): ReactElement | null {
  const { transmit } = useServices();
  const queued = useStore(transmit.store, state => state.queued);
  const onAir = useStore(transmit.store, state => state.onAir);
  const slotDurationMs = getSlotDurationMs(useSetting('defaultMode'));
  const nowMs = useCorrectedTime(slotDurationMs, queued !== null);
  const message = queued ?? onAir;
  if (!message) {
    return null;
  }
  const label = queued ? describeSlot(queued, nowMs + 2 * slotDurationMs) : 'On air';
  return (
    <View
      accessible
      role="status"
      aria-label={label}
      accessibilityValue={{ text: message.text }}
      style={[styles.line, styles.wrapping]}
    >
      <Text {...DETAIL_PROPS}>{label}</Text>
      <Text variant="control" isMono maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {message.text}
      </Text>
    </View>
  );
}

/** What holds up the queued message. */
export function ContactHint(): ReactElement | null {
  const { qso, transmit } = useServices();
  const contact = useStore(qso.store, state => state.qso);
  const isWaitingForTx = useStore(transmit.store, state => !!state.queued && !state.isEnabled);

  if (isWaitingForTx) {
    return (
      <Text {...DETAIL_PROPS} numberOfLines={2} color="mention">
        Turn on TX Enable to send it.
      </Text>
    );
  }
  if (contact?.partnerWorkingCall && isInProgress(contact)) {
    return (
      <Text {...DETAIL_PROPS} numberOfLines={2} color="mention">
        {contact.partnerCall} is working {contact.partnerWorkingCall}.
      </Text>
    );
  }
  return null;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', columnGap: SPACING.sm },
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1 },
  location: { flexGrow: 1 },
});

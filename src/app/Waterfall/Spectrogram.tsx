import { type ReactElement, useEffect, useMemo } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { createPalette } from '@core/waterfall/colorRamp';
import { encodePalette } from '@core/waterfall/pngStrip';
import { ROWS_PER_STRIP } from '@core/waterfall/StripBuffer';
import { useSetting } from '@hooks/useProfile';
import { useServices } from '@hooks/useServices';
import { useStoreWhileFocused } from '@hooks/useStoreWhileFocused';
import { SPECTRUM_ROW_INTERVAL_MS } from '@modem/worker/protocol';

import { ROW_HEIGHT, SlotLayer } from './SlotLayer';

/** Longer than the interval between strips, so that the next one arrives before the scroll ends. */
const SCROLL_DURATION_MS = 1.5 * ROWS_PER_STRIP * SPECTRUM_ROW_INTERVAL_MS;
/** A longer distance is a backlog, which is shown at once. */
const MAX_SCROLLED_ROW_COUNT = 8 * ROWS_PER_STRIP;
/** The latest slot of each parity. */
const LABELED_SLOT_COUNT = 2;

interface SpectrogramProps {
  readonly width: number;
  readonly height: number;
}

/** The scrolling spectrum. New strips are mounted above the top edge and scrolled in. */
export function Spectrogram({ width, height }: SpectrogramProps): ReactElement {
  const slots = useStoreWhileFocused(useServices().waterfall.store, state => state.slots);
  const contrast = useSetting('waterfallContrast');
  const paletteBase64 = useMemo(() => encodePalette(createPalette(contrast)), [contrast]);

  const endRowIndex = slots.length > 0 ? slots[0].firstRowIndex + slots[0].encodedRowCount : 0;
  const topRowIndex = useSharedValue(endRowIndex);
  useEffect(() => {
    const isBacklog = Math.abs(endRowIndex - topRowIndex.get()) > MAX_SCROLLED_ROW_COUNT;
    topRowIndex.set(
      isBacklog
        ? endRowIndex
        : withTiming(endRowIndex, { duration: SCROLL_DURATION_MS, easing: Easing.linear }),
    );
  }, [endRowIndex, topRowIndex]);

  const firstVisibleRowIndex = endRowIndex - height / ROW_HEIGHT - MAX_SCROLLED_ROW_COUNT;
  const visibleSlots = slots.filter(
    slot => slot.firstRowIndex + slot.encodedRowCount > firstVisibleRowIndex,
  );
  const labeledSlots = slots.filter(slot => slot.decodes.length > 0).slice(0, LABELED_SLOT_COUNT);

  return (
    <>
      {visibleSlots.map(slot => (
        <SlotLayer
          key={slot.firstRowIndex}
          slot={slot}
          topRowIndex={topRowIndex}
          paletteBase64={paletteBase64}
          width={width}
          hasLabels={labeledSlots.includes(slot)}
        />
      ))}
    </>
  );
}

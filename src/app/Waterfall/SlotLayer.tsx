import { memo, type ReactElement } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '@components/Text';
import { createStripUri } from '@core/waterfall/pngStrip';
import type { WaterfallSlot, WaterfallStrip } from '@core/waterfall/StripBuffer';
import { SPACING } from '@theme/layout';
import { WATERFALL_COLORS } from '@theme/waterfallColors';
import { formatUtcTime } from '@utils/format';

import { CallsignLabels } from './CallsignLabels';

const PIXEL_RATIO = PixelRatio.get();
/** A whole number of physical pixels, so that strips join without seams. */
export const ROW_HEIGHT = PixelRatio.roundToNearestPixel(1.5);
/** More than the rows of any slot. A fixed height keeps the layout still while strips are added. */
const LAYER_HEIGHT = 100 * ROW_HEIGHT;

interface StripProps {
  readonly strip: WaterfallStrip;
  readonly paletteBase64: string;
  readonly width: number;
}

function StripView({ strip, paletteBase64, width }: StripProps): ReactElement {
  return (
    <Image
      // `reload` keeps the strips out of the iOS image cache.
      source={{ uri: createStripUri(strip.image, paletteBase64), cache: 'reload' }}
      fadeDuration={0}
      resizeMode="stretch"
      style={[
        styles.strip,
        { bottom: strip.rowOffset * ROW_HEIGHT, height: strip.rowCount * ROW_HEIGHT, width },
      ]}
    />
  );
}

const Strip = memo(StripView);

interface SlotLayerProps {
  readonly slot: WaterfallSlot;
  /** The fractional index of the row at the top edge of the waterfall. */
  readonly topRowIndex: SharedValue<number>;
  readonly paletteBase64: string;
  readonly width: number;
  readonly hasLabels: boolean;
}

/** One slot's strips and labels. Its bottom edge is the start of the slot. */
function SlotLayerView({
  slot,
  topRowIndex,
  paletteBase64,
  width,
  hasLabels,
}: SlotLayerProps): ReactElement {
  const { firstRowIndex } = slot;
  const scrollStyle = useAnimatedStyle(() => {
    const offset = (topRowIndex.get() - firstRowIndex) * ROW_HEIGHT;
    return { transform: [{ translateY: Math.round(offset * PIXEL_RATIO) / PIXEL_RATIO }] };
  });

  return (
    <Animated.View style={[styles.layer, scrollStyle]}>
      {slot.strips.map(strip => (
        <Strip key={strip.rowOffset} strip={strip} paletteBase64={paletteBase64} width={width} />
      ))}
      <View style={styles.slotLine} />
      <Text
        allowFontScaling={false}
        isTabular
        style={[styles.time, slot.hasTransmission && styles.transmitTime]}
      >
        {formatUtcTime(slot.firstRowTimeMs)}
        {slot.hasTransmission && ' TX'}
      </Text>
      {hasLabels && (
        <CallsignLabels
          decodes={slot.decodes}
          width={width}
          height={slot.encodedRowCount * ROW_HEIGHT}
        />
      )}
    </Animated.View>
  );
}

export const SlotLayer = memo(SlotLayerView);

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: -LAYER_HEIGHT, left: 0, right: 0, height: LAYER_HEIGHT },
  strip: { position: 'absolute', left: 0 },
  slotLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: StyleSheet.hairlineWidth,
    backgroundColor: WATERFALL_COLORS.slotLine,
  },
  time: {
    position: 'absolute',
    bottom: 2,
    left: 2,
    overflow: 'hidden',
    paddingHorizontal: SPACING.xs,
    borderRadius: 4,
    fontSize: 11,
    lineHeight: 14,
    color: WATERFALL_COLORS.text,
    backgroundColor: WATERFALL_COLORS.labelBackground,
  },
  transmitTime: { color: WATERFALL_COLORS.transmit },
});

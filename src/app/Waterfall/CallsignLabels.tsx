import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Decode } from '@appTypes/Decode';
import { Text } from '@components/Text';
import { type LabelKind, layoutLabels } from '@core/waterfall/layoutLabels';
import { useSetting } from '@hooks/useProfile';
import { SPACING } from '@theme/layout';
import { WATERFALL_COLORS } from '@theme/waterfallColors';

const FONT_SIZE = 11;
/** The advance width of the monospaced font is 0.6 em. */
const CHARACTER_WIDTH = 0.6 * FONT_SIZE;
const LABEL_HEIGHT = 16;
const LANE_HEIGHT = 22;
/** Above the slot's time. */
const FIRST_LANE_BOTTOM = 20;
const MAX_LANE_COUNT = 4;

const KIND_PREFIXES: Record<LabelKind, string> = { toMe: '» ', cq: 'CQ ', other: '' };

function getLabelWidth(callsign: string, kind: LabelKind): number {
  return Math.ceil((KIND_PREFIXES[kind] + callsign).length * CHARACTER_WIDTH) + SPACING.sm;
}

interface CallsignLabelsProps {
  readonly decodes: readonly Decode[];
  readonly width: number;
  /** The height of the slot; labels are positioned from its bottom. */
  readonly height: number;
}

function CallsignLabelsView({ decodes, width, height }: CallsignLabelsProps): ReactElement {
  const labels = layoutLabels(decodes, {
    myCall: useSetting('callsign'),
    waterfallWidth: width,
    laneCount: Math.min(Math.floor((height - FIRST_LANE_BOTTOM) / LANE_HEIGHT), MAX_LANE_COUNT),
    getLabelWidth,
  });
  return (
    <>
      {labels.map(label => (
        <Text
          key={label.id}
          isMono
          isCentered
          allowFontScaling={false}
          numberOfLines={1}
          style={[
            styles.label,
            styles[label.kind],
            {
              left: label.left,
              width: label.width,
              bottom: FIRST_LANE_BOTTOM + label.laneIndex * LANE_HEIGHT,
            },
          ]}
        >
          {KIND_PREFIXES[label.kind] + label.callsign}
        </Text>
      ))}
    </>
  );
}

export const CallsignLabels = memo(CallsignLabelsView);

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: 4,
    fontSize: FONT_SIZE,
    lineHeight: LABEL_HEIGHT,
    backgroundColor: WATERFALL_COLORS.labelBackground,
  },
  toMe: { color: WATERFALL_COLORS.textOnMarker, backgroundColor: WATERFALL_COLORS.mention },
  cq: { color: WATERFALL_COLORS.text },
  other: { color: WATERFALL_COLORS.textSecondary },
});

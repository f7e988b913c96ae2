import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@components/Text';
import { convertFreqToX } from '@core/waterfall/spectrumScale';
import { useSetting } from '@hooks/useProfile';
import { MODE_PARAMETERS } from '@modem/mode';
import { RADIUS, SPACING } from '@theme/layout';
import { WATERFALL_COLORS } from '@theme/waterfallColors';

const FLAG_WIDTH = 62;
const FLAG_GAP = 4;

/** Each flag extends away from the other marker, and both stay inside the waterfall. */
function layoutFlags(lowX: number, highX: number, bandWidth: number, width: number): number[] {
  const maxLeft = width - FLAG_WIDTH;
  const pitch = FLAG_WIDTH + FLAG_GAP;
  const separation = Math.min(bandWidth, (highX - lowX + bandWidth - FLAG_GAP) / 2);
  const lowLeft = Math.min(Math.max(lowX + separation - FLAG_WIDTH, 0), maxLeft - pitch);
  const highLeft = Math.min(Math.max(highX + bandWidth - separation, lowLeft + pitch), maxLeft);
  return [lowLeft, highLeft];
}

/** Each marker spans the waterfall's height and the bandwidth of a signal. */
export function FrequencyMarkers({ width }: { readonly width: number }): ReactElement {
  const rxFreqHz = useSetting('rxFreqHz');
  const txFreqHz = useSetting('txFreqHz');
  const bandWidth = convertFreqToX(MODE_PARAMETERS[useSetting('defaultMode')].bandwidthHz, width);
  const rxX = convertFreqToX(rxFreqHz, width);
  const txX = convertFreqToX(txFreqHz, width);
  const [rxFlagLeft, txFlagLeft] =
    rxX <= txX
      ? layoutFlags(rxX, txX, bandWidth, width)
      : layoutFlags(txX, rxX, bandWidth, width).reverse();

  return (
    <>
      <View style={[styles.band, styles.receiveBand, { left: rxX, width: bandWidth }]} />
      <View style={[styles.band, styles.transmitBand, { left: txX, width: bandWidth }]} />
      <Flag label={`RX ${rxFreqHz}`} left={rxFlagLeft} color={WATERFALL_COLORS.receive} />
      <Flag label={`TX ${txFreqHz}`} left={txFlagLeft} color={WATERFALL_COLORS.transmit} />
    </>
  );
}

interface FlagProps {
  readonly label: string;
  readonly left: number;
  readonly color: string;
}

function Flag({ label, left, color }: FlagProps): ReactElement {
  return (
    <View style={[styles.flag, { left, backgroundColor: color }]}>
      <Text variant="caption" allowFontScaling={false} isTabular style={styles.flagText}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', top: 0, bottom: 0, borderLeftWidth: 1, borderRightWidth: 1 },
  receiveBand: {
    borderColor: WATERFALL_COLORS.receive,
    backgroundColor: WATERFALL_COLORS.receiveTint,
  },
  transmitBand: {
    borderColor: WATERFALL_COLORS.transmit,
    backgroundColor: WATERFALL_COLORS.transmitTint,
  },
  flag: {
    position: 'absolute',
    top: SPACING.xs + 2,
    width: FLAG_WIDTH,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.badge,
  },
  flagText: { color: WATERFALL_COLORS.textOnMarker, fontSize: 11, fontWeight: '700' },
});

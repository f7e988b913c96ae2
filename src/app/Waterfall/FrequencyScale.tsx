import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@components/Text';
import { convertFreqToX } from '@core/waterfall/spectrumScale';
import { useColors } from '@hooks/useTheme';
import { SPECTRUM_MAX_FREQ_HZ } from '@modem/worker/protocol';
import { SPACING } from '@theme/layout';

const TICK_STEP_HZ = 100;
const LABEL_STEP_HZ = 500;
const LABEL_WIDTH = 40;
const LABEL_HEIGHT = 17;
const MAJOR_TICK_HEIGHT = 7;
const MINOR_TICK_HEIGHT = 4;

function listFreqs(stepHz: number): number[] {
  return Array.from({ length: SPECTRUM_MAX_FREQ_HZ / stepHz + 1 }, (_, index) => index * stepHz);
}

function createTickPath(width: number): string {
  return listFreqs(TICK_STEP_HZ)
    .map(freqHz => {
      const height = freqHz % LABEL_STEP_HZ === 0 ? MAJOR_TICK_HEIGHT : MINOR_TICK_HEIGHT;
      return `M${convertFreqToX(freqHz, width)} ${MAJOR_TICK_HEIGHT}v${-height}`;
    })
    .join('');
}

function FrequencyScaleView({ width }: { readonly width: number }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.scale}>
      {listFreqs(LABEL_STEP_HZ).map(freqHz => {
        const centeredLeft = convertFreqToX(freqHz, width) - LABEL_WIDTH / 2;
        return (
          <Text
            key={freqHz}
            variant="caption"
            color="textSecondary"
            allowFontScaling={false}
            isTabular
            isCentered
            style={[
              styles.label,
              { left: Math.min(Math.max(centeredLeft, 0), width - LABEL_WIDTH) },
              freqHz === 0 && styles.firstLabel,
              freqHz === SPECTRUM_MAX_FREQ_HZ && styles.lastLabel,
            ]}
          >
            {freqHz}
          </Text>
        );
      })}
      <Svg width={width} height={MAJOR_TICK_HEIGHT}>
        <Path d={createTickPath(width)} stroke={colors.textSecondary} strokeWidth={1} />
      </Svg>
    </View>
  );
}

export const FrequencyScale = memo(FrequencyScaleView);

const styles = StyleSheet.create({
  scale: { height: LABEL_HEIGHT + MAJOR_TICK_HEIGHT, paddingTop: LABEL_HEIGHT },
  label: { position: 'absolute', top: 0, width: LABEL_WIDTH, fontSize: 11 },
  firstLabel: { textAlign: 'left', paddingLeft: SPACING.xs },
  lastLabel: { textAlign: 'right', paddingRight: SPACING.xs / 2 },
});

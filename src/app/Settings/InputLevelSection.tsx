import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Section } from '@components/Section';
import { Text } from '@components/Text';
import { useServices } from '@hooks/useServices';
import { useStoreWhileFocused } from '@hooks/useStoreWhileFocused';
import { createThemedStyles, useColors } from '@hooks/useTheme';
import { SPACING } from '@theme/layout';
import { formatSigned } from '@utils/format';

const MIN_LEVEL_DBFS = -90;
const SEGMENT_COUNT = 30;
const SEGMENT_LEVELS_DBFS = Array.from(
  { length: SEGMENT_COUNT },
  (_, index) => MIN_LEVEL_DBFS * (1 - index / SEGMENT_COUNT),
);

const ASSESSMENTS = {
  stopped: { title: 'Not receiving', color: 'textSecondary', text: 'The input is not running.' },
  onAir: { title: 'Transmitting', color: 'textSecondary', text: 'Set the level while receiving.' },
  good: {
    title: 'Level is good',
    color: 'accent',
    text: 'Aim for half to three quarters of the bar.',
  },
  silence: {
    title: 'Too quiet',
    color: 'mention',
    text: 'Check the cable and the input, then turn up the radio’s audio.',
  },
  clipping: {
    title: 'Too loud',
    color: 'transmit',
    text: 'The input is clipping. Turn down the radio’s audio or USB output level.',
  },
} as const;

export function InputLevelSection(): ReactElement {
  const styles = useStyles();
  const { audio, transmit } = useServices();
  const levelDbfs = useStoreWhileFocused(audio.levelStore, ({ rmsDbfs }) =>
    rmsDbfs === null ? null : Math.round(rmsDbfs),
  );
  const advice = useStore(audio.levelStore, state => state.advice);
  const isOnAir = useStore(transmit.store, state => state.onAir !== null || state.isTestToneOn);
  const runningAssessment = isOnAir ? 'onAir' : (advice ?? 'good');
  const assessment = levelDbfs === null ? 'stopped' : runningAssessment;
  const { title, color, text } = ASSESSMENTS[assessment];
  const litStyle = { backgroundColor: useColors()[color] };

  return (
    <Section>
      <View accessible style={styles.content}>
        <View style={styles.header}>
          <Text isBold color={color}>
            {title}
          </Text>
          {levelDbfs !== null && (
            <Text variant="control" color="textSecondary" isTabular>
              {formatSigned(levelDbfs)} dBFS
            </Text>
          )}
        </View>
        <View style={styles.meter}>
          {SEGMENT_LEVELS_DBFS.map(segmentDbfs => (
            <View
              key={segmentDbfs}
              style={[styles.segment, levelDbfs !== null && levelDbfs > segmentDbfs && litStyle]}
            />
          ))}
        </View>
        <Text variant="caption" color="textSecondary">
          {text}
        </Text>
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    content: { gap: SPACING.sm, padding: SPACING.md },
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      justifyContent: 'space-between',
    },
    meter: { flexDirection: 'row', gap: 3 },
    segment: { flex: 1, height: 18, borderRadius: 2, backgroundColor: colors.surfaceElevated },
  }),
);

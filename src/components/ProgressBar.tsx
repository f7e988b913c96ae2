import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@hooks/useTheme';
import { RADIUS } from '@theme/layout';

interface ProgressBarProps {
  readonly label: string;
  /** 0..1 */
  readonly fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceElevated },
    fill: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
  }),
);

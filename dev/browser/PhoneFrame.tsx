import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@components/SegmentedControl';
import { createThemedStyles } from '@hooks/useTheme';
import { SPACING } from '@theme/layout';

import type { DevControls } from '../panel/DevControls';
import { DevPanel } from '../panel/DevPanel';

interface PhoneFrameProps {
  readonly appUrl: string;
  readonly isDesktop: boolean;
}

const DEVICE_OPTIONS = [
  { value: 'phone', label: 'Phone' },
  { value: 'desktop', label: 'Desktop' },
];

/** The platform is fixed at launch, so another device needs a reload. */
function selectDevice(device: string): void {
  const query = new URLSearchParams(location.search);
  query.set('device', device);
  location.search = query.toString();
}

/** Shows the app in a frame of phone or desktop size, beside the dev panel. */
export function PhoneFrame({ appUrl, isDesktop }: PhoneFrameProps): ReactElement {
  const styles = useStyles();
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [devControls, setDevControls] = useState<DevControls>();

  useEffect(() => {
    const frame = frameRef.current;
    const readControls = (): void => setDevControls(frame?.contentWindow?.devControls);
    frame?.addEventListener('load', readControls);
    return () => frame?.removeEventListener('load', readControls);
  }, []);

  return (
    <View style={styles.page}>
      <View style={[styles.phone, isDesktop && styles.desktop]}>
        <iframe ref={frameRef} title="Faintwave" src={appUrl} style={FRAME_STYLE} />
      </View>
      <View style={styles.panel}>
        <View style={styles.device}>
          <SegmentedControl
            label="Device"
            options={DEVICE_OPTIONS}
            value={isDesktop ? 'desktop' : 'phone'}
            onChange={selectDevice}
          />
        </View>
        {devControls && <DevPanel devControls={devControls} />}
      </View>
    </View>
  );
}

const FRAME_STYLE = { flex: 1, border: 0 };

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    page: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xl,
      backgroundColor: colors.surfaceElevated,
    },
    phone: { width: 390, height: 844, maxHeight: '100%', borderRadius: 24, overflow: 'hidden' },
    desktop: { width: 1180, flexShrink: 1 },
    device: { padding: SPACING.lg, paddingBottom: 0 },
    panel: {
      width: 380,
      height: 844,
      maxHeight: '100%',
      flexShrink: 1,
      borderRadius: 24,
      backgroundColor: colors.background,
    },
  }),
);

import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AutomationBanner } from '@app/Pro/AutomationBanner';
import { BandHopStatus } from '@app/Radio/BandHopStatus';
import { WaterfallPanel } from '@app/Waterfall';
import { Screen } from '@components/Screen';
import { StationHeader } from '@components/StationHeader';
import { useIsWideLayout } from '@hooks/useIsWideLayout';
import { createThemedStyles } from '@hooks/useTheme';
import { SPACING } from '@theme/layout';

import { ContactCard } from './ContactCard';
import { DecodeTable } from './DecodeTable';
import type { StationStackParamList } from './routes';
import { StablePanel } from './StablePanel';
import { StationBanners } from './StationBanners';

type StationScreenProps = NativeStackScreenProps<StationStackParamList, 'Decodes'>;

export function StationScreen({ navigation }: StationScreenProps): ReactElement {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  return (
    <Screen>
      <StationHeader />
      <View style={[styles.panels, isWide && styles.widePanels]}>
        <StablePanel
          header={
            <>
              <StationBanners />
              <AutomationBanner />
              <BandHopStatus />
            </>
          }
        >
          <DecodeTable onOpenHistory={() => navigation.navigate('History')} />
        </StablePanel>
        <View style={isWide && styles.sidePanel}>
          {isWide && <WaterfallPanel />}
          <ContactCard />
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    panels: { flex: 1 },
    widePanels: {
      flexDirection: 'row',
      marginTop: SPACING.xs,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
    sidePanel: { flex: 1.2, borderLeftWidth: 1, borderLeftColor: colors.border },
  }),
);

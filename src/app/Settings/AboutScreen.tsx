import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@components/ListRow';
import { Logo } from '@components/Logo';
import { Section } from '@components/Section';
import { Text } from '@components/Text';
import { SPACING } from '@theme/layout';

import { version } from '../../../package.json';
import { ExplanationRow } from './ExplanationRow';
import { useSettingsNavigation } from './navigation';
import { SettingsPage } from './SettingsPage';

export function AboutScreen(): ReactElement {
  const navigation = useSettingsNavigation();
  return (
    <SettingsPage>
      <View style={styles.header}>
        <Logo size={72} />
        <Text role="heading" variant="heading" style={styles.name}>
          Faintwave
        </Text>
        <Text variant="control" color="textSecondary" selectable>
          Version {version}
        </Text>
      </View>
      <Section title="Privacy">
        <ExplanationRow
          icon="privacy"
          title="No analytics, tracking or ads"
          text="Audio is decoded on this device and is never stored or uploaded. Your log stays here until you export it, or turn on QRZ transfer or iCloud sync."
        />
        <ExplanationRow
          icon="people"
          title="Sharing is off until you turn it on"
          text="PSK Reporter publishes your callsign, your grid and the stations you decode. Presence shows your callsign and grid to other operators. Both go through our server and need an account with your e-mail address, which you can delete."
        />
        <ExplanationRow
          icon="cloud"
          title="Other connections"
          text="Faintwave asks a time server for the time, and the map may load from your device’s map provider. A receipt for the earlier paid app is sent to our server to be checked."
        />
      </Section>
      <Section footer="FT8 and FT4 were designed by Steve Franke K9AN, Bill Somerville G4WJS and Joe Taylor K1JT.">
        <ListRow icon="document" title="Licences" onPress={() => navigation.navigate('Licenses')} />
      </Section>
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingTop: SPACING.sm },
  name: { marginTop: SPACING.md },
});

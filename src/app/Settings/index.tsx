import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CloudSyncScreen } from '@app/Pro/CloudSyncScreen';
import { MessageLoopScreen } from '@app/Pro/MessageLoopScreen';
import { QrzScreen } from '@app/Pro/Qrz/QrzScreen';
import { BandHoppingScreen } from '@app/Radio/BandHoppingScreen';
import { RadioControlScreen } from '@app/Radio/RadioControlScreen';
import { useStackScreenOptions } from '@hooks/useStackScreenOptions';

import { AboutScreen } from './AboutScreen';
import { AudioScreen } from './AudioScreen';
import { CallingCqScreen } from './CallingCqScreen';
import { ClockScreen } from './ClockScreen';
import { ConnectRadioScreen } from './ConnectRadioScreen';
import { IdentityScreen } from './IdentityScreen';
import { LicenseScreen, LicensesScreen } from './LicensesScreen';
import type { SettingsParamList } from './navigation';
import { ParkScreen } from './ParkScreen';
import { SettingsListScreen } from './SettingsListScreen';
import { TimeServerScreen } from './TimeServerScreen';
import { TxSafetyScreen } from './TxSafetyScreen';

const Stack = createNativeStackNavigator<SettingsParamList>();

export function SettingsStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackScreenOptions()}>
      <Stack.Screen
        name="SettingsList"
        component={SettingsListScreen}
        options={{ title: 'Settings', headerShown: false }}
      />
      <Stack.Screen
        name="Identity"
        component={IdentityScreen}
        options={{ title: 'Callsign and grid' }}
      />
      <Stack.Screen name="Park" component={ParkScreen} options={{ title: 'Park activation' }} />
      <Stack.Screen name="Audio" component={AudioScreen} />
      <Stack.Screen
        name="ConnectRadio"
        component={ConnectRadioScreen}
        options={{ title: 'Connect your radio' }}
      />
      <Stack.Screen name="TxSafety" component={TxSafetyScreen} options={{ title: 'TX safety' }} />
      <Stack.Screen
        name="CallingCq"
        component={CallingCqScreen}
        options={{ title: 'Calling CQ' }}
      />
      <Stack.Screen name="Clock" component={ClockScreen} />
      <Stack.Screen
        name="TimeServer"
        component={TimeServerScreen}
        options={{ title: 'Time server' }}
      />
      <Stack.Screen
        name="MessageLoop"
        component={MessageLoopScreen}
        options={{ title: 'Message loop' }}
      />
      <Stack.Screen name="Qrz" component={QrzScreen} options={{ title: 'QRZ Logbook' }} />
      <Stack.Screen
        name="CloudSync"
        component={CloudSyncScreen}
        options={{ title: 'iCloud sync' }}
      />
      <Stack.Screen
        name="RadioControl"
        component={RadioControlScreen}
        options={{ title: 'Icom radio control' }}
      />
      <Stack.Screen
        name="BandHopping"
        component={BandHoppingScreen}
        options={{ title: 'Band hopping' }}
      />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} options={{ title: 'Licences' }} />
      <Stack.Screen
        name="License"
        component={LicenseScreen}
        options={({ route }) => ({ title: route.params.name })}
      />
    </Stack.Navigator>
  );
}

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useStackScreenOptions } from '@hooks/useStackScreenOptions';

import { HistoryScreen } from './HistoryScreen';
import type { StationStackParamList } from './routes';
import { StationScreen } from './StationScreen';

const Stack = createNativeStackNavigator<StationStackParamList>();

export function StationStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackScreenOptions()}>
      <Stack.Screen
        name="Decodes"
        component={StationScreen}
        options={{ title: 'Station', headerShown: false }}
      />
      <Stack.Screen
        name="History"
        component={HistoryScreen}
        options={{ title: 'Decode history' }}
      />
    </Stack.Navigator>
  );
}

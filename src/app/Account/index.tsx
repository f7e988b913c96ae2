import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { RootStackParamList } from '@appTypes/navigation';
import { IconButton } from '@components/IconButton';
import { useServices } from '@hooks/useServices';
import { useStackScreenOptions } from '@hooks/useStackScreenOptions';

import { AccountDetailsScreen } from './AccountDetailsScreen';
import { NewPasswordScreen } from './NewPasswordScreen';
import type { AccountStackParamList } from './routes';
import { SignInScreen } from './SignInScreen';

const Stack = createNativeStackNavigator<AccountStackParamList>();
/** The close button replaces the back button that the root stack would contribute. */
const FIRST_SCREEN_OPTIONS = { headerBackVisible: false, headerLeft: () => null };

export function AccountStack({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'Account'>): ReactElement {
  const { account, profile } = useServices();
  const isSignedIn = useStore(account.store, state => state.email !== null);
  const [isAccountDeleted, setIsAccountDeleted] = useState(false);
  const screenOptions = useStackScreenOptions();
  const enableSetting = route.params?.enableSetting;

  useEffect(() => {
    if (isSignedIn) {
      setIsAccountDeleted(false);
    }
    if (isSignedIn && enableSetting) {
      void profile.update({ [enableSetting]: true });
      navigation.pop();
    }
  }, [isSignedIn, enableSetting, profile, navigation]);

  const renderCloseButton = useCallback(
    () => (
      <IconButton
        icon="close"
        label="Close"
        color="textSecondary"
        onPress={() => navigation.pop()}
      />
    ),
    [navigation],
  );

  return (
    <Stack.Navigator screenOptions={{ ...screenOptions, headerRight: renderCloseButton }}>
      {isSignedIn ? (
        <Stack.Screen name="AccountDetails" options={{ title: 'Account', ...FIRST_SCREEN_OPTIONS }}>
          {() => <AccountDetailsScreen onDeleted={() => setIsAccountDeleted(true)} />}
        </Stack.Screen>
      ) : (
        <>
          <Stack.Screen name="SignIn" options={{ title: 'Sign in', ...FIRST_SCREEN_OPTIONS }}>
            {props => (
              <SignInScreen
                {...props}
                enableSetting={enableSetting}
                isAccountDeleted={isAccountDeleted}
              />
            )}
          </Stack.Screen>
          <Stack.Screen
            name="NewPassword"
            component={NewPasswordScreen}
            options={({ route: { params } }) => ({
              title: params.purpose === 'registration' ? 'Create account' : 'Reset password',
            })}
          />
        </>
      )}
    </Stack.Navigator>
  );
}

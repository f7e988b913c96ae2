import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { Dimensions } from 'react-native';

import { AccountStack } from '@app/Account';
import { LogStack } from '@app/Log';
import { MapScreen } from '@app/Map';
import { OnboardingScreen } from '@app/Onboarding';
import { ProScreen } from '@app/Pro';
import { SettingsStack } from '@app/Settings';
import { StationStack } from '@app/Station';
import { WaterfallScreen } from '@app/Waterfall';
import type { RootStackParamList, TabParamList } from '@appTypes/navigation';
import { useSetting } from '@hooks/useProfile';
import { useColors, useIsDark } from '@hooks/useTheme';

import { RootScreenFrame } from './RootScreenFrame';
import { TabBar } from './TabBar';

/** The shorter side of the smallest tablets. */
const TABLET_MIN_SIDE = 600;

const RootStack = createNativeStackNavigator<RootStackParamList>();
const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

function renderRootScreen({ children }: { readonly children: ReactNode }): ReactElement {
  return <RootScreenFrame>{children}</RootScreenFrame>;
}

/** A phone in landscape has no room for decodes between the bars. */
function getOrientation(): 'portrait_up' | undefined {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) < TABLET_MIN_SIDE ? 'portrait_up' : undefined;
}

function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tab.Screen name="Station" component={StationStack} />
      <Tab.Screen name="Waterfall" component={WaterfallScreen} />
      <Tab.Screen name="Log" component={LogStack} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Settings" component={SettingsStack} />
    </Tab.Navigator>
  );
}

function useNavigationTheme(): Theme {
  const colors = useColors();
  const isDark = useIsDark();
  return useMemo(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.textPrimary,
        border: colors.border,
        notification: colors.transmit,
      },
    }),
    [colors, isDark],
  );
}

export function Navigator(): ReactElement {
  const theme = useNavigationTheme();
  const isOnboarded = useSetting('callsign') !== '';
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <RootStack.Navigator screenOptions={{ headerShown: false, orientation: getOrientation() }}>
        {isOnboarded ? (
          <>
            <RootStack.Screen name="Tabs" component={Tabs} />
            <RootStack.Group
              screenOptions={{ animation: 'slide_from_bottom' }}
              screenLayout={renderRootScreen}
            >
              <RootStack.Screen name="Account" component={AccountStack} />
              <RootStack.Screen name="Pro" component={ProScreen} />
            </RootStack.Group>
          </>
        ) : (
          <RootStack.Screen
            name="Onboarding"
            component={OnboardingScreen}
            layout={renderRootScreen}
          />
        )}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TabParamList } from '@appTypes/navigation';
import { Icon } from '@components/Icon';
import type { IconName } from '@components/icons';
import { Text } from '@components/Text';
import { Touchable } from '@components/Touchable';
import { TransmitBar } from '@components/TransmitBar';
import { useIsKeyboardVisible } from '@hooks/useIsKeyboardVisible';
import { createThemedStyles } from '@hooks/useTheme';
import { CONTENT_COLUMN } from '@theme/layout';

import { StationNotices } from './StationNotices';

const TAB_ICONS: Record<string, IconName> = {
  Station: 'station',
  Waterfall: 'waterfall',
  Log: 'log',
  Map: 'map',
  Settings: 'settings',
} satisfies Record<keyof TabParamList, IconName>;

const OPERATING_TABS = ['Station', 'Waterfall'];

/** The TX bar above the five tabs. The keyboard replaces the tabs, and never covers Halt. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const isKeyboardVisible = useIsKeyboardVisible();
  const currentRoute = state.routes[state.index];

  function selectTab(route: typeof currentRoute): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route !== currentRoute && !event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View>
      <StationNotices />
      <TransmitBar isAlwaysVisible={OPERATING_TABS.includes(currentRoute.name)} />
      {!isKeyboardVisible && (
        <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
          <View role="tablist" style={styles.tabs}>
            {state.routes.map(route => {
              const color = route === currentRoute ? 'accent' : 'textSecondary';
              return (
                <Touchable
                  key={route.key}
                  role="tab"
                  accessibilityShowsLargeContentViewer
                  accessibilityLargeContentTitle={route.name}
                  aria-selected={route === currentRoute}
                  onPress={() => selectTab(route)}
                  style={styles.tab}
                >
                  <Icon name={TAB_ICONS[route.name]} size={24} color={color} />
                  <Text
                    variant="caption"
                    color={color}
                    isBold={route === currentRoute}
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.1}
                  >
                    {route.name}
                  </Text>
                </Touchable>
              );
            })}
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.background },
    tabs: { ...CONTENT_COLUMN, flexDirection: 'row' },
    tab: { flex: 1, minHeight: 52, alignItems: 'center', justifyContent: 'center', gap: 2 },
  }),
);

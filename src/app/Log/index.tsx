import { CommonActions, type NavigationState, StackActions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@components/Screen';
import { useIsWideLayout } from '@hooks/useIsWideLayout';
import { useStackScreenOptions } from '@hooks/useStackScreenOptions';
import { createThemedStyles } from '@hooks/useTheme';

import { EntryScreen } from './EntryScreen';
import { LogMenuProvider } from './LogMenu';
import { LogPanel } from './LogPanel';
import type { LogParamList, LogScreenProps } from './navigation';
import { SearchTextProvider } from './SearchText';
import { StatisticsScreen } from './StatisticsScreen';

const Stack = createNativeStackNavigator<LogParamList>();

type LayoutProps = Parameters<NonNullable<ComponentProps<typeof Stack.Navigator>['layout']>>[0];

function findSelectedId({ routes, index }: NavigationState): string | undefined {
  return (routes[index].params as LogParamList['Entry'] | undefined)?.entryId;
}

/**
 * In the wide layout the list stays beside the stack. The stack keeps its position in the tree,
 * so rotating a tablet keeps what is typed in the editor.
 */
function SplitLayout({ state, navigation, children }: LayoutProps): ReactElement {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const selectedId = findSelectedId(state);

  // A reset removes the open editor, which lets its guard ask about unsaved changes.
  function openEntry(entryId?: string): void {
    if (entryId === undefined || entryId !== selectedId) {
      const routes = [
        { key: state.routes[0].key, name: 'LogHome' },
        { name: 'Entry', params: { entryId } },
      ];
      navigation.dispatch(CommonActions.reset({ index: 1, routes }));
    }
  }

  function openStatistics(): void {
    if (state.index > 0) {
      navigation.dispatch(StackActions.popToTop());
    }
  }

  return (
    <View style={styles.split}>
      {isWide && (
        <View style={styles.listPane}>
          <LogPanel
            selectedId={selectedId}
            onOpenEntry={openEntry}
            onOpenStatistics={openStatistics}
          />
        </View>
      )}
      <View style={styles.stackPane}>{children}</View>
    </View>
  );
}

function renderLayout(props: LayoutProps): ReactElement {
  return (
    <LogMenuProvider>
      <SearchTextProvider>
        <SplitLayout {...props} />
      </SearchTextProvider>
    </LogMenuProvider>
  );
}

function LogHomeScreen({ navigation }: LogScreenProps<'LogHome'>): ReactElement {
  if (useIsWideLayout()) {
    return (
      <Screen>
        <StatisticsScreen isBesideList />
      </Screen>
    );
  }
  return (
    <LogPanel
      onOpenEntry={entryId => navigation.navigate('Entry', { entryId })}
      onOpenStatistics={() => navigation.navigate('Statistics')}
    />
  );
}

export function LogStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackScreenOptions()} layout={renderLayout}>
      <Stack.Screen
        name="LogHome"
        component={LogHomeScreen}
        options={{ title: 'Log', headerShown: false }}
      />
      <Stack.Screen
        name="Entry"
        component={EntryScreen}
        options={({ route }) => ({ title: route.params.entryId ? 'Edit contact' : 'New contact' })}
      />
      <Stack.Screen name="Statistics" component={StatisticsScreen} />
    </Stack.Navigator>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    split: { flex: 1, flexDirection: 'row' },
    listPane: { width: 420, borderRightWidth: 1, borderRightColor: colors.border },
    stackPane: { flex: 1 },
  }),
);

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { SyncBar } from '@/components/account/sync-bar';
import type { TabParams } from '@/hooks/use-app-navigation';
import { useTheme } from '@/hooks/use-theme';

import { deferComponent } from '../defer-component';
import { ListScreen } from '../screens/list-screen';
import { getDocumentTitle } from './document-title';
import { ScreenFocusScope } from './screen-focus-scope';
import { TabBar } from './tab-bar';

const BulkToolsScreen = deferComponent('BulkToolsScreen');
const CalendarNavigator = deferComponent('CalendarNavigator');
const SettingsNavigator = deferComponent('SettingsNavigator');

const Tabs = createBottomTabNavigator<TabParams>();

/** Applies the insets that the tab bar leaves, so the screens inside it need none. */
function TabScene({ children }: { children: ReactNode }): ReactNode {
  const { isWide } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={{
        flex: 1,
        paddingTop: insets.top,
        paddingRight: insets.right,
        paddingBottom: isWide ? insets.bottom : 0,
        paddingLeft: isWide ? 0 : insets.left,
      }}
    >
      <SyncBar />
      <SafeAreaInsetsContext value={NO_INSETS}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useTheme();
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => (
        <ScreenFocusScope>
          <TabScene>{children}</TabScene>
        </ScreenFocusScope>
      )}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarPosition: isWide ? 'left' : 'bottom',
        title: getDocumentTitle(route.name, t),
      })}
    >
      <Tabs.Screen name="List" component={ListScreen} />
      <Tabs.Screen name="CalendarTab" component={CalendarNavigator} />
      <Tabs.Screen name="BulkTools" component={BulkToolsScreen} />
      <Tabs.Screen name="SettingsTab" component={SettingsNavigator} />
    </Tabs.Navigator>
  );
}

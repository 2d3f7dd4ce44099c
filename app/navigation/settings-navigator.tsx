import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { SettingsStackParams } from '@/hooks/use-app-navigation';
import { useStores } from '@/hooks/use-stores';

import { AccountScreen } from '../screens/account-screen';
import { AppearanceScreen } from '../screens/appearance-screen';
import { BackupScreen } from '../screens/backup-screen';
import { DeleteAccountScreen } from '../screens/delete-account-screen';
import { ExportScreen } from '../screens/export-screen';
import { GroupsScreen } from '../screens/groups-screen';
import { ImportScreen } from '../screens/import-screen';
import { SettingsScreen } from '../screens/settings-screen';
import { getDocumentTitle } from './document-title';
import { ScreenFocusScope } from './screen-focus-scope';

const Stack = createNativeStackNavigator<SettingsStackParams>();

export function SettingsNavigator(): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useStore(useStores().accountStore, (state) => state.status === 'web');
  return (
    <Stack.Navigator
      screenLayout={({ children }) => <ScreenFocusScope>{children}</ScreenFocusScope>}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: getDocumentTitle(route.name, t),
      })}
    >
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Groups" component={GroupsScreen} />
      <Stack.Screen name="Appearance" component={AppearanceScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      {isSignedIn && (
        <>
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}

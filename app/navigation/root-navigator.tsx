import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useDismissDialogs } from '@/components/ui/dialog-provider';
import type { RootStackParams } from '@/hooks/use-app-navigation';
import { useStores } from '@/hooks/use-stores';
import { useTheme } from '@/hooks/use-theme';

import { deferComponent } from '../defer-component';
import { FirstRunScreen } from '../screens/first-run-screen';
import { getDocumentTitle } from './document-title';
import { EDGE_SWIPE_OPTIONS } from './edge-swipe-options';
import { LINKING } from './linking';
import { TabNavigator } from './tab-navigator';

const MapScreen = deferComponent('MapScreen');
const NotePadScreen = deferComponent('NotePadScreen');
const ResetPasswordScreen = deferComponent('ResetPasswordScreen');
const SignInScreen = deferComponent('SignInScreen');
const SignUpScreen = deferComponent('SignUpScreen');

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const status = useStore(useStores().accountStore, (state) => state.status);
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const dismissDialogs = useDismissDialogs();

  return (
    <NavigationContainer
      linking={LINKING}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      onReady={hideSplashScreen}
      onStateChange={dismissDialogs}
    >
      <Stack.Navigator
        // A link that was opened while signed out is followed after the sign-in.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        screenOptions={({ route }) => ({
          headerShown: false,
          title: getDocumentTitle(route.name, t),
        })}
      >
        {status === 'firstRun' && <Stack.Screen name="FirstRun" component={FirstRunScreen} />}
        {status !== 'firstRun' && status !== 'signedOut' && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="NotePad" component={NotePadScreen} />
            <Stack.Screen name="Map" component={MapScreen} options={EDGE_SWIPE_OPTIONS} />
          </>
        )}
        {status !== 'web' && status !== 'starting' && (
          // The key closes these screens when the user leaves them by choosing device storage.
          <Stack.Group navigationKey={status}>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="SignUp" component={SignUpScreen} />
            <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

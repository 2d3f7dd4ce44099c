import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarStackParams } from '@/hooks/use-app-navigation';

import { CalendarScreen } from '../screens/calendar-screen';
import { DayScreen } from '../screens/day-screen';
import { getDocumentTitle } from './document-title';
import { EDGE_SWIPE_OPTIONS } from './edge-swipe-options';
import { ScreenFocusScope } from './screen-focus-scope';

const Stack = createNativeStackNavigator<CalendarStackParams>();

export function CalendarNavigator(): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack.Navigator
      screenLayout={({ children }) => <ScreenFocusScope>{children}</ScreenFocusScope>}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: getDocumentTitle(route.name, t),
      })}
    >
      <Stack.Screen name="Calendar" component={CalendarScreen} />
      <Stack.Screen name="Day" component={DayScreen} options={EDGE_SWIPE_OPTIONS} />
    </Stack.Navigator>
  );
}

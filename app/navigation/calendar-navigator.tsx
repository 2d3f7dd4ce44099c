import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { CalendarStackParams } from '@/hooks/use-app-navigation';

import { CalendarScreen } from '../screens/calendar-screen';
import { DayScreen } from '../screens/day-screen';
import { EDGE_SWIPE_OPTIONS } from './edge-swipe-options';
import { ScreenFocusScope } from './screen-focus-scope';

const Stack = createNativeStackNavigator<CalendarStackParams>();

export function CalendarNavigator(): ReactNode {
  return (
    <Stack.Navigator
      screenLayout={({ children }) => <ScreenFocusScope>{children}</ScreenFocusScope>}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Calendar" component={CalendarScreen} />
      <Stack.Screen name="Day" component={DayScreen} options={EDGE_SWIPE_OPTIONS} />
    </Stack.Navigator>
  );
}

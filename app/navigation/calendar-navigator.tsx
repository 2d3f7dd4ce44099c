import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { CalendarStackParams } from '@/hooks/use-app-navigation';

import { CalendarScreen } from '../screens/calendar-screen';
import { DayScreen } from '../screens/day-screen';

const Stack = createNativeStackNavigator<CalendarStackParams>();

export function CalendarNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Calendar" component={CalendarScreen} />
      <Stack.Screen name="Day" component={DayScreen} />
    </Stack.Navigator>
  );
}

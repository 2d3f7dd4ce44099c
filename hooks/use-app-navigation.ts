import {
  type NavigatorScreenParams,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { CalendarDate } from '@tickover/domain';

export type CalendarStackParams = {
  Calendar: undefined;
  Day: { date: CalendarDate };
};

export type SettingsStackParams = {
  Settings: undefined;
  Account: undefined;
  DeleteAccount: undefined;
  Groups: undefined;
  Appearance: undefined;
  Export: undefined;
  Import: undefined;
  Backup: undefined;
};

export type TabParams = {
  List: undefined;
  CalendarTab: NavigatorScreenParams<CalendarStackParams> | undefined;
  BulkTools: undefined;
  SettingsTab: NavigatorScreenParams<SettingsStackParams> | undefined;
};

export type RootStackParams = {
  FirstRun: undefined;
  SignIn: undefined;
  SignUp: { email?: string } | undefined;
  ResetPassword: { email?: string } | undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  NotePad: { taskId: string };
  Map: { address: string };
};

type AllParams = RootStackParams & TabParams & CalendarStackParams & SettingsStackParams;

/** Reaches the routes of the current navigator and of its ancestors. */
export function useAppNavigation(): NativeStackNavigationProp<AllParams> {
  return useNavigation() as NativeStackNavigationProp<AllParams>;
}

/** In a browser the values come from the URL, so a screen must handle unknown ones. */
export function useRouteParams<Name extends keyof AllParams>(): RouteProp<
  AllParams,
  Name
>['params'] {
  return (useRoute() as RouteProp<AllParams, Name>).params;
}

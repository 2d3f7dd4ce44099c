import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParams } from '@/hooks/use-app-navigation';

/** The URLs of the browser version. Each stack starts at its first screen, so Back always works. */
export const LINKING: LinkingOptions<RootStackParams> = {
  prefixes: ['tickover://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      FirstRun: 'welcome',
      SignIn: 'sign-in',
      SignUp: 'sign-up',
      ResetPassword: 'reset-password',
      NotePad: 'notes/:taskId',
      Map: 'map',
      Tabs: {
        screens: {
          List: '',
          BulkTools: 'bulk-tools',
          CalendarTab: {
            path: 'calendar',
            initialRouteName: 'Calendar',
            screens: { Calendar: '', Day: ':date' },
          },
          SettingsTab: {
            path: 'settings',
            initialRouteName: 'Settings',
            screens: {
              Settings: '',
              Account: 'account',
              DeleteAccount: 'delete-account',
              Groups: 'groups',
              Appearance: 'appearance',
              Export: 'export',
              Import: 'import',
              Backup: 'backup',
            },
          },
        },
      },
    },
  },
};

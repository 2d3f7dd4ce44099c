import type { ParseKeys, TFunction } from 'i18next';

const TITLE_KEYS: Partial<Record<string, ParseKeys>> = {
  SignIn: 'account.signIn.title',
  SignUp: 'account.signUp.title',
  ResetPassword: 'account.reset.title',
  List: 'common.tabs.list',
  CalendarTab: 'common.tabs.calendar',
  Calendar: 'common.tabs.calendar',
  Day: 'common.tabs.calendar',
  BulkTools: 'common.tabs.bulkTools',
  SettingsTab: 'common.tabs.settings',
  Settings: 'common.tabs.settings',
  Account: 'account.details.title',
  DeleteAccount: 'account.delete.title',
  Groups: 'settings.groups.title',
  Appearance: 'settings.appearance.title',
  Export: 'account.export.title',
  Import: 'transfer.import.title',
  Backup: 'transfer.backup.title',
  NotePad: 'notes.title',
  Map: 'map.title',
};

/** The `title` option of a route. It has no task text, because browsers keep it in their history. */
export function getDocumentTitle(routeName: string, t: TFunction): string {
  const titleKey = TITLE_KEYS[routeName];
  const appName = t('common.appName');
  return titleKey ? `${t(titleKey)} – ${appName}` : appName;
}

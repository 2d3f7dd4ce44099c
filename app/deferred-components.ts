// Everything that the List does not need. It is one chunk, because Expo downloads a module that two
// chunks share before the app starts.

export { BulkToolsScreen } from './screens/bulk-tools-screen';
export { CalendarNavigator } from './navigation/calendar-navigator';
export { EditorHost } from '@/components/editor/editor-host';
export { MapScreen } from './screens/map-screen';
export { NotePadScreen } from './screens/note-pad-screen';
export { ResetPasswordScreen } from './screens/reset-password-screen';
export { SettingsNavigator } from './navigation/settings-navigator';
export { SignInScreen } from './screens/sign-in-screen';
export { SignUpScreen } from './screens/sign-up-screen';

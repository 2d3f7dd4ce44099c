import type {
  ExportRequest,
  Language,
  LoginRequest,
  Profile,
  ResetConfirmRequest,
} from '@tickover/domain';
import type { GeocodeResult } from '@tickover/geocoder';

import type { Account } from '@/services/session-repository';
import type { ProfileChanges } from '@/services/sync/profile-changes';
import type { SyncStatus } from '@/services/sync/sync-status';

/** `signedOut` is web storage with no valid session: only the sign-in screens may be shown. */
type AccountStatus = 'starting' | 'firstRun' | 'device' | 'signedOut' | 'web';

export interface ActiveStorageState {
  status: AccountStatus;
  /** The signed-in account. With status `signedOut`, the account whose session has expired. */
  account: Account | null;
  /** Includes changes that are still queued. Null unless `status` is `web`. */
  profile: Profile | null;
  sync: SyncStatus;
}

/** Unless it says otherwise, an action rejects with an `ApiError`, `LimitError` or storage error. */
export interface AccountState extends ActiveStorageState {
  /** Opens the list of the current storage. Call it once, after the settings have loaded. */
  start(): Promise<() => void>;
  /** Resolves to false when the cycle fails, and to true at once in device storage. */
  syncNow(): Promise<boolean>;
  /** Resolves to false when the change could not be stored. */
  updateProfile(changes: ProfileChanges): Promise<boolean>;
  /** Reports the app's language, which the profile follows so that emails use it. */
  setLanguage(language: Language): void;
  switchToDevice(options: { shouldCopy: boolean }): Promise<void>;
  /** After `signInRequired` nothing has changed; the next sign-in completes the switch. */
  switchToWeb(options: { shouldCopy: boolean }): Promise<'switched' | 'signInRequired'>;
  signIn(credentials: LoginRequest): Promise<void>;
  signUp(credentials: LoginRequest): Promise<void>;
  requestReset(email: string): Promise<void>;
  confirmReset(request: ResetConfirmRequest): Promise<void>;
  /** Keeps the queue for the account's next sign-in and removes the rest of its cache. */
  signOut(): Promise<void>;
  deleteAccount(password: string): Promise<void>;
  /** Asks the server. Rejects without a request unless `status` is `web`. */
  geocodeAddress(text: string): Promise<GeocodeResult | null>;
  /** Pushes the queue first, so that the export matches the screen. */
  sendExport(request: ExportRequest): Promise<void>;
}

import { ApiError, hasErrorCode } from '../api/api-error';
import type { Rejection } from './queue-pusher';

export type SyncFailure = 'network' | 'server' | 'storage';

export interface SyncStatus {
  /** False when the device has no network. With one, the server may still be unreachable. */
  isConnected: boolean;
  /** Why the last cycle failed; null when it succeeded. */
  failure: SyncFailure | null;
  /** Includes the rejected rows. */
  pendingCount: number;
  rejections: Rejection[];
  lastSyncedAt: string | null;
  /** The tasks received so far by the first download; null once it is complete. */
  downloadedTaskCount: number | null;
}

export const IDLE_SYNC_STATUS: SyncStatus = {
  isConnected: true,
  failure: null,
  pendingCount: 0,
  rejections: [],
  lastSyncedAt: null,
  downloadedTaskCount: null,
};

export function getSyncFailure(error: unknown): SyncFailure {
  if (!(error instanceof ApiError)) return 'storage';
  return hasErrorCode(error, 'network', 'timeout') ? 'network' : 'server';
}

/** Also true on a network that leads nowhere, such as Wi-Fi with no internet. */
export function isOffline({ isConnected, failure }: SyncStatus): boolean {
  return !isConnected || failure === 'network';
}

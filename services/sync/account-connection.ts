import type { Profile } from '@tickover/domain';

import type { AccountServices } from '../account-services';
import { hasErrorCode } from '../api/api-error';
import type { CoreServices } from '../core-services';
import type { ListRepository } from '../repository/list-repository';
import { countPendingRecords } from '../repository/stored-list';
import { buildProfileWrite, type DeviceProfile, type ProfileChanges } from './profile-changes';
import { type CycleResult, SyncEngine } from './sync-engine';
import { startSyncScheduler } from './sync-scheduler';
import { getSyncFailure, IDLE_SYNC_STATUS, type SyncFailure, type SyncStatus } from './sync-status';

interface AccountConnectionOptions {
  services: CoreServices & AccountServices;
  repository: ListRepository;
  token: string;
  getDeviceProfile: () => DeviceProfile;
  onChange: (state: { sync: SyncStatus; profile: Profile | null }) => void;
  onUnauthorized: () => void;
}

/** Keeps one account's list in sync and reports its status. It exists only in web storage. */
export class AccountConnection {
  readonly token: string;
  readonly repository: ListRepository;
  private readonly engine: SyncEngine;
  private stopFunctions: (() => void)[] = [];
  private isSystemConnected = true;
  /** Overrides a system that reports no connection although requests succeed, as some VPNs do. */
  private hasReachedServer = false;
  private failure: SyncFailure | null = null;
  private isDeviceProfileDue = true;

  constructor(private readonly options: AccountConnectionOptions) {
    this.token = options.token;
    this.repository = options.repository;
    this.engine = new SyncEngine(options.repository, options.token, options.services);
  }

  start(): void {
    const { appLifecycle, connectivity } = this.options.services;
    this.engine.subscribe((result) => this.handleCycleResult(result));
    this.stopFunctions = [
      startSyncScheduler(this.engine, appLifecycle),
      this.repository.subscribe(() => this.reportStatus()),
      connectivity.subscribe((isConnected) => this.handleConnectivity(isConnected)),
      appLifecycle.subscribe((isActive) => {
        if (isActive) this.sendDeviceProfile();
      }),
    ];
    this.reportStatus();
    void this.engine.runCycle();
  }

  stop(): void {
    this.engine.stop();
    for (const stopFunction of this.stopFunctions) stopFunction();
  }

  syncNow(): Promise<CycleResult> {
    return this.engine.retryAllRows();
  }

  /**
   * Syncs, then sets the profile's time zone and language to this device's. A pull alone never does
   * that, or two devices in different time zones would overwrite each other for ever.
   */
  sendDeviceProfile(): void {
    this.isDeviceProfileDue = true;
    void this.syncNow();
  }

  updateProfile(changes: ProfileChanges): Promise<void> {
    const { clock } = this.options.services;
    return this.repository.write((storedList) =>
      buildProfileWrite(storedList, changes, clock.getNow()),
    );
  }

  private handleConnectivity(isConnected: boolean): void {
    if (isConnected === this.isSystemConnected) return;
    this.isSystemConnected = isConnected;
    this.hasReachedServer = false;
    this.reportStatus();
    // After a disconnection too: a cycle that is still running would report an outdated success.
    void this.engine.runCycle();
  }

  private handleCycleResult(result: CycleResult): void {
    if (!result.isSuccess && hasErrorCode(result.error, 'unauthorized')) {
      this.options.onUnauthorized();
      return;
    }
    this.failure = result.isSuccess ? null : getSyncFailure(result.error);
    this.hasReachedServer = result.isSuccess;
    this.reportStatus();

    if (result.isSuccess && this.isDeviceProfileDue) {
      this.isDeviceProfileDue = false;
      this.updateProfile(this.options.getDeviceProfile()).catch(() => {
        this.isDeviceProfileDue = true;
      });
    }
  }

  private reportStatus(): void {
    const { storedList } = this.repository;
    const rejections = this.engine.listRejections();
    this.options.onChange({
      profile: storedList.profile?.row ?? null,
      sync: {
        isConnected: this.isSystemConnected || this.hasReachedServer,
        failure: this.failure,
        pendingCount: countPendingRecords(storedList),
        // The shared empty array keeps a selector of `rejections` from rerendering.
        rejections: rejections.length > 0 ? rejections : IDLE_SYNC_STATUS.rejections,
        lastSyncedAt: storedList.syncState.lastSyncedAt,
        downloadedTaskCount: storedList.syncState.isDownloaded ? null : storedList.tasks.size,
      },
    });
  }
}

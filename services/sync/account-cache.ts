import type { Profile } from '@tickover/domain';

import type { CoreServices } from '../core-services';
import { getAccountListName, ListRepository } from '../repository/list-repository';
import type { CacheRemoval, SessionRepository } from '../session-repository';
import { getSyncLockName } from './sync-engine';

type CacheServices = Pick<CoreServices, 'openKeyValueStore' | 'tabCoordinator'>;

export function openAccountCache(userId: string, services: CacheServices): ListRepository {
  return new ListRepository(getAccountListName(userId), services);
}

/** Stores the profile of a sign-in reply, unless the cache has one that the next pull will update. */
export function storeInitialProfile(repository: ListRepository, row: Profile): Promise<void> {
  return repository.write(({ profile }) => (profile ? {} : { profile: { row, isPending: false } }));
}

/** Waits for the cycle of any other tab, which would otherwise store rows after the removal. */
export function clearAccountCache(
  { userId, shouldKeepQueue }: CacheRemoval,
  services: CacheServices,
): Promise<void> {
  const repository = openAccountCache(userId, services);
  return services.tabCoordinator.runExclusive(getSyncLockName(repository), () =>
    shouldKeepQueue ? repository.removeSyncedRecords() : repository.removeAllRecords(),
  );
}

/** Performs the removal that the end of a session recorded, if there is one. */
export function finishCacheRemoval(
  sessions: SessionRepository,
  services: CacheServices,
): Promise<void> {
  return services.tabCoordinator.runExclusive('cacheRemoval', async () => {
    const cacheRemoval = await sessions.loadCacheRemoval();
    if (!cacheRemoval) return;
    await clearAccountCache(cacheRemoval, services);
    await sessions.clearCacheRemoval();
  });
}

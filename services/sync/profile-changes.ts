import {
  applyStampedChanges,
  getNextStamp,
  type Profile,
  PROFILE_MERGE_UNITS,
} from '@tickover/domain';

import type { ListWrite, StoredList } from '../repository/stored-list';

export type ProfileChanges = Partial<
  Pick<Profile, 'remindersOn' | 'reminderTime' | 'timezone' | 'language'>
>;

/** The fields that follow the device that was used last. */
export type DeviceProfile = Pick<ProfileChanges, 'timezone' | 'language'>;

/** Queues the fields whose values change. Throws when no profile is stored. */
export function buildProfileWrite(
  { profile, syncState }: StoredList,
  changes: ProfileChanges,
  deviceTime: number,
): ListWrite {
  if (!profile) throw new Error('storedList.profile is null');
  const stamp = getNextStamp(deviceTime + syncState.serverOffsetMs, profile.row);
  const row = applyStampedChanges<Profile>(profile.row, changes, PROFILE_MERGE_UNITS, stamp);
  return row === profile.row ? {} : { profile: { row, isPending: true } };
}

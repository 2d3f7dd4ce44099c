import {
  datetimeSchema,
  formatStamp,
  groupSchema,
  type ListSnapshot,
  type Preferences,
  preferencesSchema,
  taskSchema,
} from '@tickover/domain';
import CRC32 from 'crc-32';
import { z } from 'zod';

import { FileError } from '../file-error';
import { assertFileSize, MAX_BACKUP_MEGABYTES } from '../file-text';

const BACKUP_FORMAT = 'tickover-backup';
const BACKUP_VERSION = 1;
const BACKUP_SIGNATURE = new RegExp(`^\\{\\s*"format"\\s*:\\s*"${BACKUP_FORMAT}"`);

function hasUniqueIds(rows: readonly { id: string }[]): boolean {
  return new Set(rows.map(({ id }) => id)).size === rows.length;
}

const backupSchema = z.object({
  createdAt: datetimeSchema,
  preferences: preferencesSchema,
  groups: z.array(groupSchema).refine(hasUniqueIds),
  tasks: z.array(taskSchema).refine(hasUniqueIds),
});

// A later version may change every field but these two.
const envelopeSchema = z.looseObject({ format: z.literal(BACKUP_FORMAT), version: z.unknown() });

export type Backup = z.output<typeof backupSchema>;

/** Detects corruption and edits, not forgery. Indentation and line endings do not affect it. */
function getChecksum(content: unknown): string {
  return (CRC32.str(JSON.stringify(content ?? null)) >>> 0).toString(16);
}

/** True for a backup that is cut short too. `text` must be trimmed. */
export function hasBackupSignature(text: string): boolean {
  return BACKUP_SIGNATURE.test(text);
}

/** Holds the live rows with no account ID, and only the known preferences. */
export function writeBackup(snapshot: ListSnapshot, preferences: Preferences, now: number): string {
  const content: Backup = {
    createdAt: formatStamp(now),
    preferences: preferencesSchema.parse(preferences),
    groups: snapshot.groups.map((group) => ({ ...group, ownerId: null })),
    tasks: snapshot.tasks.map((task) => ({ ...task, ownerId: null })),
  };
  const checksum = getChecksum(content);
  const text = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    checksum,
    content,
  });
  // A backup that Restore would refuse must fail now, while the list still exists.
  assertFileSize(new TextEncoder().encode(text).length, MAX_BACKUP_MEGABYTES);
  return text;
}

function parseEnvelope(text: string): z.output<typeof envelopeSchema> {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    if (!hasBackupSignature(text))
      throw new FileError('notBackup', 'file is not a Tickover backup');
    throw new FileError('backupTruncated', 'backup is truncated or is not valid JSON');
  }
}

/** Throws `FileError` unless `text` is a complete, unaltered backup of a known version. */
export function parseBackup(text: string): Backup {
  const { version, checksum, content } = parseEnvelope(text.trim());
  if (typeof version === 'number' && version > BACKUP_VERSION) {
    const message = `backup version ${version} is newer than the supported version ${BACKUP_VERSION}`;
    throw new FileError('backupNewerVersion', message);
  }
  if (version !== BACKUP_VERSION || checksum !== getChecksum(content)) {
    throw new FileError('backupAltered', 'backup was altered: its version or checksum is wrong');
  }
  const backup = backupSchema.safeParse(content);
  if (!backup.success) {
    const { path, message } = backup.error.issues[0];
    throw new FileError('backupAltered', `backup field ${path.join('.')}: ${message}`);
  }
  return backup.data;
}

import { z } from 'zod';

import {
  datetimeSchema,
  groupIdSchema,
  ownerIdSchema,
  stampSchema,
  textSchema,
} from './field-schemas';
import { MAX_GROUP_NAME_LENGTH } from './limits';

export const GROUP_COLOR_COUNT = 8;

export const groupNameSchema = textSchema.trim().min(1).max(MAX_GROUP_NAME_LENGTH);

export const groupSchema = z.object({
  id: groupIdSchema,
  ownerId: ownerIdSchema,
  name: groupNameSchema,
  colorIndex: z
    .int()
    .min(0)
    .max(GROUP_COLOR_COUNT - 1)
    .default(0),
  /** Absent when an API client omits it; `getGroupCreatedAt` then returns `updatedAt`. */
  createdAt: datetimeSchema.optional(),
  updatedAt: datetimeSchema,
  deleted: z.literal(false).default(false),
  fieldUpdatedAt: z.object({ name: stampSchema, colorIndex: stampSchema }).partial().optional(),
});

const groupTombstoneSchema = z.object({
  id: groupIdSchema,
  deleted: z.literal(true),
  updatedAt: datetimeSchema,
  /** The group with the same name that replaced this one. */
  mergedInto: groupIdSchema.optional(),
});

export const groupRowSchema = z.discriminatedUnion('deleted', [groupSchema, groupTombstoneSchema]);

export type Group = z.output<typeof groupSchema>;
export type GroupTombstone = z.output<typeof groupTombstoneSchema>;
export type GroupRow = Group | GroupTombstone;

export function getGroupCreatedAt(group: Group): string {
  return group.createdAt ?? group.updatedAt;
}

/** Two groups with equal normalised names are the same group. */
export function normalizeGroupName(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

export function findGroupByName(groups: readonly Group[], name: string): Group | undefined {
  const normalizedName = normalizeGroupName(name);
  return groups.find((group) => normalizeGroupName(group.name) === normalizedName);
}

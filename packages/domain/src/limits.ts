export const MIN_DUE_DATE = '1900-01-01';
export const MAX_DUE_DATE = '2999-12-31';
export const MAX_TASK_COUNT = 50_000;
export const MAX_GROUP_COUNT = 500;
export const MAX_DESCRIPTION_LENGTH = 500;
export const MAX_NOTES_LENGTH = 20_000;
export const MAX_GROUP_NAME_LENGTH = 40;
export const MAX_RECURRENCE_DAYS = 365;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
/** The server rejects a stamp that is further ahead of its clock than this. */
export const MAX_STAMP_LEAD_MS = 60_000;

export type LimitName = 'dueDate' | 'taskCount' | 'groupCount';

/** Thrown before a change is applied, so the list is unchanged. */
export class LimitError extends Error {
  readonly limitName: LimitName;

  constructor(limitName: LimitName, value: string | number) {
    super(`${limitName} is out of range: ${value}`);
    this.name = 'LimitError';
    this.limitName = limitName;
  }
}

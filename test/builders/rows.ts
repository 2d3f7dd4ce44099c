import { type Group, groupSchema, ListSnapshot, type Task, taskSchema } from '@tickover/domain';

const CREATED_AT = '2024-01-01T00:00:00.000Z';

let rowCount = 0;

/** IDs ascend in call order, so rows that tie on every sort field keep that order. */
function createSequentialId(): string {
  rowCount += 1;
  return `00000000-0000-4000-8000-${String(rowCount).padStart(12, '0')}`;
}

export function buildTask(overrides: Partial<Task> = {}): Task {
  return taskSchema.parse({
    id: createSequentialId(),
    description: 'Water the plants',
    dueDate: '2027-01-12',
    completedAt: overrides.done ? CREATED_AT : null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  });
}

/** Builds "Task 1" to "Task `count`". */
export function buildTasks(count: number, overrides: Partial<Task> = {}): Task[] {
  return Array.from({ length: count }, (_, index) =>
    buildTask({ description: `Task ${index + 1}`, ...overrides }),
  );
}

export function buildGroup(overrides: Partial<Group> = {}): Group {
  return groupSchema.parse({
    id: createSequentialId(),
    name: 'Home',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  });
}

export function buildSnapshot(tasks: Task[], groups: Group[] = []): ListSnapshot {
  return ListSnapshot.EMPTY.applyChanges({ tasks, groups });
}

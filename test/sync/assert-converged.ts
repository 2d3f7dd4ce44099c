import assert from 'node:assert/strict';

import {
  getFieldStamps,
  getSuccessorId,
  ListSnapshot,
  normalizeGroupName,
  TASK_MERGE_UNITS,
} from '@tickover/domain';

import type { TestAccount } from '../server/test-account';
import type { SyncSimulation } from './sync-simulation';
import type { SyncTestClient } from './sync-test-client';

/** Omits `ownerId`, which only the server sets, and expands stamps that a row leaves implicit. */
function describeList({ tasks, groups }: ListSnapshot): unknown {
  return {
    tasks: tasks.map((task) => ({
      ...task,
      ownerId: null,
      fieldUpdatedAt: getFieldStamps(task, TASK_MERGE_UNITS),
    })),
    groups: groups.map(({ id, name, colorIndex }) => ({ id, name, colorIndex })),
  };
}

function assertEditsKept(serverList: ListSnapshot, simulation: SyncSimulation): void {
  const isKept = (taskId: string): boolean => !simulation.deletedIds.has(taskId);
  for (const [taskId, fields] of simulation.expectedFields) {
    if (!isKept(taskId)) continue;
    const task = serverList.getTask(taskId);
    assert.ok(task, `task ${taskId} is missing on the server`);
    assert.deepEqual(task, { ...task, ...fields });
  }
  const successorIds = serverList.tasks
    .filter((task) => task.done && task.recurrence !== 'none')
    .map((task) => getSuccessorId(task.id));
  for (const successorId of successorIds.filter(isKept)) {
    assert.ok(serverList.getTask(successorId), `successor ${successorId} is missing on the server`);
  }
}

/**
 * Throws unless each of `clients` restarts with an empty queue and the server's list, and that list
 * has every edit that `simulation` expects.
 */
export async function assertConverged(
  account: TestAccount,
  clients: SyncTestClient[],
  simulation: SyncSimulation,
): Promise<void> {
  const serverList = ListSnapshot.EMPTY.applyChanges(await account.pullAll());
  for (const client of clients) {
    await client.restart();
    assert.equal(client.pendingCount, 0);
    assert.deepEqual(describeList(client.listStore.getState().snapshot), describeList(serverList));
  }
  assertEditsKept(serverList, simulation);
  const groupNames = serverList.groups.map(({ name }) => normalizeGroupName(name));
  assert.deepEqual(groupNames, [...new Set(groupNames)]);
}

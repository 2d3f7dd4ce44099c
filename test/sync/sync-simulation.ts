// Plays a generated history on three clients of one account. Each client writes a field that no
// other client writes, so the last value of each field is known whatever the clocks say.

import { addCalendarDays, getSuccessorId, type Task, type TaskFields } from '@tickover/domain';
import fc from 'fast-check';

import { ApiError } from '@/services/api/api-error';

import {
  type PushInterceptor,
  sendUnchanged,
  type SyncTestClient,
  YEAR_MS,
} from './sync-test-client';

const GROUP_NAMES = ['Home', 'home', 'Work'];

const STEP_WEIGHTS = {
  add: 3,
  editOwnField: 8,
  editSharedField: 2,
  setGroup: 2,
  deleteGroup: 1,
  complete: 3,
  undo: 1,
  delete: 1,
  sync: 8,
  syncWithLostPull: 1,
  syncWithLostReply: 2,
  syncWithTimeout: 2,
  syncWithServerError: 1,
  syncWithFailedWrite: 1,
  syncWithEdit: 2,
  deliverLatePush: 2,
  restartClient: 2,
  changeClock: 2,
  backUpServer: 1,
  restoreServer: 1,
};
type StepName = keyof typeof STEP_WEIGHTS;

export interface Step {
  name: StepName;
  clientIndex: number;
  /** Selects the task, the group or the clock error. */
  choice: number;
}

export const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  name: fc.oneof(
    ...(Object.keys(STEP_WEIGHTS) as StepName[]).map((name) => ({
      arbitrary: fc.constant(name),
      weight: STEP_WEIGHTS[name],
    })),
  ),
  clientIndex: fc.nat(2),
  choice: fc.nat(5),
});

export class SyncSimulation {
  /** By task ID, the last value that each client gave its own field. */
  readonly expectedFields = new Map<string, Partial<TaskFields>>();
  /** A deletion competes with edits by time, so nothing is expected of these tasks. */
  readonly deletedIds = new Set<string>();
  private readonly latePushes: (() => Promise<void>)[] = [];
  private restoreBackup: (() => Promise<void>) | undefined;
  private editCount = 0;

  constructor(
    private readonly clients: SyncTestClient[],
    private readonly backUpServer: () => Promise<() => Promise<void>>,
  ) {}

  async runStep(step: Step): Promise<void> {
    const { name, clientIndex, choice } = step;
    const client = this.clients[clientIndex];
    const taskIds = this.selectTasks(step).map(({ id }) => id);
    const { taskActions, groupActions, listStore, services } = client;

    const actions: Record<StepName, () => unknown> = {
      add: async () => {
        const task = await client.addTask({ recurrence: choice % 2 ? 'weekly' : 'none' });
        this.expectedFields.set(task.id, {});
      },
      editOwnField: () => this.editOwnField(step),
      editSharedField: () => taskActions.updateTasks(taskIds, { priority: 1 + (choice % 5) }),
      setGroup: () => taskActions.updateTasks(taskIds, { groupName: GROUP_NAMES[choice % 3] }),
      deleteGroup: () => groupActions.deleteGroup(listStore.getState().snapshot.groups[0]?.id),
      complete: () => taskActions.completeTasks(taskIds),
      undo: () => {
        for (const taskId of taskIds) this.deletedIds.add(getSuccessorId(taskId));
        return taskActions.undoCompletions(taskIds);
      },
      delete: () => {
        for (const taskId of taskIds) this.deletedIds.add(taskId);
        return taskActions.deleteTasks(taskIds);
      },
      sync: () => client.syncList(),
      syncWithLostPull: () => {
        client.interceptPull = (send) => send().then(() => Promise.reject(new ApiError('network')));
        return this.runCycle(client, sendUnchanged);
      },
      syncWithLostReply: () =>
        this.runCycle(client, (send) => send().then(() => Promise.reject(new ApiError('network')))),
      syncWithTimeout: () =>
        this.runCycle(client, (send) => {
          this.latePushes.push(send);
          throw new ApiError('timeout');
        }),
      syncWithServerError: () =>
        this.runCycle(client, () => Promise.reject(new ApiError('internal_error'))),
      syncWithFailedWrite: () =>
        this.runCycle(client, (send) => {
          services.storage.shouldFailWrites = true;
          return send();
        }),
      syncWithEdit: () => this.runCycle(client, (send) => this.editOwnField(step).then(send)),
      // Nobody receives the reply, which is a 409 when a restore came in between.
      deliverLatePush: () =>
        this.latePushes
          .shift()?.()
          .catch(() => undefined),
      restartClient: () => client.restart(),
      changeClock: () => (client.clockErrorMs = ((choice % 3) - 1) * YEAR_MS),
      backUpServer: async () => (this.restoreBackup = await this.backUpServer()),
      restoreServer: () => this.restoreBackup?.(),
    };
    await actions[name]();
  }

  /** One task, or none when the client's list is empty. */
  private selectTasks({ clientIndex, choice }: Step): Task[] {
    const { tasks } = this.clients[clientIndex];
    return tasks.length > 0 ? [tasks[choice % tasks.length]] : [];
  }

  private async editOwnField(step: Step): Promise<void> {
    this.editCount += 1;
    const changes = [
      { description: `Description ${this.editCount}` },
      // Descending text, so that a tie of stamps would keep the older value.
      { notes: `Note ${1000 - this.editCount}` },
      { dueDate: addCalendarDays('2026-01-01', -8 * this.editCount) },
    ][step.clientIndex];
    for (const { id } of this.selectTasks(step)) {
      if (await this.clients[step.clientIndex].taskActions.updateTasks([id], changes)) {
        this.expectedFields.set(id, { ...this.expectedFields.get(id), ...changes });
      }
    }
  }

  private async runCycle(client: SyncTestClient, interceptPush: PushInterceptor): Promise<void> {
    client.interceptPush = interceptPush;
    await client.engine.runCycle();
    client.interceptPush = sendUnchanged;
    client.interceptPull = sendUnchanged;
    client.services.storage.shouldFailWrites = false;
  }
}

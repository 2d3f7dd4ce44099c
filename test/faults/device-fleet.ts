import { setTimeout } from 'node:timers/promises';

import fc from 'fast-check';

import { signUpAccount, type TestAccount } from '../server/test-account';
import { assertConverged } from '../sync/assert-converged';
import { type Step, stepArbitrary, SyncSimulation } from '../sync/sync-simulation';
import { syncClients, SyncTestClient } from '../sync/sync-test-client';

/** `SyncSimulation` has an own field for each of three clients. */
const DEVICES_PER_ACCOUNT = 3;
/** A device repeats its steps when it has run them all. */
const STEP_COUNT = 100;
/** The other steps simulate faults, which are real here. */
const LOCAL_STEP_NAMES: Step['name'][] = [
  'add',
  'editOwnField',
  'editSharedField',
  'setGroup',
  'deleteGroup',
  'complete',
  'undo',
  'delete',
  'restartClient',
  'changeClock',
];
const localStepArbitrary = stepArbitrary.filter(({ name }) => LOCAL_STEP_NAMES.includes(name));

interface FleetOptions {
  /** Devices alternate between these, so each account uses more than one instance. */
  serverUrls: string[];
  deviceCount: number;
  seed: number;
  /** A device's pause after each cycle. */
  pauseMs: number;
}

interface SimulatedAccount {
  account: TestAccount;
  clients: SyncTestClient[];
  simulation: SyncSimulation;
}

/** Devices that edit and sync concurrently, each with the real stores, engine and HTTP client. */
export class DeviceFleet {
  readonly counts = { steps: 0, acknowledgedPushes: 0, failedPushes: 0, failedCycles: 0 };
  private readonly accounts: SimulatedAccount[] = [];

  private constructor(private readonly options: FleetOptions) {}

  static async signUp(options: FleetOptions): Promise<DeviceFleet> {
    const fleet = new DeviceFleet(options);
    for (let index = 0; index < options.deviceCount; index += DEVICES_PER_ACCOUNT) {
      await fleet.addAccount(index);
    }
    return fleet;
  }

  /** Each device runs one step and one cycle at a time until `signal` is aborted. */
  async runDevices(signal: AbortSignal): Promise<void> {
    const { seed, pauseMs } = this.options;
    const loops = this.accounts.flatMap(({ clients, simulation }, accountIndex) =>
      clients.map(async (client, clientIndex) => {
        const deviceSeed = seed + accountIndex * DEVICES_PER_ACCOUNT + clientIndex;
        const steps = fc.sample(localStepArbitrary, { seed: deviceSeed, numRuns: STEP_COUNT });
        for (let index = 0; !signal.aborted; index += 1) {
          await simulation.runStep({ ...steps[index % STEP_COUNT], clientIndex });
          // Most of these are never edited, so no later push of the row would hide its loss.
          await simulation.runStep({ name: 'add', clientIndex, choice: 0 });
          this.counts.steps += 2;
          if (!(await client.engine.runCycle()).isSuccess) this.counts.failedCycles += 1;
          await setTimeout(pauseMs);
        }
      }),
    );
    await Promise.all(loops);
  }

  /** Syncs every device, then throws if any lacks an edit or differs from the server. */
  async assertConverged(): Promise<void> {
    for (const { account, clients, simulation } of this.accounts) {
      await syncClients(clients);
      await assertConverged(account, clients, simulation);
    }
  }

  private async addAccount(firstDeviceIndex: number): Promise<void> {
    const { serverUrls, deviceCount } = this.options;
    const account = await signUpAccount(serverUrls[0]);
    const endIndex = Math.min(firstDeviceIndex + DEVICES_PER_ACCOUNT, deviceCount);
    const clients: SyncTestClient[] = [];
    for (let index = firstDeviceIndex; index < endIndex; index += 1) {
      const serverUrl = serverUrls[index % serverUrls.length];
      const client = await SyncTestClient.start({ serverUrl, account });
      client.interceptPush = (send) => this.countPush(send);
      clients.push(client);
    }
    const simulation = new SyncSimulation(clients, () => {
      throw new Error('LOCAL_STEP_NAMES has no backUpServer step');
    });
    this.accounts.push({ account, clients, simulation });
  }

  private async countPush(send: () => Promise<void>): Promise<void> {
    try {
      await send();
      this.counts.acknowledgedPushes += 1;
    } catch (error) {
      this.counts.failedPushes += 1;
      throw error;
    }
  }
}

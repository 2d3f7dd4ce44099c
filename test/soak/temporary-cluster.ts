import { execFile, execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { appendFileSync, chownSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import which from 'which';

/** `immediate` skips the checkpoint, so the next start runs crash recovery. */
export type ShutdownMode = 'fast' | 'immediate';

export interface TemporaryCluster {
  url: string;
  restart: (mode: ShutdownMode) => Promise<void>;
}

/** Debian keeps the server's programs out of PATH. */
function findProgram(name: string): string {
  const programPath = which.sync(name, { nothrow: true });
  if (programPath) return programPath;
  if (!which.sync('pg_config', { nothrow: true })) {
    throw new Error(`Neither ${name} nor pg_config is in PATH. Install the PostgreSQL server.`);
  }
  return path.join(execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim(), name);
}

/** PostgreSQL refuses to run as root. */
function getUnprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const getId = (option: string): number => Number(execFileSync('id', [option, 'nobody']));
  return { uid: getId('-u'), gid: getId('-g') };
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts a PostgreSQL cluster on loopback. It is stopped and deleted when this process exits. */
export async function startTemporaryCluster(): Promise<TemporaryCluster> {
  const [initdbPath, pgCtlPath] = ['initdb', 'pg_ctl'].map(findProgram);
  const directory = mkdtempSync(path.join(tmpdir(), 'tickover-soak-'));
  const user = getUnprivilegedUser();
  if (user) chownSync(directory, user.uid, user.gid);
  const options = { ...user, cwd: directory };
  const controlArguments = ['--pgdata=data', '--log=postgres.log', '--silent'];
  const runProgram = promisify(execFile);
  process.once('exit', () => {
    spawnSync(pgCtlPath, ['stop', '--mode=immediate', ...controlArguments], options);
    rmSync(directory, { recursive: true });
  });

  const [password, port] = [randomUUID(), await findFreePort()];
  writeFileSync(path.join(directory, 'password'), password, { mode: 0o644 });
  await runProgram(
    initdbPath,
    [
      '--pgdata=data',
      '--username=soak',
      '--pwfile=password',
      '--auth=scram-sha-256',
      '--encoding=UTF8',
      '--locale=C',
      '--no-sync',
    ],
    options,
  );
  appendFileSync(
    path.join(directory, 'data/postgresql.conf'),
    `listen_addresses = '127.0.0.1'\nport = ${port}\nunix_socket_directories = ''\n`,
  );
  await runProgram(pgCtlPath, ['start', ...controlArguments], options);

  return {
    url: `postgres://soak:${password}@127.0.0.1:${port}/postgres`,
    async restart(mode) {
      await runProgram(pgCtlPath, ['restart', `--mode=${mode}`, ...controlArguments], options);
    },
  };
}

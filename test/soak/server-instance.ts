import { type ServerProcess, startServerProcess } from '@/bench/server/server-process';
import { SERVER_BUNDLE_PATH } from '@/scripts/bundle-server';

export interface Backend {
  databaseUrl: string;
  smtpUrl: string;
}

export interface ServerInstance extends ServerProcess {
  /** Unique to the process: its `application_name` in PostgreSQL, and its sender's name. */
  name: string;
}

let processCount = 0;

/** Runs the production bundle with a heap cap. It is killed when this process exits. */
export async function startServerInstance(
  { databaseUrl, smtpUrl }: Backend,
  port = '0',
): Promise<ServerInstance> {
  processCount += 1;
  const name = `server-${processCount}`;
  const serverProcess = await startServerProcess([SERVER_BUNDLE_PATH], {
    DATABASE_URL: `${databaseUrl}?application_name=${name}`,
    SMTP_URL: smtpUrl,
    MAIL_FROM: `${name} <mail@tickover.example>`,
    PUBLIC_URL: 'https://tickover.example',
    HOST: '127.0.0.1',
    PORT: port,
    LOG_LEVEL: 'info',
  });
  process.once('exit', () => void serverProcess.stop('SIGKILL'));
  return { ...serverProcess, name };
}

import { runCommand } from './commands/run-command';
import { readConfig } from './config';
import { startServer } from './start-server';

runCommand(async () => {
  const server = await startServer(readConfig(process.env));
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => runCommand(server.close));
});

import { readDatabaseUrl } from '../config';
import { createDatabase } from '../database/database';
import { changeEpoch } from '../repositories/sync-epoch';
import { runCommand } from './run-command';

runCommand(async () => {
  const database = createDatabase(readDatabaseUrl(process.env));
  try {
    console.log(`The epoch is now ${await changeEpoch(database)}.`);
  } finally {
    await database.destroy();
  }
});

import { buildApp } from '../app';
import { createDatabase } from '../database/database';
import { createSmtpMailer } from '../mail/smtp-mailer';
import { runCommand } from './run-command';

runCommand(async () => {
  // The pools connect on first use, and describing the routes uses neither.
  const app = await buildApp({
    database: createDatabase('postgres://localhost'),
    mailer: createSmtpMailer('smtp://localhost', ''),
    geocode: async () => null,
    getNow: Date.now,
    publicUrl: 'http://localhost',
    logLevel: 'silent',
  });
  await app.ready();
  console.log(JSON.stringify(app.swagger()));
});

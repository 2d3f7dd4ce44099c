// Usage: npm run screenshots [-- --no-build] [Playwright arguments]

import { runMain, runPlaywright, runScript } from './run-node';

runMain(async () => {
  const commandArguments = process.argv.slice(2);
  const playwrightArguments = commandArguments.filter((argument) => argument !== '--no-build');
  if (!commandArguments.some((argument) => argument.startsWith('--project'))) {
    playwrightArguments.push('--project=phone');
  }

  if (!commandArguments.includes('--no-build')) await runScript('e2e/support/build-exports.ts');
  const config = '--config=playwright.screenshots.config.ts';
  if (!(await runPlaywright([config, ...playwrightArguments]))) throw new Error('A scene failed');
});

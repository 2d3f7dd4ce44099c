import { bundleServer } from './bundle-server';
import { exportProject } from './expo-cli';
import { runMain } from './run-node';

runMain(async () => {
  await exportProject('production', 'dist', ['--platform', 'web']);
  bundleServer();
});

// Usage: npm run e2e:build [-- dev | production]

import { z } from 'zod';

import { bundleServer } from '@/scripts/bundle-server';
import { EXPO_PROJECTS } from '@/scripts/expo-cli';
import { runMain } from '@/scripts/run-node';

import { createWebExport } from './web-exports';

runMain(async () => {
  const selectedProjects = z.array(z.enum(EXPO_PROJECTS)).parse(process.argv.slice(2));
  for (const project of selectedProjects.length > 0 ? selectedProjects : EXPO_PROJECTS) {
    await createWebExport(project);
    if (project === 'production') bundleServer();
  }
});

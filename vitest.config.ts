import { availableParallelism } from 'node:os';
import { defaultExclude, defineConfig } from 'vitest/config';

const TIMEOUT_MS = 60_000;

// Jest runs the app's *.test.tsx files and the native adapters' tests, under its React Native preset.
export default defineConfig({
  test: {
    // More workers could exceed PostgreSQL's default of 100 connections.
    maxWorkers: Math.min(4, availableParallelism()),
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
    projects: [
      { extends: true, test: { name: 'domain', include: ['domain/**/*.test.ts'], isolate: false } },
      {
        extends: true,
        test: {
          name: 'integration',
          include: ['{app,dev,server}/**/*.test.ts'],
          exclude: [...defaultExclude, 'app/src/platform/native/**'],
          globalSetup: 'server/test/globalSetup.ts',
          // Files share one module cache for each worker, so that the server is imported once.
          isolate: false,
          restoreMocks: true,
          unstubGlobals: true,
        },
      },
    ],
  },
});

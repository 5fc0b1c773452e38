import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { tsconfigPaths: true },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // The default leaves one core free, which is a single worker on 2 cores.
    maxWorkers: 2,
    silent: 'passed-only',
    reporters: ['dot'],
    projects: [
      { extends: true, test: { name: 'domain', include: ['domain/**/*.test.ts'], isolate: false } },
      {
        extends: true,
        test: {
          name: 'backend',
          include: ['{functions,firebase,scripts}/**/*.test.ts', 'test/http/**/*.test.ts'],
          exclude: ['**/node_modules/**', '**/s3FileStore.test.ts'],
          isolate: false,
        },
      },
      {
        extends: true,
        test: {
          name: 'bench',
          include: ['bench/**/*.bench.ts'],
          fileParallelism: false,
          testTimeout: 600_000,
        },
      },
      { extends: true, test: { name: 's3', include: ['functions/**/s3FileStore.test.ts'] } },
    ],
  },
});

import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,src,test}/**/*.test.ts'],
    exclude: ['**/node_modules', 'server/dist', 'test/native'],
    // On two cores the default is one, which idles while PostgreSQL works.
    maxWorkers: 3,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});

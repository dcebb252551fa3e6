import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,src,test}/**/*.test.ts'],
    exclude: ['**/node_modules', 'server/dist', 'test/native'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,tools,dev,test}/**/*.test.ts', 'mobile/store/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});

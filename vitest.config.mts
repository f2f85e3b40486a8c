import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) } },
  test: {
    include: ['{src,dev,modules,plugins,scripts}/**/*.test.ts'],
    exclude: ['scripts/android/**', '**/node_modules/**'],
    env: { TZ: 'UTC' },
    testTimeout: 60_000,
  },
});

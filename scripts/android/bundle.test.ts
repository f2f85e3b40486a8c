import { beforeAll, expect, test } from 'vitest';

import { exportBundle, MAX_BYTECODE_BYTES } from './bundle';
import { findTransitiveImports, ISLAND_ENTRY_PATHS, isRouterModule } from './imports';

let bundle;

beforeAll(async () => {
  bundle = await exportBundle();
});

test('the bundle contains the Android modules', () => {
  expect(bundle.sourcePaths).toContain('/modules/eyot-overlay/native.ts');
});

test('the bundle contains no dev, test or script file', () => {
  const isDevelopmentFile = (sourcePath) => /^\/(dev|e2e|scripts)\/|\.test\.ts$/.test(sourcePath);
  expect(bundle.sourcePaths.filter(isDevelopmentFile)).toEqual([]);
});

test('the bytecode is at most 6 MB', () => {
  expect(bundle.bytecodeBytes).toBeLessThanOrEqual(MAX_BYTECODE_BYTES);
});

test('starting the island evaluates neither the router nor a route', () => {
  const modules = findTransitiveImports(ISLAND_ENTRY_PATHS);
  expect(modules).toContain('src/island/queue/index.ts');
  expect(modules.filter(isRouterModule)).toEqual([]);
});

test('starting the app evaluates the router', () => {
  const modules = findTransitiveImports(['src/runtime/AppRoot.tsx']);
  expect(modules.filter(isRouterModule)).toContain('expo-router');
});

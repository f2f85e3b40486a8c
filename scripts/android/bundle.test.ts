import { statSync } from 'node:fs';
import path from 'node:path';

import ts from 'typescript';
import { beforeAll, expect, test } from 'vitest';

import { filesUnder, read, runTool, scratchFolder } from './project';

const MOST_BYTES = 6_000_000;

const output = scratchFolder();
let sources;

beforeAll(async () => {
  await runTool('expo', 'export', '--platform', 'android', '--source-maps', '--output-dir', output);
  sources = JSON.parse(read(filesUnder(output, /\.map$/)[0])).sources;
});

/** Every project file and package that importing these files evaluates. */
function evaluatedBy(...roots) {
  const found = new Set(roots);
  const options = { moduleResolution: ts.ModuleResolutionKind.Bundler, jsx: ts.JsxEmit.Preserve };
  for (const file of found) {
    if (!/\.tsx?$/.test(file)) continue;
    for (const statement of ts.createSourceFile(file, read(file), ts.ScriptTarget.Latest)
      .statements) {
      const name = statement.moduleSpecifier?.text;
      if (!name || statement.isTypeOnly || statement.importClause?.isTypeOnly) continue;
      const target = name.replace(/^@\//, `${path.resolve('src')}/`);
      const own =
        /^[./]/.test(target) &&
        ts.resolveModuleName(target, path.resolve(file), options, ts.sys).resolvedModule;
      found.add(own ? path.relative('.', own.resolvedFileName) : name);
    }
  }
  return [...found];
}

test('the bundle holds the Android phone, and no stand-in, test or script', () => {
  expect(sources).toContain('/modules/eyot-overlay/native.ts');
  expect(sources.filter((file) => /^\/(dev|e2e|scripts)\/|\.test\.ts$/.test(file))).toEqual([]);
});

test('the bytecode is at most 6 MB', () => {
  const { size } = statSync(filesUnder(output, /\.hbc$/)[0]);
  console.log(`Android bytecode: ${(size / 1e6).toFixed(2)} MB`);
  expect(size).toBeLessThanOrEqual(MOST_BYTES);
});

test('starting the island evaluates neither the router nor a route', () => {
  const evaluated = evaluatedBy('index.ts', 'src/runtime/IslandRoot.tsx');
  expect(evaluated).toContain('src/island/queue/index.ts');
  expect(evaluated.filter((name) => /^(expo-router|src\/app\/)/.test(name))).toEqual([]);
  expect(evaluatedBy('src/runtime/AppRoot.tsx')).toContain('expo-router');
});

import { transformSync } from '@babel/core';
import { beforeAll, expect, test } from 'vitest';

import { filesUnder, read } from './project';

// In a browser, a worklet runs on the JavaScript thread and can call any function. On Android it is
// serialised to the UI runtime, where calling a function that is not a worklet throws.

const LIBRARY_WORKLETS = ['interpolate', 'scheduleOnRN', 'withTiming'];
const METRO_CALLER = {
  name: 'metro',
  platform: 'android',
  engine: 'hermes',
  supportsReactCompiler: true,
  supportsStaticESM: true,
};
const SERIALISED_CODE = /_init_data\s*=\s*\{\s*code:\s*("(?:[^"\\]|\\.)*")/g;
const WORKLET_NAME = /^function (\w+?)(?:_\w+)?\(/;
const CLOSURE_DECLARATION = /const\{([\w$,]+)\}=this\.__closure;/;

/** Compiles `source` as Metro does for Android, and parses the code of each worklet. */
function compileWorklets(filename, source) {
  const { code } = transformSync(source, {
    filename,
    envName: 'production',
    presets: ['babel-preset-expo'],
    caller: METRO_CALLER,
  });
  return [...code.matchAll(SERIALISED_CODE)].map(([, literal]) => {
    const [signature, closure, body = ''] = JSON.parse(literal).split(CLOSURE_DECLARATION);
    const [, name] = WORKLET_NAME.exec(signature);
    return { name, signature, body, closure: closure?.split(',') ?? [] };
  });
}

function findNonWorkletCalls(worklets) {
  const workletNames = new Set([...LIBRARY_WORKLETS, ...worklets.map(({ name }) => name)]);
  return worklets.flatMap(({ name, body, closure }) => {
    const callees = body.match(/(?<![\w$]|[^.]\.)[\w$]+(?=(?:\?\.)?\()/g) ?? [];
    // React Compiler hoists a callback that captures nothing into a plain function named `_temp`.
    return closure
      .filter((variable) => callees.includes(variable) || variable.startsWith('_temp'))
      .filter((callee) => !workletNames.has(callee))
      .map((callee) => `${name} calls ${callee}`);
  });
}

/** A default parameter is evaluated before the worklet's body has unpacked its closure. */
function findCapturedDefaults(worklets) {
  return worklets.flatMap(({ name, signature, closure }) =>
    closure
      .filter((variable) => signature.match(/[\w$]+/g).includes(variable))
      .map((variable) => `${name} defaults to ${variable}`),
  );
}

let appWorklets;

beforeAll(() => {
  appWorklets = filesUnder('src', /(?<!\.test)\.tsx?$/)
    .map((file) => [file, read(file)])
    .filter(([, source]) => /worklet|reanimated|gesture-handler/.test(source))
    // Babel also compiles the callbacks of these gestures, but they never leave the JavaScript thread.
    .filter(([, source]) => !source.includes('.runOnJS(true)'))
    .flatMap(([file, source]) => compileWorklets(file, source));
});

test('compiles the worklet that paints the island', () => {
  expect(appWorklets.map(({ name }) => name)).toContain('paintIsland');
});

test('every captured function that a worklet calls is a worklet', () => {
  expect(findNonWorkletCalls(appWorklets)).toEqual([]);
});

test('no default parameter of a worklet reads a captured variable', () => {
  expect(findCapturedDefaults(appWorklets)).toEqual([]);
});

test('detects a callee without the directive', () => {
  const source = `
    function double(value) { return value * 2; }
    export function scale(value) { 'worklet'; return double(value); }`;
  expect(findNonWorkletCalls(compileWorklets('sample.ts', source))).toEqual(['scale calls double']);
});

test('detects a default parameter that reads a module constant', () => {
  const source = `
    const FACTOR = 2;
    export function scale(value, factor = FACTOR) { 'worklet'; return value * factor; }`;
  expect(findCapturedDefaults(compileWorklets('sample.ts', source))).toEqual([
    'scale defaults to FACTOR',
  ]);
});

test('detects a callback that React Compiler hoists out of a worklet', () => {
  const source = `
    import { useDerivedValue } from 'react-native-reanimated';
    export function useDoubled(values) {
      return useDerivedValue(() => values.get().map((value) => value * 2));
    }`;
  expect(findNonWorkletCalls(compileWorklets('sample.ts', source))).toEqual([
    'sampleTs1 calls _temp',
  ]);
});

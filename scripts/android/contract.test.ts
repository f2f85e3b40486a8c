import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';

import { differences } from './contractDifferences';
import { readKotlin } from './contractKotlin';
import { readTypeScript } from './contractTypeScript';

const root = path.resolve(import.meta.dirname, '../..');
const inModules = (...parts) => path.join(root, 'modules', ...parts);
const read = (...parts) => readFileSync(inModules(...parts), 'utf8');

const folders = readdirSync(inModules()).filter((name) => existsSync(inModules(name, 'android')));
const declarations = readTypeScript(
  root,
  folders.map((folder) => inModules(folder, 'native.ts')),
);

function kotlinOf(folder) {
  return readdirSync(inModules(folder, 'android/src/main'), { recursive: true })
    .filter((file) => file.endsWith('.kt'))
    .map((file) => read(folder, 'android/src/main', file));
}

function sidesOf(folder, edit = (source) => source) {
  return [declarations[folders.indexOf(folder)], readKotlin(kotlinOf(folder).map(edit))];
}

describe.each(folders)('%s', (folder) => {
  test('TypeScript and Kotlin agree', () => {
    expect(differences(...sidesOf(folder))).toEqual([]);
  });

  // Its overloads are ambiguous without an arrow, and ktlint removes a bare one.
  test('a suspending function with no arguments uses SuspendBody, not Coroutine', () => {
    expect(
      kotlinOf(folder)
        .join()
        .match(/.* Coroutine \{(?!\s*\w+: )/g),
    ).toBeNull();
  });

  test('TypeScript declares exactly the modules that Expo registers', () => {
    const { android } = JSON.parse(read(folder, 'expo-module.config.json'));
    const registered = android.modules.map((name) => name.split('.').at(-1));
    expect(Object.keys(sidesOf(folder)[0]).sort()).toEqual(registered.sort());
  });
});

describe('a difference planted in the Kotlin is found', () => {
  test.each([
    ['Name("EyotMedia")', 'Name("Media")', 'is named EyotMedia in TypeScript and Media in Kotlin'],
    ['AsyncFunction("seek")', 'AsyncFunction("seekTo")', 'function seekTo is only in Kotlin'],
    ['AsyncFunction("open")', '// AsyncFunction("open")', 'function open is only in TypeScript'],
    [
      'AsyncFunction("reconnect")',
      'Function("reconnect")',
      'reconnect is asynchronous on one side',
    ],
    ['index: Int, text: String ->', 'index: Int ->', 'reply takes 3 in TypeScript and 2 in Kotlin'],
    ['positionMs: Double ->', 'positionMs: String ->', 'seek, argument 2, is number in TypeScript'],
    ['Events("onSessions")', 'Events("onSession")', 'event onSessions is only in TypeScript'],
    ['forward("onSessions"', 'forward("onSession"', 'sending onSession is only in Kotlin'],
    ['val subText:', 'val subtext:', 'RawNotification.subtext is only in Kotlin'],
    ['@Field(key = "when")', '@Field', 'RawNotification.when is only in TypeScript'],
    ['@Field val max:', 'val max:', 'RawProgress.max is only in TypeScript'],
    ['val postedAt: Long', 'val postedAt: String', 'RawNotification.postedAt is number in'],
    ['val speed: Double', 'val speed: Double?', 'MediaSession.speed may be null only in Kotlin'],
    ['class MediaSession(', 'class Session(', 'MediaSession has no record in Kotlin'],
    ['"groupSummary"', '"summary"', 'flags may be "groupSummary" only in TypeScript'],
    ['"ranked"', '"reranked"', 'NotificationEvent.type may be "ranked" only in TypeScript'],
    ['"hangUp"', '"hangup"', 'fireCallIntent, argument 2, may be "hangUp" only in TypeScript'],
    ['("appInfo")', '("info")', 'openPage, argument 1, value info is only in Kotlin'],
    ['at: Double? ->', 'at: Double ->', 'setDeadline, argument 1, may be null only in TypeScript'],
    ['@Field val touchable:', '@Field val touches:', 'OverlayArea.touches is only in Kotlin'],
  ])('%s → %s', (right, wrong, complaint) => {
    const plant = (source) => source.replace(right, wrong);
    const found = folders.flatMap((folder) => differences(...sidesOf(folder, plant)));
    expect(found.join('\n')).toContain(complaint);
  });
});

import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';

export const DEV_PROJECT = path.resolve(__dirname, '..');

const SETTINGS = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Without this, Expo downloads React Native's DevTools.
  EXPO_UNSTABLE_HEADLESS: '1',
  // One bundle, as on a phone, both when serving and when exporting.
  EXPO_NO_METRO_LAZY: '1',
  EXPO_NO_BUNDLE_SPLITTING: '1',
};

/** Runs a command of Expo's CLI on the dev page's project. */
export function runExpo(command: string, options: string[]): ChildProcess {
  const cli = require.resolve('expo/bin/cli');
  return spawn(process.execPath, [cli, command, DEV_PROJECT, ...options], {
    env: { ...process.env, ...SETTINGS },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

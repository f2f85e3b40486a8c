import { execFile } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export function read(...parts: string[]): string {
  return readFileSync(path.join(...parts), 'utf8');
}

export function filesUnder(folder: string, pattern: RegExp): string[] {
  if (!existsSync(folder)) return [];
  const names = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  return names.map((name) => path.join(folder, name)).filter((file) => pattern.test(file));
}

/** The caller removes the directory. */
export function createTempDirectory(): string {
  return mkdtempSync(path.join(tmpdir(), 'eyot-'));
}

/** Runs one of the project's tools offline, as for a release, and returns what it printed. */
export async function runTool(tool: string, ...args: string[]): Promise<string> {
  const settings = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' } as const;
  const env = { ...process.env, ...settings };
  const { stdout } = await promisify(execFile)(path.resolve('node_modules/.bin', tool), args, {
    env,
  });
  return stdout;
}

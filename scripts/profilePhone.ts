import { spawnSync } from 'node:child_process';
import { createInterface } from 'node:readline/promises';
import { setTimeout as wait } from 'node:timers/promises';

import { expo } from '../app.json';
import {
  choosePhone,
  costBetween,
  cpuTicks,
  frameCounts,
  memoryMegabytes,
  wakeUps,
  type Reading,
} from './profile/readings';

const PACKAGE = expo.android.package;
const SECONDS = 30;
const CASES = {
  idle: 'Choose a still border, stop all music, go to the home screen and let the island shrink.',
  music: 'Play music, and go to the home screen so that the waveform shows.',
  border: 'Apply a moving border, keep the music playing, and go to the home screen.',
};

type Shell = (...command: string[]) => string;

function adb(...args: string[]): string {
  const { error, stdout } = spawnSync('adb', args, { encoding: 'utf8' });
  if (error)
    throw new Error("adb could not be run. Put Android Studio's platform-tools folder on PATH.");
  return stdout;
}

function takeReading(shell: Shell, pid: string): Reading {
  return {
    ...frameCounts(shell('dumpsys', 'gfxinfo', PACKAGE)),
    ticks: cpuTicks(shell('cat', `/proc/${pid}/stat`)),
    wakeUps: wakeUps(shell('cat', `/proc/${pid}/status`)),
    seconds: performance.now() / 1000,
  };
}

async function measure(shell: Shell): Promise<Record<string, number>> {
  const processId = (): string => shell('pidof', '-s', PACKAGE).trim();
  const pid = processId();
  if (!pid) throw new Error('Eyot is not running. Install a release build and finish its set-up.');
  const first = takeReading(shell, pid);
  await wait(SECONDS * 1000);
  if (processId() !== pid)
    throw new Error('Eyot stopped, or the phone was disconnected, while measuring.');
  const cost = costBetween(first, takeReading(shell, pid));
  const tenths = (value: number): number => Number(value.toFixed(1));
  return {
    'CPU, % of a core': tenths(cost.cpuPercent),
    'wake-ups/s': tenths(cost.wakeUpsPerSecond),
    'frames/s': tenths(cost.framesPerSecond),
    'janky, %': tenths(cost.jankyPercent),
    'memory, MB': Math.round(memoryMegabytes(shell('dumpsys', 'meminfo', PACKAGE))),
  };
}

async function profile(): Promise<void> {
  const serial = choosePhone(adb('devices'), process.env.ANDROID_SERIAL);
  const shell: Shell = (...command) => adb('-s', serial, 'shell', ...command);
  const results: Record<string, Record<string, number>> = {};
  for (const [name, preparation] of Object.entries(CASES)) {
    const terminal = createInterface({ input: process.stdin, output: process.stdout });
    await terminal.question(`${preparation} Then press Enter. `);
    terminal.close();
    console.log(`Measuring for ${SECONDS} s. Keep the screen on and do not touch it.`);
    results[name] = await measure(shell);
  }
  const property = (name: string): string => shell('getprop', name).trim();
  console.log(`${property('ro.product.model')}, Android ${property('ro.build.version.release')}`);
  console.table(results);
}

profile().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

/** Android counts processor time in hundredths of a second. */
const TICKS_PER_SECOND = 100;

export interface Reading {
  seconds: number;
  ticks: number;
  wakeUps: number;
  frames: number;
  jankyFrames: number;
}

export interface Cost {
  cpuPercent: number;
  wakeUpsPerSecond: number;
  framesPerSecond: number;
  jankyPercent: number;
}

function numberIn(text: string, pattern: RegExp, what: string): number {
  const found = pattern.exec(text)?.[1];
  if (found === undefined) throw new Error(`The phone did not report ${what}.`);
  return Number(found);
}

/** From `adb devices`. */
export function choosePhone(listing: string, wanted?: string): string {
  const phones = [...listing.matchAll(/^(\S+)\t(.+?)\r?$/gm)].filter(
    ([, serial]) => !wanted || serial === wanted,
  );
  const [, serial, state] = phones[0] ?? [];
  if (!serial) throw new Error('No phone was found. Connect one with USB debugging switched on.');
  if (phones.length > 1)
    throw new Error('Several phones are connected. Set ANDROID_SERIAL to choose one.');
  if (state !== 'device')
    throw new Error(`The phone is not ready (${state}). Unlock it and allow USB debugging.`);
  return serial;
}

/** From /proc/PID/stat. The name in brackets may hold spaces; user and system time are fields 14 and 15. */
export function cpuTicks(stat: string): number {
  const field = (skipped: number): number =>
    numberIn(stat, new RegExp(`^.*\\)(?: \\S+){${skipped}} (\\d+)`), 'processor time');
  return field(11) + field(12);
}

/** From /proc/PID/status: how often the main thread has gone to sleep and been woken. */
export function wakeUps(status: string): number {
  return numberIn(status, /^voluntary_ctxt_switches:\s+(\d+)/m, 'wake-ups');
}

/** From `dumpsys gfxinfo`, whose first figures are those of the whole process. */
export function frameCounts(gfxinfo: string): Pick<Reading, 'frames' | 'jankyFrames'> {
  return {
    frames: numberIn(gfxinfo, /Total frames rendered: (\d+)/, 'frames'),
    jankyFrames: numberIn(gfxinfo, /Janky frames: (\d+)/, 'janky frames'),
  };
}

/** From `dumpsys meminfo`. */
export function memoryMegabytes(meminfo: string): number {
  return numberIn(meminfo, /TOTAL(?: PSS)?:\s+(\d+)/, 'memory') / 1024;
}

export function costBetween(first: Reading, last: Reading): Cost {
  const seconds = last.seconds - first.seconds;
  const frames = last.frames - first.frames;
  return {
    cpuPercent: (100 * (last.ticks - first.ticks)) / TICKS_PER_SECOND / seconds,
    wakeUpsPerSecond: (last.wakeUps - first.wakeUps) / seconds,
    framesPerSecond: frames / seconds,
    jankyPercent: frames && (100 * (last.jankyFrames - first.jankyFrames)) / frames,
  };
}

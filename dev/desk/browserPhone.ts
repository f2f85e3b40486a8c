import type { PickedFile } from '@/phone';

import { installedApps } from '../apps/catalogue';
import { CONTACTS } from '../apps/people';
import { drawPicture } from '../art';
import { createSimulatedPhone, type Disk, type SimulatedPhone } from '../phone';
import { createRealClock, createVirtualClock } from '../phone/clocks';
import type { PageOptions } from './options';

const DISK_PREFIX = 'disk:';
const GRANTS_KEY = 'phone:grants';

const disk: Disk = {
  get: (key) => localStorage.getItem(DISK_PREFIX + key),
  set: (key, text) => localStorage.setItem(DISK_PREFIX + key, text),
  clear: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(DISK_PREFIX))
      .forEach((key) => localStorage.removeItem(key)),
};

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, bytes: file.size, readText: () => file.text() } : null);
    };
    input.click();
  });
}

function download(name: string, json: string): void {
  const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** A simulated phone whose grants and data outlive a reload. */
export function createBrowserPhone(options: PageOptions): SimulatedPhone {
  const [width, height] = options.size?.split('x').map(Number) ?? [];
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const sim = createSimulatedPhone({
    clock: options.clock ? createVirtualClock() : createRealClock(),
    disk,
    picture: drawPicture,
    pickFile,
    onShare: download,
    state: { apps: installedApps(), contacts: CONTACTS, timeZone },
  });
  if (width && height) sim.set({ size: { width, height } });
  sim.grant(JSON.parse(localStorage.getItem(GRANTS_KEY) ?? '{}'));
  sim.state.subscribe(({ granted }, before) => {
    if (granted !== before.granted) localStorage.setItem(GRANTS_KEY, JSON.stringify(granted));
  });
  return sim;
}

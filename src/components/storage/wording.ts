import type { StoreName } from '@/stores';
import type { SetAside } from '@/stores/saving';
import type { SetAsideCause } from '@/stores/saving/slots';

const CONTENTS: Record<StoreName, string> = {
  settings: 'look and behaviour',
  modules: 'module switches',
  presets: 'presets',
  appRules: 'app rules',
  hiddenApps: 'hide list',
  weatherSettings: 'weather settings',
  weatherCache: 'last forecast',
  theme: 'theme',
  setup: 'set-up',
  crashes: 'crash reports',
};

const CAUSES: Record<SetAsideCause, string> = {
  unavailable: 'Would not open, and will be tried again at the next start',
  unreadable: 'Damaged',
  newer: 'Saved by a newer version of Eyot',
  repaired: 'Damaged in part',
};

export function setAsideMessage(setAside: SetAside<StoreName>[]): string {
  const sentences = Object.entries(CAUSES).flatMap(([cause, words]) => {
    const names = setAside.filter((one) => one.cause === cause).map(({ name }) => CONTENTS[name]);
    return names.length > 0 ? [`${words}: ${[...new Set(names)].join(', ')}.`] : [];
  });
  return `${sentences.join(' ')} The original is set aside untouched, and defaults fill the gaps.`;
}

import type { StoreName } from '@/stores';
import type { SetAside } from '@/stores/saving';
import type { SetAsideCause } from '@/stores/saving/slots';

const MOST_NAMED = 3;

const CONTENTS: Record<StoreName, string> = {
  settings: 'settings',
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
  unavailable: 'This time, the phone would not open your',
  unreadable: 'Eyot found damage in your',
  newer: 'A newer version of Eyot saved your',
  repaired: 'Eyot had to repair part of your',
};

export function setAsideMessage(setAside: SetAside<StoreName>[]): string {
  const sentences = Object.entries(CAUSES).flatMap(([cause, words]) => {
    const affected = setAside.filter((one) => one.cause === cause);
    const names = [...new Set(affected.map(({ name }) => CONTENTS[name]))];
    if (names.length === 0) return [];
    return [`${words} ${names.length > MOST_NAMED ? 'data' : names.join(' and your ')}.`];
  });
  sentences.push('The original is set aside untouched, and defaults fill the gaps.');
  if (setAside.some(({ cause }) => cause === 'unavailable')) {
    sentences.push(
      'If it opens at a later start, it takes the place of any changes made meanwhile.',
    );
  }
  return sentences.join(' ');
}

import type { Vocabulary } from './vocabulary';

export const cs: Partial<Vocabulary> = {
  snooze: 'odložit',
  dismiss: 'zavřít, zastavit, vypnout, ukončit',
  pause: 'pozastavit',
  resume: 'obnovit, pokračovat, spustit',
  paused: 'pozastaven*',
  timesUp: 'vypršel',
  timer: 'časovač*',
  stopwatch: 'stopky',
  answer: 'přijmout',
  decline: 'odmítnout',
  hangUp: 'zavěsit',
  call: '*hovor',
  incoming: 'příchozí',
  screen: 'obrazovk*',
  recording: 'záznam, nahrávání',
};

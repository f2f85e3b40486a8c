import type { Vocabulary } from './vocabulary';

export const cs: Partial<Vocabulary> = {
  snooze: 'odložit',
  dismiss: 'zavřít, zastavit, vypnout, ukončit, zrušit, konec, ukončení, odmítnout',
  pause: 'pozastavit',
  resume: 'obnovit, pokračovat, spustit',
  paused: 'pozastaven*',
  timesUp: 'vypršel',
  timer: 'časovač*',
  stopwatch: 'stopky',
  answer: 'přijmout',
  decline: 'odmítnout, nepřijmout, zamítnout',
  hangUp: 'zavěsit',
  call: '*hovor, volání, hovoru',
  incoming: 'příchozí',
  screen: 'obrazovk*',
  recording: 'záznam, nahrávání',
};

import type { Vocabulary } from './vocabulary';

export const sv: Partial<Vocabulary> = {
  snooze: 'snooza, skjut upp',
  dismiss: 'stäng av, stoppa, avsluta, ignorera, avvisa, stäng, avfärda',
  pause: 'paus',
  resume: 'återuppta, fortsätt',
  paused: 'pausat*',
  timesUp: 'tiden är ute, löpt ut',
  stopwatch: 'stoppur',
  answer: 'svara, godkänn, acceptera, besvara',
  decline: 'avvisa, avböj, neka',
  hangUp: 'lägg på',
  call: '*samtal, *samtalet',
  incoming: 'inkommande',
  screen: 'skärm*',
  recording: 'spelar in, *inspelning',
  leadIn: 'om',
};

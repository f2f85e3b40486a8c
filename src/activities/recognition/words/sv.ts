import type { Vocabulary } from './vocabulary';

export const sv: Partial<Vocabulary> = {
  snooze: 'snooza',
  dismiss: 'stäng av, stoppa, avsluta, ignorera',
  resume: 'återuppta, fortsätt',
  paused: 'pausat*',
  timesUp: 'tiden är ute, löpt ut',
  stopwatch: 'stoppur',
  answer: 'svara, godkänn',
  decline: 'avvisa, avböj',
  hangUp: 'lägg på',
  call: '*samtal',
  screen: 'skärm*',
  recording: 'spelar in, *inspelning',
  leadIn: 'om',
};

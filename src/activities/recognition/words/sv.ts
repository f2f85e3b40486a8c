import type { Vocabulary } from './vocabulary';

export const sv: Partial<Vocabulary> = {
  snooze: 'snooza',
  dismiss: 'stäng av, stoppa, avsluta, ignorera',
  resume: 'återuppta, fortsätt',
  paused: 'pausat*',
  timesUp: 'tiden är ute, löpt ut',
  stopwatch: 'stoppur',
  answer: 'svara, godkänn, acceptera',
  decline: 'avvisa, avböj, neka',
  hangUp: 'lägg på',
  call: '*samtal, *samtalet',
  incoming: 'inkommande',
  screen: 'skärm*',
  recording: 'spelar in, *inspelning',
  leadIn: 'om',
};

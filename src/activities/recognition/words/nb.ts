import type { Vocabulary } from './vocabulary';

export const nb: Partial<Vocabulary> = {
  snooze: 'slumre',
  dismiss: 'slå av, avvis, avslutt',
  pause: 'sett på pause',
  resume: 'gjenoppta, fortsett',
  timesUp: 'tiden er ute, utløpt',
  timer: 'tidtaker*, tidsur',
  stopwatch: 'stoppeklokke',
  answer: 'svar, godta',
  decline: 'avslå, avvis',
  hangUp: 'legg på',
  call: '*samtale, *anrop',
  incoming: 'innkommende',
  screen: 'skjerm*',
  recording: 'spiller inn',
};

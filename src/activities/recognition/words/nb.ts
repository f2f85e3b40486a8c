import type { Vocabulary } from './vocabulary';

export const nb: Partial<Vocabulary> = {
  snooze: 'slumre',
  dismiss: 'slå av, avvis, avslutt, lukk, avbryt',
  pause: 'sett på pause',
  resume: 'gjenoppta, fortsett',
  timesUp: 'tiden er ute, utløpt',
  timer: 'tidtaker*, tidsur',
  stopwatch: 'stoppeklokke',
  answer: 'svar, godta, aksepter, ta imot',
  decline: 'avslå, avvis',
  hangUp: 'legg på',
  call: '*samtale, *anrop, samtalen',
  incoming: 'innkommende',
  screen: 'skjerm*',
  recording: 'spiller inn',
};

import type { Vocabulary } from './vocabulary';

export const hu: Partial<Vocabulary> = {
  snooze: 'szundi',
  dismiss: 'elvetés, leállítás*, elutasítás, befejezés*',
  pause: 'szünet, szüneteltetés',
  resume: 'folytatás, indítás',
  timesUp: 'lejárt',
  timer: 'időzítő*',
  stopwatch: 'stopperóra',
  hours: 'óra',
  minutes: 'perc',
  answer: 'fogadás, elfogadás, elfogad',
  decline: 'elutasítás, elutasít',
  call: '*hívás*',
  incoming: 'bejövő',
  screen: 'képernyő*',
  units: 'láb, mérföld',
};

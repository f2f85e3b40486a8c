import type { Vocabulary } from './vocabulary';

export const hu: Partial<Vocabulary> = {
  snooze: 'szundi',
  dismiss: 'elvetés, leállítás*, elutasítás, befejezés*',
  pause: 'szünet, szüneteltetés',
  resume: 'folytatás, indítás',
  timesUp: 'lejárt',
  timer: 'időzítő*',
  stopwatch: 'stopperóra',
  duration: 'perc',
  answer: 'fogadás, elfogadás',
  decline: 'elutasítás',
  call: '*hívás',
  screen: 'képernyő*',
  units: 'láb, mérföld',
};

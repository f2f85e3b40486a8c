import type { Vocabulary } from './vocabulary';

export const hu: Partial<Vocabulary> = {
  snooze: 'szundi',
  dismiss: 'elvetés, leállítás*, elutasítás, befejezés*, megállít*, leállít, állj',
  pause: 'szünet, szüneteltetés',
  resume: 'folytatás, indítás',
  timesUp: 'lejárt',
  timer: 'időzítő*',
  stopwatch: 'stopperóra',
  hours: 'óra',
  minutes: 'perc',
  answer: 'fogadás, elfogadás, elfogad, válasz',
  decline: 'elutasítás, elutasít, visszautasít*',
  hangUp: 'hívás vége, lerakás, hívás letétele',
  call: '*hívás*',
  incoming: 'bejövő',
  screen: 'képernyő*',
  units: 'láb, mérföld',
};

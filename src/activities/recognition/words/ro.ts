import type { Vocabulary } from './vocabulary';

export const ro: Partial<Vocabulary> = {
  snooze: 'amână*',
  dismiss: 'închideți, opriți, oprește, respinge, încheiați, oprire, închide, încheie',
  pause: 'întrerupeți, pauză',
  resume: 'reluați, porniți, continuă, reia, relua',
  timesUp: 'expirat',
  timer: 'temporizato*',
  stopwatch: 'cronometru',
  answer: 'răspunde*, accepta*',
  decline: 'respinge*, refuz*',
  call: 'apel, apelul',
  screen: 'ecranul*',
  recording: 'înregistr*',
  units: 'picioare',
};

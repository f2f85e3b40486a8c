import type { Vocabulary } from './vocabulary';

export const da: Partial<Vocabulary> = {
  snooze: 'udsæt, slumre, udskyd',
  dismiss: 'slå fra, afvis, afslut, annuller',
  pause: 'sæt på pause',
  resume: 'genoptag, fortsæt',
  timesUp: 'tiden er gået, udløbet',
  stopwatch: 'stopur',
  answer: 'svar, besvar, acceptere, accepter',
  decline: 'afvis',
  hangUp: 'læg på',
  call: '*opkald',
  incoming: 'indgående',
  screen: 'skærm*',
  recording: 'optager',
  units: 'fod',
};

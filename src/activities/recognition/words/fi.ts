import type { Vocabulary } from './vocabulary';

export const fi: Partial<Vocabulary> = {
  snooze: 'torkku, torkuta',
  dismiss: 'ohita, hylkää, pysäytä, lopeta, seis, päätä',
  pause: 'keskeytä, tauko',
  resume: 'jatka, käynnistä',
  paused: 'keskeytetty',
  timesUp: 'aika loppui, umpeutu*',
  timer: 'ajastin*',
  stopwatch: 'sekuntikello',
  answer: 'vastaa, hyväksy',
  decline: 'hylkää, kieltäydy',
  hangUp: 'katkaise puhelu',
  leave: 'katkaise',
  call: '*puhelu*',
  incoming: 'saapuva',
  screen: 'näytön',
  recording: 'tallenn*',
};

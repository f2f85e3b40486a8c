import type { Vocabulary } from './vocabulary';

export const pl: Partial<Vocabulary> = {
  snooze: 'drzemka, odłóż',
  dismiss: 'wyłącz, zatrzymaj, odrzuć, zakończ, anuluj',
  pause: 'wstrzymaj, pauza',
  resume: 'wznów',
  paused: 'wstrzyman*',
  timesUp: 'czas minął, upłynął',
  timer: 'minutnik*',
  stopwatch: 'stoper',
  hours: 'godz',
  minutes: 'minut*',
  answer: 'odbierz, zaakceptuj, akceptuj',
  decline: 'odrzuć',
  hangUp: 'zakończ rozmowę',
  leave: 'rozłącz',
  call: '*rozmow*, *połączeni*',
  incoming: 'przychodząc*',
  recording: 'nagrywanie',
  units: 'stopy, stóp',
  leadIn: 'za',
};

import type { Vocabulary } from './vocabulary';

export const pl: Partial<Vocabulary> = {
  snooze: 'drzemka, odłóż',
  dismiss: 'wyłącz, zatrzymaj, odrzuć, zakończ, anuluj, zamknij',
  pause: 'wstrzymaj, pauza',
  resume: 'wznów, kontynuuj',
  paused: 'wstrzyman*',
  timesUp: 'czas minął, upłynął',
  timer: 'minutnik*',
  stopwatch: 'stoper',
  hours: 'godz',
  minutes: 'minut*',
  answer: 'odbierz, zaakceptuj, akceptuj, przyjmij',
  decline: 'odrzuć',
  hangUp: 'zakończ rozmowę, rozłącz się',
  leave: 'rozłącz',
  call: '*rozmow*, *połączeni*',
  incoming: 'przychodząc*',
  recording: 'nagrywanie',
  units: 'stopy, stóp',
  leadIn: 'za',
};

import type { Vocabulary } from './vocabulary';

export const uk: Partial<Vocabulary> = {
  snooze: 'відкласти',
  dismiss: 'вимкнути, зупинити, відхилити, завершити, скасувати',
  pause: 'призупинити',
  resume: 'відновити, продовжити, почати',
  paused: 'призупинено',
  timesUp: 'час вийшов, час сплив',
  stopwatch: 'секундомір',
  duration: 'хв, год',
  answer: 'відповісти, прийняти, відповідь',
  decline: 'відхилити, скинути',
  call: '*виклик, *дзвінок',
  incoming: 'вхідний',
  screen: 'екран*',
};

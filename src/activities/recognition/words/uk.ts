import type { Vocabulary } from './vocabulary';

export const uk: Partial<Vocabulary> = {
  snooze: 'відкласти',
  dismiss: 'вимкнути, зупинити, відхилити, завершити, скасувати',
  pause: 'призупинити',
  resume: 'відновити, продовжити, почати',
  paused: 'призупинено',
  timesUp: 'час вийшов, час сплив',
  stopwatch: 'секундомір',
  hours: 'год',
  minutes: 'хв',
  answer: 'відповісти, прийняти, відповідь',
  decline: 'відхилити, скинути, відкинути',
  call: '*виклик, *дзвінок',
  incoming: 'вхідний',
  screen: 'екран*',
};

import type { Vocabulary } from './vocabulary';

export const el: Partial<Vocabulary> = {
  snooze: 'αναβολή',
  dismiss: 'παράβλεψη, διακοπή, απόρριψη, τερματισμός',
  pause: 'παύση',
  resume: 'συνέχιση, εκκίνηση',
  timesUp: 'τελειώσει, έληξ*',
  duration: 'λεπτ*',
  answer: 'απάντηση, αποδοχή',
  decline: 'απόρριψη',
  call: '*κλήση*',
  screen: 'οθόνη*',
  recording: 'εγγραφή',
  units: 'μ, μ., χλμ, χλμ.',
};

import type { Vocabulary } from './vocabulary';

export const el: Partial<Vocabulary> = {
  snooze: 'αναβολή',
  dismiss: 'παράβλεψη, διακοπή, απόρριψη, τερματισμός, αποβολή, σταματήστε, τέλος, λήξη, στοπ',
  pause: 'παύση',
  resume: 'συνέχιση, εκκίνηση, συνέχεια',
  timesUp: 'τελειώσει, έληξ*',
  minutes: 'λεπτ*',
  answer: 'απάντηση, αποδοχή',
  decline: 'απόρριψη',
  call: '*κλήση*',
  incoming: 'εισερχόμενη',
  screen: 'οθόνη*',
  recording: 'εγγραφή',
  units: 'μ, μ., χλμ, χλμ.',
};

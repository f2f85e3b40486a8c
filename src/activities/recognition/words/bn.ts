import type { Vocabulary } from './vocabulary';

export const bn: Partial<Vocabulary> = {
  snooze: 'স্নুজ',
  dismiss: 'খারিজ, থামান, বন্ধ করুন',
  pause: 'বিরাম দিন',
  resume: 'পুনঃসূচনা, শুরু করুন',
  timesUp: 'সময় শেষ',
  timer: 'টাইমার*',
  stopwatch: 'স্টপওয়াচ',
  minutes: 'মিনিট',
  answer: 'উত্তর, স্বীকার',
  decline: 'প্রত্যাখ্যান',
  hangUp: 'কল নামিয়ে রাখুন',
  call: 'কল',
  incoming: 'ইনকামিং',
  screen: 'স্ক্রিন',
  recording: 'রেকর্ড*',
  units: 'মি, কিমি, মিটার',
};

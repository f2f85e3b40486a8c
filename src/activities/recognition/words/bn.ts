import type { Vocabulary } from './vocabulary';

export const bn: Partial<Vocabulary> = {
  snooze: 'স্নুজ',
  dismiss: 'খারিজ, থামান, বন্ধ করুন, বাতিল, থামুন, শেষ',
  pause: 'বিরাম দিন, বিরতি',
  resume: 'পুনঃসূচনা, শুরু করুন',
  timesUp: 'সময় শেষ',
  timer: 'টাইমার*',
  stopwatch: 'স্টপওয়াচ',
  minutes: 'মিনিট',
  answer: 'উত্তর, স্বীকার, গ্রহণ',
  decline: 'প্রত্যাখ্যান',
  hangUp: 'কল নামিয়ে রাখুন, কল কেটে দিন',
  call: 'কল',
  incoming: 'ইনকামিং',
  filler: 'করুন',
  screen: 'স্ক্রিন',
  recording: 'রেকর্ড*',
  units: 'মি, কিমি, মিটার',
};

import type { Vocabulary } from './vocabulary';

export const fa: Partial<Vocabulary> = {
  snooze: 'تعویق, چرت, واپساندن, عقب انداختن',
  dismiss: 'رد کردن, توقف, ایست, پایان, خاتمه, ردکردن',
  pause: 'مکث, درنگ, توقف موقت',
  resume: 'ازسرگیری, از سرگیری, ادامه, شروع',
  timesUp: 'وقت تمام',
  timer: 'تایمر*',
  stopwatch: 'کرونومتر',
  minutes: 'دقیقه',
  answer: 'پاسخ, پذیرفتن, پذیرش, جواب دادن',
  decline: 'نپذیرفتن, رد کردن, رد تماس, =رد, ردکردن',
  hangUp: 'قطع تماس',
  call: 'تماس',
  incoming: 'ورودی',
  screen: 'صفحه',
  recording: 'ضبط',
  units: 'متر, کیلومتر',
};

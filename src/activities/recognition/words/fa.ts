import type { Vocabulary } from './vocabulary';

export const fa: Partial<Vocabulary> = {
  snooze: 'تعویق, چرت, واپساندن',
  dismiss: 'رد کردن, توقف, ایست',
  pause: 'مکث, درنگ',
  resume: 'ازسرگیری, از سرگیری, ادامه, شروع',
  timesUp: 'وقت تمام',
  timer: 'تایمر*',
  stopwatch: 'کرونومتر',
  minutes: 'دقیقه',
  answer: 'پاسخ, پذیرفتن',
  decline: 'نپذیرفتن, رد کردن, رد تماس, =رد',
  hangUp: 'قطع تماس',
  call: 'تماس',
  incoming: 'ورودی',
  screen: 'صفحه',
  recording: 'ضبط',
  units: 'متر, کیلومتر',
};

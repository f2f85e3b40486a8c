import type { Vocabulary } from './vocabulary';

export const he: Partial<Vocabulary> = {
  snooze: 'נודניק',
  dismiss: 'עצור, עצירה, התעלמות, ביטול, סגירה, הפסק, עצירת',
  pause: 'השהה, השהיה',
  resume: 'המשך, התחל',
  timesUp: 'נגמר הזמן, הזמן עבר',
  timer: '*טיימר*',
  stopwatch: 'שעון עצר',
  minutes: 'דקה, דקות, דק',
  answer: 'ענה, מענה, קבל',
  decline: 'דחה, דחייה',
  hangUp: 'סיום שיחה',
  leave: 'נתק, ניתוק',
  call: 'שיחה, שיחת',
  incoming: 'נכנסת',
  screen: '*מסך',
  recording: 'מוקלט, הקלט*',
  units: 'מ׳, מ\', ק״מ, ק"מ, מטר, רגל, מייל',
};

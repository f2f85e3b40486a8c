import type { Vocabulary } from './vocabulary';

export const he: Partial<Vocabulary> = {
  snooze: 'נודניק, נמנום',
  dismiss: 'עצור, עצירה, התעלמות, ביטול, סגירה, הפסק, עצירת, סגור, סיום, סיים, שמענו אותך',
  pause: 'השהה, השהיה',
  resume: 'המשך, התחל, להמשיך, חידוש',
  timesUp: 'נגמר הזמן, הזמן עבר',
  timer: '*טיימר*',
  stopwatch: 'שעון עצר',
  minutes: 'דקה, דקות, דק',
  answer: 'ענה, מענה, קבל, לקבל, אשר, קבלה',
  decline: 'דחה, דחייה, דחיה, לדחות, סרב',
  hangUp: 'סיום שיחה',
  leave: 'נתק, ניתוק',
  call: 'שיחה, שיחת, השיחה',
  incoming: 'נכנסת',
  screen: '*מסך',
  recording: 'מוקלט, הקלט*',
  units: 'מ׳, מ\', ק״מ, ק"מ, מטר, רגל, מייל',
};

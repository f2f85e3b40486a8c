import type { Vocabulary } from './vocabulary';

export const th: Partial<Vocabulary> = {
  snooze: 'ปิดเสียงเตือนชั่วคราว, เลื่อน',
  dismiss: 'ปิด, หยุด',
  pause: 'หยุดชั่วคราว',
  resume: 'ดำเนินการต่อ, เริ่มต้น',
  timesUp: 'หมดเวลา',
  timer: 'ตัวจับเวลา',
  stopwatch: 'นาฬิกาจับเวลา',
  minutes: 'นาที',
  answer: 'รับสาย, ยอมรับ',
  decline: 'ปฏิเสธ',
  hangUp: 'วางสาย',
  call: 'สายเรียกเข้า, โทร',
  incoming: 'สายเรียกเข้า',
  screen: 'หน้าจอ',
  recording: 'บันทึก',
  units: 'ม., กม., เมตร, กิโลเมตร',
};

import type { Vocabulary } from './vocabulary';

export const th: Partial<Vocabulary> = {
  snooze: 'ปิดเสียงเตือนชั่วคราว, เลื่อน',
  dismiss: 'ปิด, หยุด, ยกเลิก, สิ้นสุด',
  pause: 'หยุดชั่วคราว, หยุดพัก',
  resume: 'ดำเนินการต่อ, เริ่มต้น, ทำต่อ',
  timesUp: 'หมดเวลา',
  timer: 'ตัวจับเวลา',
  stopwatch: 'นาฬิกาจับเวลา',
  minutes: 'นาที',
  answer: 'รับสาย, ยอมรับ, =รับ',
  decline: 'ปฏิเสธ',
  hangUp: 'วางสาย',
  call: 'สายเรียกเข้า, โทร, การโทร',
  incoming: 'สายเรียกเข้า',
  screen: 'หน้าจอ',
  recording: 'บันทึก',
  units: 'ม., กม., เมตร, กิโลเมตร',
};

import type { Vocabulary } from './vocabulary';

export const vi: Partial<Vocabulary> = {
  snooze: 'báo lại, ngủ nướng',
  dismiss: 'loại bỏ, bỏ qua, dừng, tắt, kết thúc',
  pause: 'tạm dừng',
  resume: 'tiếp tục, bắt đầu',
  paused: 'đã tạm dừng',
  timesUp: 'hết giờ, hết thời gian',
  timer: 'hẹn giờ',
  stopwatch: 'bấm giờ',
  minutes: 'phút',
  answer: 'trả lời, chấp nhận, đồng ý',
  decline: 'từ chối',
  hangUp: 'cúp máy',
  call: 'cuộc gọi',
  incoming: 'gọi đến',
  screen: 'màn hình',
  recording: 'ghi',
};

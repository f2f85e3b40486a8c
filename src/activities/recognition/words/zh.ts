import type { Vocabulary } from './vocabulary';

/** Simplified and traditional. */
export const zh: Vocabulary = {
  snooze:
    '=暂停, =暫停, 贪睡, 貪睡, 延迟, 延遲, 延后, 延後, 稍后, 稍後, 小睡, 再响, 推迟, 打盹, 延时, 延時, 晚點提醒',
  dismiss: '关闭, 關閉, 停止, 取消, 解除, 忽略, 结束, 結束, 终止',
  pause: '暂停, 暫停',
  resume: '继续, 繼續, 恢复, 恢復, 开始, 開始',
  paused: '已暂停, 已暫停',
  timesUp: '时间到, 時間到, 结束, 結束, 到期, 已完成',
  timer: '定时器, 定時器, 计时器, 計時器, 倒计时, 倒數',
  stopwatch: '秒表, 秒錶, 碼表, 碼錶',
  alarm: '闹钟, 鬧鐘, 响铃',
  notDue: '预定, 預定, 即将, 即將, 错过, 錯過, 将于, 延後到',
  until: '上午, 下午',
  hours: '小时, 小時',
  minutes: '分钟, 分鐘, 分',
  seconds: '=秒',
  answer: '接听, 接聽, 接受, 应答, 加入',
  decline: '拒绝, 拒絕, 拒接, 回絕',
  hangUp: '挂断, 掛斷',
  leave: '离开, 離開, 退出, 断开连接',
  call: '通话, 通話, 来电, 來電, 电话, 電話, 呼叫, 语音聊天, 語音聊天, 会议, 會議',
  incoming: '来电, 來電, 呼入',
  callStatus: '当前, 正在, 进行中, 進行中, 保持, 保留, 拨号, 撥號, 通话中, 会议中, 會議中',
  callMedium: '语音, 語音, 视频, 視訊',
  callOver: '未接, 已结束, 已結束',
  filler: '的, 中',
  screen: '屏幕, 螢幕, 录屏, 錄屏',
  recording: '录制, 錄製, 录屏, 錄屏, 錄影, 录像',
  sound: '录音, 錄音',
  units: '米, 公里, 千米, 公尺, 英尺, 英里, 呎, 哩, 码, 碼, 海里, 浬',
  leadIn: '后, 後, 前方, 处, 處',
  navigation: '导航, 導航, 导航中, 導航中',
  manoeuvre:
    '左转, 右转, 左轉, 右轉, 直行, 掉头, 迴轉, 靠左, 靠右, 环岛, 向左, 向右, 左前方, 右前方',
  tap: '点击, 點擊, 轻击, 点按, 轻触, 輕觸, 触摸',
};

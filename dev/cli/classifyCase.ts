import type { Reading } from '@/activities/recognition/reading';
import { recognise } from '@/activities/recognition/recognise';
import type { RawNotification } from '@/phone';

export interface Question {
  locale?: string;
  now: number;
  notification: RawNotification;
}

const PHONE = { ownPackage: 'app.eyot', defaultDialer: 'com.android.dialer', clockApps: [] };

/** What Eyot makes of one notification, on a phone that has named no clock apps. */
export function classifyCase({
  locale,
  now,
  notification,
}: Question): Reading & { canReply?: boolean } {
  const reading = recognise(notification, { ...PHONE, locale: locale ?? 'en', now });
  return reading.kind === 'notification'
    ? { ...reading, canReply: reading.reply !== null }
    : reading;
}

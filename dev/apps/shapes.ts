import type { PictureId, RawNotification } from '@/phone';

import { avatarOf } from './people';

/** One line of `cases/notifications.jsonl`: what a real app posts. */
export interface Shape {
  id: string;
  app: string;
  notification: RawNotification & { hasLargeIcon?: boolean };
  expect: { kind: string };
}

const TIME_FIELDS = ['postedAt', 'when', 'at', 'zeroAt'];

export function parseShapes(jsonLines: string): Shape[] {
  return jsonLines
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

function largeIconOf({ notification: { title, text, hasMediaSession }, expect }: Shape): PictureId {
  if (hasMediaSession) return 'cover:pines';
  if (expect.kind !== 'navigation') return avatarOf(title ?? '');
  return `arrow:${/left|right/.exec(`${title} ${text}`)?.[0] ?? 'straight'}`;
}

/** The shape as if it had been posted at `now`. */
export function shapeAt(shape: Shape, now: number): RawNotification {
  const shift = now - shape.notification.postedAt;
  const { hasLargeIcon, ...notification }: Shape['notification'] = JSON.parse(
    JSON.stringify(shape.notification),
    (field, value) => (TIME_FIELDS.includes(field) && value ? value + shift : value),
  );
  return hasLargeIcon ? { ...notification, largeIcon: largeIconOf(shape) } : notification;
}

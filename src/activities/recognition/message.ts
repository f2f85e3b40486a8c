import { cleanBody, cleanTitle } from '@/lib/text';
import type { RawNotification } from '@/phone';

import { othersOf } from './buttons';
import { stringOf } from './fields';
import type { MessageReading } from './reading';
import type { Shape } from './shape';

const SILENT_IMPORTANCE = 2;

export function bodyOf({ text, bigText }: RawNotification): string {
  return cleanBody(stringOf(text)) || cleanBody(stringOf(bigText));
}

/** Someone else wrote its title and text, so neither may be taken for a sign of anything. */
export function isCorrespondence({ template, category, urgent }: Shape): boolean {
  if (template === 'MessagingStyle') return category !== 'call';
  return !urgent && (category === 'msg' || category === 'email');
}

function replyOf({ buttons }: Shape): number | null {
  const typed = buttons.filter(({ takesText }) => takesText);
  const ref = (typed.find(({ replies }) => replies) ?? typed[0])?.ref;
  return typeof ref === 'number' ? ref : null;
}

export function readMessage(shape: Shape, raw: RawNotification): MessageReading | null {
  if (shape.ongoing || shape.endlessBar || shape.flags.includes('groupSummary')) return null;
  if (shape.importance <= SILENT_IMPORTANCE || raw.blockedByDnd) return null;

  const last = Array.isArray(raw.messages) ? raw.messages.at(-1) : undefined;
  const isOwnReply = Boolean(last) && typeof last?.sender !== 'string';
  if (isOwnReply) return null;

  const drawn = shape.viewTexts.map(({ text }) => text);
  const title = cleanTitle(stringOf(raw.conversationTitle)) || shape.title || drawn.shift();
  const text = cleanBody(stringOf(last?.text)) || bodyOf(raw) || cleanBody(drawn.join('\n'));
  if (!title && !text) return null;

  const sender = cleanTitle(last?.sender);
  return {
    kind: 'notification',
    title: title || shape.app || shape.packageName,
    text,
    sender: sender && sender !== title ? sender : null,
    reply: replyOf(shape),
    others: othersOf(shape),
  };
}

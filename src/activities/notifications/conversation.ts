import { cleanTitle } from '@/lib/text';
import type { RawMessage, RawNotification } from '@/phone';

const UNREAD_COUNT = /\s*[(（][^)）]*\p{Nd}[^)）]*[)）]$/u;

function messagesOf({ messages }: RawNotification): (RawMessage | undefined)[] {
  return Array.isArray(messages) ? messages : [];
}

function nameOf({ conversationTitle, title }: RawNotification): string {
  return cleanTitle(conversationTitle || title).replace(UNREAD_COUNT, '');
}

export function lastMessageOf(raw: RawNotification): RawMessage | undefined {
  return messagesOf(raw).at(-1);
}

/** It has the same name, or still holds the message that came last before. */
export function sameConversation(before: RawNotification, after: RawNotification): boolean {
  const last = lastMessageOf(before);
  const isLast = (message: RawMessage | undefined): boolean =>
    message?.sender === last?.sender && message?.text === last?.text && message?.at === last?.at;
  return nameOf(before) === nameOf(after) || (last !== undefined && messagesOf(after).some(isLast));
}

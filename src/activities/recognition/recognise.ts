import { cleanBody, cleanTitle } from '@/lib/text';
import type { RawNotification } from '@/phone';

import type { Reading, ReadingContext } from './reading';

/** Says what a notification is. */
export function recognise(raw: RawNotification, context: ReadingContext): Reading {
  const skipped = raw.flags?.some((flag) => flag === 'ongoing' || flag === 'groupSummary');
  if (skipped || raw.blockedByDnd || raw.packageName === context.ownPackage) {
    return { kind: 'ignore' };
  }
  const reply = raw.actions?.findIndex((action) => action.freeFormInput) ?? -1;
  return {
    kind: 'notification',
    title: cleanTitle(raw.conversationTitle ?? raw.title ?? raw.appLabel),
    text: cleanBody(raw.messages?.at(-1)?.text ?? raw.text ?? raw.bigText),
    sender: null,
    reply: reply < 0 ? null : reply,
    others: [],
  };
}

import type { Control } from '@/island/activity';
import { cut } from '@/lib/text';
import type { Phone } from '@/phone';

import { openControl, ownControls } from '../controls';
import type { Note } from './inbox';

export const REPLY_LIMIT = 5000;

const NOT_SENT = 'Couldn’t send — open app';
const TOO_LONG = `A reply holds ${REPLY_LIMIT.toLocaleString('en')} characters at most`;

function replyControl(phone: Phone, note: Note, action: number, onSent: () => void): Control {
  const control = { id: 'reply', label: 'Send' };
  const text = note.draft.trim();
  if (text === '') return { ...control, run: async () => {} };
  const refusal =
    note.atSource === 'replaced' ? NOT_SENT : cut(text, REPLY_LIMIT) !== text && TOO_LONG;
  if (refusal)
    return { ...control, failure: refusal, run: () => Promise.reject(new Error(refusal)) };
  return {
    ...control,
    run: () => phone.notifications.reply(note.raw.key, action, text).then(onSent),
    afterwards: 'dismiss',
    failure: NOT_SENT,
  };
}

export function noteControls(
  phone: Phone,
  note: Note,
  unlocked: boolean,
  clearDraft: () => void,
): Control[] {
  const { raw, reading, draft, atSource } = note;
  // Only sending or discarding may take a draft away.
  const afterwards = draft ? 'collapse' : 'dismiss';
  const open: Control = { ...openControl(phone, raw), afterwards };
  if (!unlocked) return [open];

  const controls = [open];
  if (reading.reply !== null)
    controls.unshift(replyControl(phone, note, reading.reply, clearDraft));
  if (draft) {
    const run = async (): Promise<void> => clearDraft();
    controls.push({ id: 'discard', label: 'Discard', run, afterwards: 'dismiss' });
  }
  const own = atSource === 'posted' ? ownControls(phone, raw.key, reading.others) : [];
  return [...controls, ...own.map((control): Control => ({ ...control, afterwards }))];
}

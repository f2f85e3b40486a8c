import type { Control } from '@/island/activity';
import { cut } from '@/lib/text';
import type { Phone } from '@/phone';

import { openControl, ownControls } from '../controls';
import type { Note } from './inbox';

export const REPLY_LIMIT = 5000;

function replyControl(phone: Phone, note: Note, action: number, onSent: () => void): Control {
  const control = { id: 'reply', label: 'Send' };
  const text = note.draft.trim();
  if (text === '') return { ...control, run: async () => {} };
  if (cut(text, REPLY_LIMIT) !== text) {
    const failure = `A reply holds ${REPLY_LIMIT.toLocaleString('en')} characters at most`;
    return { ...control, failure, run: () => Promise.reject(new RangeError(failure)) };
  }
  return {
    ...control,
    run: () => phone.notifications.reply(note.raw.key, action, text).then(onSent),
    afterwards: 'dismiss',
    failure: 'Couldn’t send — open app',
  };
}

export function noteControls(
  phone: Phone,
  note: Note,
  unlocked: boolean,
  clearDraft: () => void,
): Control[] {
  const { raw, reading, draft, cleared } = note;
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
  const own = cleared ? [] : ownControls(phone, raw.key, reading.others);
  return [...controls, ...own.map((control): Control => ({ ...control, afterwards }))];
}

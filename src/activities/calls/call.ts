import type { Control } from '@/island/activity';
import type { CallVerb, Phone } from '@/phone';

import { firstThatWorks, openControl, ownControls } from '../controls';
import type { Posted } from '../feed';
import type { CallReading } from '../recognition/reading';

export interface Call extends Posted<CallReading> {
  /** Null while it rings. */
  startedAt: number | null;
}

export function trackCall({ raw, reading, app }: Posted, before: Call | undefined): Call | null {
  if (reading.kind !== 'call') return null;
  const startedAt = reading.startedAt ?? before?.startedAt ?? raw.postedAt;
  return { raw, reading, app, startedAt: reading.state === 'active' ? startedAt : null };
}

const VERBS: Record<CallVerb, { label: string; failure: string }> = {
  decline: { label: 'Decline', failure: 'Couldn’t decline the call' },
  answer: { label: 'Answer', failure: 'Couldn’t answer the call' },
  hangUp: { label: 'Hang up', failure: 'Couldn’t hang up' },
};

/** Telecom cannot name a call, so `byTelecom` holds only for the dialer's one and only call. */
export function callControls(phone: Phone, { raw, reading }: Call, byTelecom: boolean): Control[] {
  function control(verb: CallVerb): Control[] {
    const action = reading[verb];
    // A call that is being screened has no intent to decline, only one to hang up.
    const intent = verb === 'decline' && raw.callType === 'screening' ? 'hangUp' : verb;
    const run = firstThatWorks(
      byTelecom && (() => (verb === 'answer' ? phone.calls.answer() : phone.calls.end())),
      Boolean(raw.callType) && (() => phone.notifications.fireCallIntent(raw.key, intent)),
      action !== null && (() => phone.notifications.fireAction(raw.key, action)),
    );
    return run ? [{ id: verb, ...VERBS[verb], run }] : [];
  }

  const own = ownControls(phone, raw.key, reading.others);
  if (reading.state === 'active') return [...own, openControl(phone, raw), ...control('hangUp')];
  // No Open here: in some apps, opening a ringing call answers it.
  const known = [...control('decline'), ...control('answer')];
  return known.length === 2 ? known : [...own, ...known];
}

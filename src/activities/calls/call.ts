import type { Control } from '@/island/activity';
import type { Readable } from '@/lib/readable';
import { SECOND } from '@/lib/time';
import type { CallVerb, Clock, Phone } from '@/phone';

import { firstThatWorks, openControl, ownControls, type Command } from '../controls';
import { trackPosted, type Feed, type Posted } from '../feed';
import type { CallReading } from '../recognition/reading';

export interface Call extends Posted<CallReading> {
  /** Null while it rings. */
  startedAt: number | null;
  /** It rings in the place of an active call, which may well go on behind it. */
  waiting: boolean;
}

/** A dialer with one notification for all its calls cancels it just before a second call rings. */
const HANDOVER_MS = 2 * SECOND;

export function trackCalls(feed: Feed, clock: Clock): Readable<Call[]> {
  let lastActive: { key: string; at: number } | null = null;

  const live = trackPosted<Call>(feed, ({ raw, reading, app }, before) => {
    if (reading.kind !== 'call') return null;
    if (reading.state === 'active') {
      const startedAt = reading.startedAt ?? before?.startedAt ?? raw.postedAt;
      return { raw, reading, app, startedAt, waiting: false };
    }
    const waiting = before
      ? before.waiting || before.startedAt !== null
      : lastActive?.key === raw.key && clock.now() - lastActive.at < HANDOVER_MS;
    return { raw, reading, app, startedAt: null, waiting };
  });

  live.subscribe((_, earlier) => {
    const active = earlier.find(({ startedAt }) => startedAt !== null);
    if (active) lastActive = { key: active.raw.key, at: clock.now() };
  });
  return live;
}

const VERBS: Record<CallVerb, { label: string; failure: string }> = {
  decline: { label: 'Decline', failure: 'Couldn’t decline the call' },
  answer: { label: 'Answer', failure: 'Couldn’t answer the call' },
  hangUp: { label: 'Hang up', failure: 'Couldn’t hang up' },
};

/** Telecom cannot name a call, so `byTelecom` holds only for the dialer's one and only call. */
export function callControls(
  phone: Phone,
  { raw, reading }: Call,
  live: Readable<Call[]>,
  byTelecom: boolean,
): Control[] {
  function control(verb: CallVerb): Control[] {
    const action = reading[verb];
    // A call that is being screened has no intent to decline, only one to hang up.
    const intent = verb === 'decline' && raw.callType === 'screening' ? 'hangUp' : verb;

    // Telecom is slow to fail. By then the call may be answered, with Hang up where Answer was.
    const unlessOvertaken = (command: Command) => async (): Promise<void> => {
      const latest = live.getState().find((call) => call.raw.key === raw.key)?.reading;
      if (latest?.state === reading.state && latest[verb] === action) await command();
    };
    const run = firstThatWorks(
      byTelecom && (() => (verb === 'answer' ? phone.calls.answer() : phone.calls.end())),
      Boolean(raw.callType) &&
        unlessOvertaken(() => phone.notifications.fireCallIntent(raw.key, intent)),
      action !== null && unlessOvertaken(() => phone.notifications.fireAction(raw.key, action)),
    );
    return run ? [{ id: verb, ...VERBS[verb], run }] : [];
  }

  const own = ownControls(phone, raw.key, reading.others);
  if (reading.state === 'active') return [...own, openControl(phone, raw), ...control('hangUp')];
  // No Open here: in some apps, opening a ringing call answers it.
  const known = [...control('decline'), ...control('answer')];
  return known.length === 2 ? known : [...own, ...known];
}

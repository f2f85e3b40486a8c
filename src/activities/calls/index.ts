import type { Activity } from '@/island/activity';
import { watch } from '@/lib/readable';
import { cleanTitle } from '@/lib/text';
import { formatElapsed, nextBeat } from '@/lib/time';
import type { Contact, PictureId } from '@/phone';

import { inertControls } from '../controls';
import { trackPosted } from '../feed';
import type { ActivityModule } from '../module';
import { callControls, trackCalls, type Call } from './call';

export interface CallPayload {
  picture: PictureId | null;
  /** The caller's name, where it is known and is more than a number. */
  knownAs: string | null;
}

interface Caller extends CallPayload {
  title: string;
  number: string | null;
}

function namedCaller({ raw, reading, app }: Call, contact: Contact | null): Caller {
  const name = cleanTitle(contact?.name) || reading.name;
  const knownAs = /\p{L}/u.test(name) ? name : null;
  return {
    title: name || reading.number || app,
    number: knownAs && reading.number,
    picture: raw.callerPicture ?? contact?.picture ?? raw.largeIcon ?? null,
    knownAs,
  };
}

function unnamedCaller({ reading, app }: Call): Caller {
  const title = reading.number || reading.name || app;
  return { title, number: null, picture: null, knownAs: null };
}

function shown(
  app: string,
  { title, number, picture, knownAs }: Caller,
  startedAt: number | null,
): Omit<Activity<CallPayload>, 'id' | 'controls'> {
  const ringing = startedAt === null;
  return {
    kind: 'calls',
    priority: 100,
    ringing,
    payload: { picture, knownAs },
    wording: (now) => ({
      source: app,
      status: ringing ? 'Incoming call' : 'On a call',
      title,
      detail: number ?? undefined,
      value: ringing ? title : formatElapsed(now - startedAt),
    }),
    nextTickAt: (now) => (ringing ? null : nextBeat(startedAt, now)),
  };
}

export const calls: ActivityModule<CallPayload> = {
  switchedBy: 'calls',
  needs: 'notificationAccess',

  start({ phone, facts, stores, feed, own }, publish) {
    const live = trackCalls(feed, phone.clock);
    const silenced = trackPosted(feed, ({ raw, reading }) => {
      if (reading.kind !== 'ignore' || !raw.blockedByDnd) return null;
      const fromDialer = raw.packageName === facts.system.getState().defaultDialer;
      return raw.category === 'call' || (fromDialer && raw.flags?.includes('ongoing')) || null;
    });
    const contacts = new Map<string, Contact | null>();

    function contactFor(number: string): Contact | null {
      if (!contacts.has(number)) {
        contacts.set(number, null);
        const found = (contact: Contact | null): void => {
          contacts.set(number, contact);
          offer();
        };
        // Without an answer, the notification's own name stands.
        phone.calls.findContact(number).then(found, () => {});
      }
      return contacts.get(number) ?? null;
    }

    function activityOf(call: Call): Activity<CallPayload> {
      const { granted } = facts.access.getState();
      const { key, packageName } = call.raw;
      const { number, state } = call.reading;
      const fromDialer = packageName === facts.system.getState().defaultDialer;
      const alone = !call.waiting && live.getState().length + silenced.getState().length === 1;
      const mayLookUp = granted.contacts && stores.modules.getState().calls;
      const caller =
        fromDialer && !granted.contacts
          ? unnamedCaller(call)
          : namedCaller(call, number && mayLookUp ? contactFor(number) : null);
      return {
        ...shown(call.app, caller, call.startedAt),
        id: `call:${key}`,
        ruledBy: packageName,
        demandsAttention: state === 'ringing' && facts.foregroundApp.getState() !== packageName,
        controls: callControls(phone, call, live, fromDialer && alone && granted.phone),
      };
    }

    function offer(): void {
      if (live.getState().length === 0) contacts.clear();
      publish(live.getState().map(activityOf));
    }

    own(
      watch(
        [live, silenced, facts.access, facts.system, facts.foregroundApp, stores.modules],
        offer,
      ),
    );
  },

  preview: () => ({
    ...shown('Phone', { title: 'Caller', number: 'Mobile', picture: null, knownAs: null }, null),
    id: 'call:preview',
    controls: inertControls({ decline: 'Decline', answer: 'Answer' }),
  }),
};

import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { formatElapsed, SECOND } from '@/lib/time';

import type { Call } from '../../apps/calls';
import { avatarOf, NUMBERS } from '../../apps/people';
import { Picture } from '../../parts/Picture';
import { useDesk } from '../../parts/useDesk';
import { useNow } from '../../parts/useNow';
import { RoundButton } from '../RoundButton';

function CallScreen({ call }: { call: Call }): ReactNode {
  const { calls } = useDesk().apps;
  const now = useNow(SECOND);
  const { name, startedAt } = call;
  const ringing = startedAt === null;

  return (
    <div className="sheet centred call">
      <Picture id={avatarOf(name)} size={120} />
      <h1>{name}</h1>
      <time>{ringing ? 'Incoming call' : formatElapsed(now - startedAt)}</time>
      <div className="line spread">
        <RoundButton
          label={ringing ? 'Decline' : 'Hang up'}
          glyph="close"
          look="large red"
          onPress={() => calls.end(call)}
        />
        {ringing && (
          <RoundButton
            label="Answer"
            glyph="call"
            look="large green"
            onPress={() => calls.answer(call)}
          />
        )}
      </div>
    </div>
  );
}

export function DialerApp(): ReactNode {
  const { calls } = useDesk().apps;
  const call = useStore(calls.live).findLast(({ app }) => app === 'dialer');
  if (call) return <CallScreen call={call} />;

  return (
    <div className="sheet">
      <h1>Phone</h1>
      <ul className="tiles">
        {Object.entries(NUMBERS).map(([name, number]) => (
          <li key={name} className="tile">
            <Picture id={avatarOf(name)} size={44} />
            <span className="grow">
              {name}
              <small>{number}</small>
            </span>
            <RoundButton label={`Call ${name}`} glyph="call" onPress={() => calls.dial(name)} />
          </li>
        ))}
      </ul>
    </div>
  );
}

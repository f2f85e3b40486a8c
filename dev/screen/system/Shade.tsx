import { useSyncExternalStore, type ReactNode } from 'react';

import { appIconId, type RawNotification } from '@/phone';

import { Glyph } from '../../parts/Glyph';
import { Picture } from '../../parts/Picture';
import { useDesk, usePhoneState } from '../../parts/useDesk';
import { RoundButton } from '../RoundButton';

const MOST_SHOWN = 30;
const QUICK_SETTINGS = [
  { field: 'online', label: 'Internet', glyph: 'wifi' },
  { field: 'doNotDisturb', label: 'Do Not Disturb', glyph: 'remove-circle' },
  { field: 'batterySaver', label: 'Battery saver', glyph: 'leaf' },
  { field: 'landscape', label: 'Landscape', glyph: 'phone-landscape' },
] as const;

function Entry({ notification }: { notification: RawNotification }): ReactNode {
  const { sim, apps } = useDesk();
  const { key, packageName, appLabel, title, text, customView, actions, flags } = notification;
  const concealed = usePhoneState().locked && notification.visibility !== 'public';

  return (
    <li className="tile notification">
      <Picture id={appIconId(packageName)} size={36} />
      <div className="grow">
        <button onClick={() => apps.commands.emit({ type: 'open', key })}>
          <b>{(!concealed && title) || appLabel}</b>
          <small>
            {concealed
              ? 'Unlock to read'
              : (text ?? notification.subText ?? customView?.texts?.[0]?.text)}
          </small>
        </button>
        {!concealed &&
          actions?.map(({ title: label, freeFormInput }, action) => (
            <button
              key={action}
              className="action"
              onClick={() =>
                apps.commands.emit(
                  freeFormInput ? { type: 'open', key } : { type: 'action', key, action },
                )
              }
            >
              {label}
            </button>
          ))}
      </div>
      {!flags?.includes('ongoing') && (
        <RoundButton label="Clear" glyph="close" onPress={() => sim.remove(key)} />
      )}
    </li>
  );
}

export function NotificationList(): ReactNode {
  const { sim } = useDesk();
  const posted = useSyncExternalStore(sim.onShadeChange, sim.posted);
  return (
    <ul className="tiles notifications">
      {posted
        .slice(-MOST_SHOWN)
        .reverse()
        .map((notification) => (
          <Entry key={notification.key} notification={notification} />
        ))}
    </ul>
  );
}

export function Shade(): ReactNode {
  const { sim, apps } = useDesk();
  const state = usePhoneState();
  return (
    <section className="sheet shade" aria-label="Shade">
      <div className="quick-settings">
        {QUICK_SETTINGS.map(({ field, label, glyph }) => (
          <button
            key={field}
            className="tile"
            aria-pressed={state[field]}
            onClick={() => sim.set({ [field]: !state[field] })}
          >
            <Glyph name={glyph} />
            {label}
          </button>
        ))}
      </div>
      <NotificationList />
      <RoundButton label="Close the shade" glyph="chevron-up" onPress={apps.system.back} />
    </section>
  );
}

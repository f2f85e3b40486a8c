import { lazy, Suspense, useState, type ReactNode } from 'react';

import type { Runtime } from '@/runtime';

import { usePhoneState } from '../parts/useDesk';
import { insetsOf, screenOf } from '../phone/screen';
import { appOpen } from '../phone/state';

// The router reads the address as it loads, so a first link has to be in place before then.
const EyotActivity = lazy(async () => {
  const { process } = window.parent.desk;
  history.replaceState(null, '', process.getState().link);
  process.setState({ link: null });
  return { default: (await import('./EyotActivity')).EyotActivity };
});

/** As on Android, Eyot's screens do not exist until it is opened, and then outlive leaving it. */
export function EyotWindow({ starting }: { starting: Promise<Runtime> }): ReactNode {
  const state = usePhoneState();
  const open = appOpen(state);
  const [created, setCreated] = useState(open);
  if (open && !created) setCreated(true);

  return (
    <div className={open ? 'layer' : 'layer away'} data-testid="eyot-window" inert={!open}>
      <Suspense>
        {created && <EyotActivity starting={starting} {...insetsOf(screenOf(state))} />}
      </Suspense>
    </div>
  );
}

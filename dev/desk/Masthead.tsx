import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Runtime } from '@/runtime';

import { Glyph } from '../parts/Glyph';
import { useDesk } from '../parts/useDesk';
import { Action } from './controls';

function Guide({ runtime }: { runtime: Runtime }): ReactNode {
  const { sim, skipSetUp } = useDesk();
  const finished = useStore(runtime.stores.setup, (setup) => setup.finished);
  const state = useStore(runtime.island.scene, (scene) => scene.state);
  const framesNeeded = useStore(sim.window, (asked) => asked.framesNeeded);

  if (!finished) {
    return (
      <>
        <Glyph name="sparkles" />
        <p className="grow">
          Eyot has just been installed. Set it up on the phone, or grant everything at once.
        </p>
        <button className="chip primary" onClick={skipSetUp}>
          Skip set-up
        </button>
      </>
    );
  }

  return (
    <>
      <Glyph name="hand-left" />
      <p className="grow">
        <b>Hold</b> the island to expand, <b>tap</b> to open its app, <b>swipe</b> sideways to
        switch or up to collapse.
      </p>
      <samp>{state}</samp>
      <samp data-lit={framesNeeded} title="Whether the island is asking the phone for frames">
        frames {framesNeeded ? 'on' : 'off'}
      </samp>
    </>
  );
}

export function Masthead(): ReactNode {
  const { process, sim, openEyot, restart, clearData, installAfresh } = useDesk();
  const { runtime } = useStore(process);

  return (
    <header className="masthead">
      <div className="chips">
        <h1 className="grow">
          Eyot <span>on a simulated phone</span>
        </h1>
        <div className="chips">
          <Action label="Open Eyot" onPress={openEyot} />
          <Action label="Restart process" onPress={restart} />
          <Action
            label="Crash"
            onPress={() => sim.crash(new Error('Raised from the desk')).then(restart)}
          />
          <Action label="Clear data" onPress={clearData} />
          <Action label="Fresh install" onPress={installAfresh} />
        </div>
      </div>
      <div className="card line guide">
        {runtime ? <Guide runtime={runtime} /> : 'Starting Eyot…'}
      </div>
    </header>
  );
}

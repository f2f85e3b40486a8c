import { useEffect, useState, type ReactNode } from 'react';

import { useDesk } from '../parts/useDesk';
import { Panel } from './controls';

const MOST_SHOWN = 50;

export function CommandLog(): ReactNode {
  const { sim } = useDesk();
  const [latest, setLatest] = useState(() => sim.sent.slice(-MOST_SHOWN));
  useEffect(() => sim.onSent(() => setLatest(sim.sent.slice(-MOST_SHOWN))), [sim]);

  return (
    <Panel title="Commands from Eyot">
      <div className="log" role="log" tabIndex={0}>
        {latest.length === 0 && <p>None yet. Use a control on the island.</p>}
        <ol>
          {latest.map((words, index) => (
            <li key={index}>{words}</li>
          ))}
        </ol>
      </div>
    </Panel>
  );
}

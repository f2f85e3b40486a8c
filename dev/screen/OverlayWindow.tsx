import { useEffect, useRef, type ReactNode } from 'react';

import type { Runtime } from '@/runtime';
import { IslandRoot } from '@/runtime/IslandRoot';

import { useDesk } from '../parts/useDesk';
import { governWindow } from './windowRules';

export function OverlayWindow({ starting }: { starting: Promise<Runtime> }): ReactNode {
  const { sim } = useDesk();
  const surface = useRef<HTMLDivElement>(null);
  useEffect(() => governWindow(surface.current!, sim), [sim]);

  return (
    <div className="layer overlay-window" data-testid="overlay-window" ref={surface}>
      <IslandRoot starting={starting} />
    </div>
  );
}

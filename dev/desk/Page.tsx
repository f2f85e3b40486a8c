import type { ReactNode } from 'react';

import { useBundledFonts } from '@/theme/useBundledFonts';

import { useDesk } from '../parts/useDesk';
import { Handset, ScreenFrame } from './Handset';
import './page.css';

export function Page({ screenOnly }: { screenOnly: boolean }): ReactNode {
  const desk = useDesk();
  useBundledFonts();
  if (screenOnly) return <ScreenFrame />;
  return (
    <div className="page">
      <Handset />
      <main>
        <button onClick={desk.skipSetUp}>Skip set-up</button>
        <button onClick={() => desk.openEyot()}>Open Eyot</button>
      </main>
    </div>
  );
}

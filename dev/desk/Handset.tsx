import { useEffect, useRef, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { watch } from '@/lib/readable';

import { useDesk, usePhoneState } from '../parts/useDesk';
import { screenOf } from '../phone/screen';

const BEZEL = 10;
const MARGIN = 20;
const LARGEST_SHARE_OF_WIDTH = 0.5;

/** Holds one iframe for each life of Eyot's process, so that nothing of the last one survives. */
export function ScreenFrame(): ReactNode {
  const { process } = useDesk();
  const { width, height } = screenOf(usePhoneState());
  const holder = useRef<HTMLDivElement>(null);

  useEffect(() => {
    let shown: number | null = null;
    return watch([process], () => {
      const { id } = process.getState();
      if (id === shown) return;
      shown = id;
      const frame = Object.assign(document.createElement('iframe'), { title: 'Phone', src: '/' });
      holder.current?.replaceChildren(id === null ? '' : frame);
    });
  }, [process]);

  return <div className="screen-frame" ref={holder} style={{ width, height }} />;
}

export function Handset(): ReactNode {
  const room = useWindowDimensions();
  const screen = screenOf(usePhoneState());
  const width = screen.width + BEZEL * 2;
  const height = screen.height + BEZEL * 2;
  const scale = Math.min(
    1,
    (room.height - MARGIN * 2) / height,
    (room.width * LARGEST_SHARE_OF_WIDTH) / width,
  );
  // Playwright misplaces clicks under the `scale` property, and skips its check for a covering
  // element under any transform.
  const transform = scale < 1 ? `scale(${scale})` : undefined;

  return (
    <aside className="stand" data-turned={width > height} aria-label="Simulated phone">
      <div style={{ width: width * scale, height: height * scale }}>
        <div className="handset" style={{ padding: BEZEL, transform }}>
          <ScreenFrame />
        </div>
      </div>
    </aside>
  );
}

import type { Overlay, Phone, Unsubscribe } from '@/phone';

import { createFrameGate, type FrameGate, type RequestFrame } from './frameGate';
import { createWindowKeeper, type MakeRoom } from './windowKeeper';

/** One React root's say over the overlay window. */
interface IslandWindow {
  gate: FrameGate;
  makeRoom: MakeRoom;
  /** Once this is given up, what the root had under way cannot overrule the next root. */
  own(): Unsubscribe;
}

export function openIslandWindow(
  phone: Pick<Phone, 'overlay' | 'clock'>,
  requestFrame: RequestFrame,
): IslandWindow {
  let owned = true;
  const overlay: Overlay = {
    ...phone.overlay,
    setFramesNeeded: (needed) => (owned ? phone.overlay.setFramesNeeded(needed) : undefined),
    setArea: async (area) => (owned ? phone.overlay.setArea(area) : undefined),
  };
  const gate = createFrameGate({ overlay, clock: phone.clock }, requestFrame);
  return {
    gate,
    makeRoom: createWindowKeeper(overlay, gate),
    own() {
      owned = true;
      return () => {
        owned = false;
      };
    },
  };
}

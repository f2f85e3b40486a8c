import type { Overlay, OverlayArea, Rect } from '@/phone';

import { contains, union } from '../geometry/rect';
import type { FrameGate } from './frameGate';

/** Starts a morph of `motionMs` that will end in `area`, once there is room for it. */
export type MakeRoom = (area: OverlayArea | null, motionMs: number, start: () => void) => void;

/** Enlarges the window before the island grows, and shrinks it only after the island has. */
export function createWindowKeeper(overlay: Pick<Overlay, 'setArea'>, gate: FrameGate): MakeRoom {
  let asked: OverlayArea | null | undefined;
  let answer = Promise.resolve();
  /** What the window is known to show, whatever it is still working on. */
  let certain: Rect | null = null;
  /** It hid with the screen off, so its views still hold what they showed, private text included. */
  let stale = false;
  let moves = 0;

  function ask(area: OverlayArea | null): Promise<void> {
    if (JSON.stringify(area) === JSON.stringify(asked)) return answer;
    asked = area;
    if (!area || !certain) certain = null;
    else if (!contains(area.drawn, certain)) certain = null;
    answer = overlay.setArea(area).then(
      () => {
        if (asked === area) certain = area?.drawn ?? null;
      },
      () => {
        // The window is gone or refused; the next move asks again.
        if (asked === area) asked = undefined;
      },
    );
    return answer;
  }

  return async (area, motionMs, start) => {
    const move = ++moves;
    if (!area) stale = true;
    if (area && stale && asked === null) await gate.show();
    if (move !== moves) return;

    const before = motionMs > 0 ? asked?.drawn : undefined;
    const meanwhile = before
      ? { drawn: union(before, area?.drawn ?? before), touchable: area?.touchable ?? [] }
      : area;
    const enlarged = ask(meanwhile);
    if (area && !(certain && contains(certain, area.drawn))) await enlarged;
    if (move !== moves) return;
    start();
    const shown = await gate.show(motionMs);
    if (move !== moves) return;
    if (shown) stale = false;
    await ask(area);
  };
}

import { createStore } from 'zustand/vanilla';

import type { Readable } from '@/lib/readable';
import type { Overlay, OverlayArea } from '@/phone';

import type { Core } from './core';
import { record } from './records';
import { accessibilityConnected } from './state';

export interface WindowState {
  area: OverlayArea | null;
  framesNeeded: boolean;
  focusable: boolean;
}

export interface WindowControls {
  /** What Eyot has asked of the overlay window. */
  window: Readable<WindowState>;
  touchOutside(): void;
  /** False if the window has no focus, so that Back goes to the app beneath. */
  pressBack(): boolean;
}

const NEW_WINDOW: WindowState = { area: null, framesNeeded: true, focusable: false };

export function simulateOverlay(core: Core): { overlay: Overlay; controls: WindowControls } {
  const { state, clock, records } = core;
  const window = createStore(() => NEW_WINDOW);
  const outsideTouches = core.toProcess();
  const backPresses = core.toProcess();

  record(records.frameSpans, { from: clock.now(), to: null });
  window.subscribe(({ framesNeeded }) => {
    const last = records.frameSpans.at(-1)!;
    if (!framesNeeded) last.to ??= clock.now();
    else if (last.to !== null) record(records.frameSpans, { from: clock.now(), to: null });
  });
  core.processDied.subscribe(() => window.setState(NEW_WINDOW));

  return {
    overlay: {
      async setArea(area) {
        record(records.areas, area);
        window.setState({ area });
      },
      setFramesNeeded: (framesNeeded) => window.setState({ framesNeeded }),
      async setFocusable(focusable) {
        if (focusable) core.demand('focus');
        window.setState({ focusable });
      },
      openShade: () => core.send({ type: 'shade' }, accessibilityConnected(state.getState())),
      onOutsideTouch: outsideTouches.subscribe,
      onBack: backPresses.subscribe,
    },
    controls: {
      window,
      touchOutside: () => outsideTouches.emit(),
      pressBack() {
        const { focusable } = window.getState();
        if (focusable) backPresses.emit();
        return focusable;
      },
    },
  };
}

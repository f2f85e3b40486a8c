import { createContext, use, useLayoutEffect } from 'react';

import type { FrameGate } from './frameGate';

/** Null on Eyot's own screens, which always have frames. */
export const FrameGateContext = createContext<FrameGate | null>(null);

/** Holds frames until what this component has just rendered is on the screen. */
export function useFramesToShow(): void {
  const gate = use(FrameGateContext);
  useLayoutEffect(() => void gate?.show());
}

export function useFramesWhile(needed: boolean): void {
  const gate = use(FrameGateContext);
  useLayoutEffect(() => (needed ? gate?.hold() : undefined), [gate, needed]);
}

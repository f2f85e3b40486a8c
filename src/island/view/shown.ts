import { EMPTY_SCENE, type Scene } from '../scene';

/** The part of a scene that can be seen. `redDot` is on only if no activity in view shows its own. */
export type Shown = Omit<Scene, 'order'>;

/** Leaves out all that the state does not draw, so that a change to it costs no render. */
export function shownOf(scene: Scene): Shown {
  const { state, looping } = scene;
  const bare = state === 'hidden' || state === 'notch';
  const { order: _, ...shown } = bare ? { ...EMPTY_SCENE, state, looping } : scene;
  const bubble = state === 'compact' ? shown.bubble : null;
  return { ...shown, bubble, redDot: shown.redDot && !shown.front?.redDot && !bubble?.redDot };
}

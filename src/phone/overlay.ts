import type { Rect } from './device';
import type { Unsubscribe } from './source';

export interface OverlayArea {
  /** All that is drawn, glow included. The rest of the surface is clipped away. */
  drawn: Rect;
  /** What takes touches. Every other touch reaches the app beneath. */
  touchable: Rect[];
}

/** The window above every app. Its React surface is as large as the screen and never resizes. */
export interface Overlay {
  /** Settles once the window has the area. Null draws nothing and takes no touch. */
  setArea(area: OverlayArea | null): Promise<void>;
  /**
   * Nothing mounts or animates without frames, and they cost battery even when nothing moves.
   * They run from the start until this is first called, and briefly around each touch.
   */
  setFramesNeeded(needed: boolean): void;
  /** Typing needs window focus. Settles once the window has gained or given it up. */
  setFocusable(focusable: boolean): Promise<void>;
  openShade(): Promise<void>;
  onOutsideTouch(listener: () => void): Unsubscribe;
  /** Back was pressed while the window had focus. */
  onBack(listener: () => void): Unsubscribe;
}

import type { Activity, Control, PreviewLine } from './activity';

export type IslandState = 'hidden' | 'notch' | 'compact' | 'expanded';

/** All that the island shows at one moment. */
export interface Scene {
  state: IslandState;
  /** Does not depend on `state`: the bare notch and a hidden island draw none of it. */
  front: Activity | null;
  bubble: Activity | null;
  /** Every activity, highest first. */
  order: Activity[];
  /** The front activity's place among the cards that a swipe goes through. */
  pageIndex: number;
  pageCount: number;
  /** 1 or -1 when a swipe to the next or previous activity brought this one to the front. */
  turn: -1 | 0 | 1;
  previewLine: PreviewLine | null;
  redDot: boolean;
  /** What the front card says about a command that failed. */
  failure: string | null;
  /** The window has focus for a reply. */
  typing: boolean;
  /** Whether borders, the waveform and other looping motion may run. */
  looping: boolean;
}

export type Gesture =
  'hold' | 'tap' | 'bubble' | 'outside' | 'swipeLeft' | 'swipeRight' | 'swipeUp' | 'swipeDown';

/** All that the owner can do to the island. */
export interface IslandInput {
  gesture(gesture: Gesture): void;
  /** A card never collapses under a finger, and its delay starts again when the finger lifts. */
  setTouching(touching: boolean): void;
  /** Never rejects: a failure shows on the card. */
  press(activity: Activity, control: Control): Promise<void>;
  /** Settles once the window has gained or given up focus. */
  setTyping(typing: boolean): Promise<void>;
}

export const EMPTY_SCENE: Scene = {
  state: 'hidden',
  front: null,
  bubble: null,
  order: [],
  pageIndex: 0,
  pageCount: 0,
  turn: 0,
  previewLine: null,
  redDot: false,
  failure: null,
  typing: false,
  looping: false,
};

import type { ComponentType } from 'react';

import type { Rect } from '@/phone';

import type { Activity, Wording } from '../activity';

interface ActivityProps<Payload> {
  activity: Activity<Payload>;
  wording: Wording;
  /** Moves on at each of the activity's ticks. */
  now: number;
}

export interface CardProps<Payload> extends ActivityProps<Payload> {
  /** The card has no room for a large value or a button beside its title. */
  narrow: boolean;
}

export interface Slot {
  /** Whatever is wider is cut off. */
  width: number;
  /** The side of a picture that suits it: 24 on the default island. */
  size: number;
}

export interface SlotProps<Payload> extends ActivityProps<Payload> {
  slot: Slot;
  /** The activity's own preview line is showing under the slot. */
  announced?: boolean;
}

export interface TrailingProps<Payload> extends SlotProps<Payload> {
  /** An off-centre camera makes the two slots differ in width. */
  leadingSlot: Slot;
}

/** What the shell paints for an activity on the island's one canvas, in the colours of its art. */
interface Scenery<Payload> {
  /** Where the waveform stands in the trailing slot, from the slot's right edge and middle. */
  waveformInSlot(slot: Slot): Rect;
  /** Where it stands in the card, from the top right corner inside the padding. */
  waveformInCard: Rect;
  isPlaying(activity: Activity<Payload>): boolean;
}

/** How one kind of activity is drawn. The shell lays each view out, so most return a fragment. */
export interface ActivityViews<Payload> {
  /** A row left of the camera. */
  Leading: ComponentType<SlotProps<Payload>>;
  /** A row right of the camera, ending at the island's end. */
  Trailing?: ComponentType<TrailingProps<Payload>>;
  /** One picture of the slot's size. */
  Bubble: ComponentType<SlotProps<Payload>>;
  /** A column under the card's top row. */
  Card: ComponentType<CardProps<Payload>>;
  /** Gives the card a blurred backdrop, and the card and the trailing slot a waveform. */
  scenery?: Scenery<Payload>;
}

import { createContext } from 'react';
import type { DerivedValue } from 'react-native-reanimated';
import type { StoreApi } from 'zustand/vanilla';

import type { Rect } from '@/phone';

export interface Waveform {
  /** From the top right corner of the outline that it was laid out in. */
  rect: Rect;
  playing: boolean;
}

export interface Backdrop {
  cardWidth: number;
  /** How far down the island keeps its own colour, for the camera's sake. */
  plainTop: number;
}

/** The part of a painting that eases from one track to the next. */
export interface Mood {
  red: number;
  green: number;
  blue: number;
  /** 1 while it plays, 0 when paused. */
  energy: number;
}

/** What one activity's view adds to the island's canvas. */
export interface Painting {
  on: 'pill' | 'bubble';
  leaving: boolean;
  opacity: DerivedValue<number>;
  shift: DerivedValue<number>;
  /** Whether the mood's colour comes from the art. */
  tinted: boolean;
  mood: DerivedValue<Mood>;
  progress: number | null;
  waveform: Waveform | null;
  backdrop: Backdrop | null;
  backdropPixels: DerivedValue<number[]>;
}

export const PaintingsContext = createContext<StoreApi<Painting[]> | null>(null);

import { createContext, use, useEffect, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import type { Rect } from '@/phone';
import { useRuntime } from '@/runtime/useRuntime';

import type { Activity } from '../activity';
import { resisted, type Shape } from '../geometry/pose';
import { rightOf } from '../geometry/rect';
import { followTicks, nextTickOf } from '../motion/ticks';
import { useFramesToShow } from '../motion/useFrames';
import { useFade } from './Crossfade';
import { useIslandInput } from './useIsland';

/** What the shell tells the faces inside it. */
export interface Shell {
  shape: DerivedValue<Shape>;
  pullX: DerivedValue<number>;
  /** Whether the border fills with an activity's progress. */
  showsProgress: boolean;
}

export const ShellContext = createContext<Shell | null>(null);

export function useShell(): Shell {
  const shell = use(ShellContext);
  if (!shell) throw new Error('A face belongs in an island.');
  return shell;
}

/** How far a face stands aside, at most `travel`: after a finger, or as the page turns. */
export function useShift(travel: number): DerivedValue<number> {
  const { pullX } = useShell();
  const { opacity, side } = useFade();
  return useDerivedValue(() => {
    const present = opacity.get();
    return resisted(pullX.get(), travel) * present + side * travel * (1 - present);
  });
}

/** Names a part of the real island for tests, unless it is on its way out. */
export function useTestId(name: string): string | undefined {
  const { leaving } = useFade();
  return useIslandInput() && !leaving ? name : undefined;
}

interface Moment {
  now: number;
  /** Null unless the border shows it. */
  progress: number | null;
}

/** The time of an activity's latest tick. A preview stands still. */
export function useMoment(activity: Activity, expanded: boolean): Moment {
  const { clock } = useRuntime().phone;
  const { showsProgress } = useShell();
  const { leaving } = useFade();
  const ticking = useIslandInput() !== null && !leaving;
  const [{ of, since }, setUpdate] = useState(() => ({ of: activity, since: clock.now() }));
  const [now, setNow] = useState(since);
  if (of !== activity) {
    const updatedAt = clock.now();
    setUpdate({ of: activity, since: updatedAt });
    setNow(updatedAt);
  }

  useEffect(() => {
    if (!ticking) return;
    return followTicks(clock, since, (at) => nextTickOf(of, at, expanded, showsProgress), setNow);
  }, [clock, of, since, ticking, expanded, showsProgress]);
  useFramesToShow();
  return { now, progress: showsProgress ? (activity.progress?.(now) ?? null) : null };
}

/** Places a part at a fixed size against one edge of the shape, so that it rides on that edge. */
export function pinned(part: Rect, outline: Rect, edge: 'left' | 'right' | 'centre'): ViewStyle {
  const { width, height } = part;
  const sideways = {
    left: { left: part.x - outline.x },
    right: { right: rightOf(outline) - rightOf(part) },
    centre: { left: '50%', marginLeft: -width / 2 },
  } as const;
  return { position: 'absolute', top: part.y - outline.y, width, height, ...sideways[edge] };
}

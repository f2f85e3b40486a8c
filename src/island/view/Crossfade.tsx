import { createContext, use, useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';

import { useRuntime } from '@/runtime/useRuntime';

import { FrameGateContext, useFramesToShow } from '../motion/useFrames';
import { useMotionMs } from '../motion/useMotionMs';

/** What leaves is nearly gone before what arrives can be read, so that the two never muddle. */
const ARRIVING = { ms: 280, easing: Easing.bezier(0.62, 0.12, 0.25, 1) };
const LEAVING = { ms: 110, easing: Easing.bezier(0.25, 0.5, 0.5, 1) };
const MOST_LEAVING = 2;

export interface Fade {
  opacity: DerivedValue<number>;
  leaving: boolean;
  /** The side that it slides in from or out to: -1 left, 1 right, 0 neither. */
  side: number;
}

const FadeContext = createContext<Fade | null>(null);

export function useFade(): Fade {
  const fade = use(FadeContext);
  if (!fade) throw new Error('The island’s content belongs in a Crossfade.');
  return fade;
}

function Fading({ leaving, side, children }: Omit<Fade, 'opacity'> & Content): ReactNode {
  const gate = use(FrameGateContext);
  const { ms, easing } = leaving ? LEAVING : ARRIVING;
  const duration = useMotionMs(ms);
  const opacity = useSharedValue(duration > 0 ? 0 : 1);
  useLayoutEffect(() => {
    const config = { duration, easing, reduceMotion: ReduceMotion.Never };
    opacity.set(withTiming(leaving ? 0 : 1, config));
    void gate?.show(duration);
  }, [gate, opacity, leaving, duration, easing]);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View aria-hidden={leaving} style={[leaving ? styles.leaving : styles.layer, style]}>
      <FadeContext value={{ opacity, leaving, side }}>{children}</FadeContext>
    </Animated.View>
  );
}

interface Content {
  children: ReactNode;
}

interface CrossfadeProps extends Content {
  /** Content under a new id fades in while the last fades out as it was. Null is no content. */
  id: string | null;
  /** 1 if the new content is the next page, -1 if the previous. */
  turn?: number;
}

export function Crossfade({ id, turn = 0, children }: CrossfadeProps): ReactNode {
  const { clock } = useRuntime().phone;
  const leavingMs = useMotionMs(LEAVING.ms);
  const [last, setLast] = useState({ id, children });
  const [leaving, setLeaving] = useState<(typeof last)[]>([]);
  if (last.id !== id || last.children !== children) setLast({ id, children });
  if (last.id !== id) {
    const others = [...leaving, last].filter((each) => each.id !== null && each.id !== id);
    setLeaving(leavingMs > 0 ? others.slice(-MOST_LEAVING) : []);
  }
  useEffect(() => {
    if (leaving.length > 0)
      return clock.schedule(clock.now() + leavingMs * 3, () => setLeaving([]));
  }, [clock, leaving, leavingMs]);
  useFramesToShow();

  const layers = [...leaving.filter((each) => each.id !== id), { id, children }];
  return layers.map(
    (layer) =>
      layer.id !== null && (
        <Fading key={layer.id} leaving={layer.id !== id} side={layer.id === id ? turn : -turn}>
          {layer.children}
        </Fading>
      ),
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  leaving: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});

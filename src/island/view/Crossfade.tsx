import {
  createContext,
  use,
  useEffectEvent,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { FrameGateContext, useFramesToShow } from '../motion/useFrames';
import { useMotionMs } from '../motion/useMotionMs';
import { LockedContext } from './useIsland';

/** What leaves is nearly gone before what arrives can be read, so that the two never muddle. */
const ARRIVING = { ms: 280, easing: Easing.bezier(0.62, 0.12, 0.25, 1) };
const LEAVING = { ms: 110, easing: Easing.bezier(0.25, 0.5, 0.5, 1) };
const MOST_LEAVING = 2;

interface Fade {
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

interface FadingProps extends Omit<Fade, 'opacity'> {
  onGone(): void;
  children: ReactNode;
}

function fadeTo(target: number, duration: number, onEnd: () => void): number {
  const { easing } = target === 0 ? LEAVING : ARRIVING;
  return withTiming(target, { duration, easing, reduceMotion: ReduceMotion.Never }, (finished) => {
    if (finished) scheduleOnRN(onEnd);
  });
}

function Fading({ leaving, side, onGone, children }: FadingProps): ReactNode {
  const gate = use(FrameGateContext);
  const duration = useMotionMs(leaving ? LEAVING.ms : ARRIVING.ms);
  const opacity = useSharedValue(duration > 0 ? 0 : 1);
  const gone = useEffectEvent(onGone);
  useLayoutEffect(() => {
    opacity.set(fadeTo(leaving ? 0 : 1, duration, () => leaving && gone()));
    void gate?.show(duration);
  }, [gate, opacity, leaving, duration]);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View aria-hidden={leaving} style={[leaving ? styles.leaving : styles.layer, style]}>
      <FadeContext value={{ opacity, leaving, side }}>{children}</FadeContext>
    </Animated.View>
  );
}

interface CrossfadeProps {
  /** Content under a new id fades in while the last fades out as it was. Null is no content. */
  id: string | null;
  /** 1 if the new content is the next page, -1 if the previous. */
  turn?: number;
  children: ReactNode;
}

export function Crossfade({ id, turn = 0, children }: CrossfadeProps): ReactNode {
  const leavingMs = useMotionMs(LEAVING.ms);
  const locked = use(LockedContext);
  const [wasLocked, setWasLocked] = useState(locked);
  const [last, setLast] = useState({ id, children });
  const [leaving, setLeaving] = useState<(typeof last)[]>([]);
  if (last.id !== id || last.children !== children) setLast({ id, children });
  if (last.id !== id) {
    const others = [...leaving, last].filter((each) => each.id !== null && each.id !== id);
    setLeaving(leavingMs > 0 ? others.slice(-MOST_LEAVING) : []);
  }
  if (locked !== wasLocked) {
    setWasLocked(locked);
    // Layers rendered before the lock may be private, so they unmount without a fade.
    if (locked) setLeaving([]);
  }
  useFramesToShow();

  const layers = [...leaving.filter((each) => each.id !== id), { id, children }];
  return layers.map(
    (layer) =>
      layer.id !== null && (
        <Fading
          key={layer.id}
          leaving={layer.id !== id}
          side={layer.id === id ? turn : -turn}
          onGone={() => setLeaving((all) => all.filter((each) => each.id !== layer.id))}
        >
          {layer.children}
        </Fading>
      ),
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'auto' },
  leaving: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});

import { use, useEffectEvent, useLayoutEffect, useRef } from 'react';
import {
  Easing,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { clamp } from '@/lib/numbers';

import { FrameGateContext } from './useFrames';
import { MORPH_MS, useMotionMs } from './useMotionMs';

const EASE_OUT = Easing.bezier(0.24, 0.66, 0.16, 1);
/**
 * After a slow render, the first frame's timestamp predates the start of the animation. Without
 * this lower bound, that frame would show no change.
 */
const MIN_PROGRESS = 0.04;

/** Ease-out with no bounce. The phone's facts decide about reduced motion, through `duration`. */
export function easeTo(target: number, duration: number): number {
  'worklet';
  if (duration === 0) return target;
  return withTiming(target, { duration, easing: EASE_OUT, reduceMotion: ReduceMotion.Never });
}

/** An array or a record of numbers. */
type Numbers<Value> = number[] | Record<keyof Value, number>;

interface Span<Value> {
  from: Value;
  to: Value;
}

function interpolateSpan<Value extends Numbers<Value>>(span: Span<Value>, progress: number): Value {
  'worklet';
  const remaining = 1 - clamp(progress, MIN_PROGRESS, 1);
  if (remaining === 0) return span.to;
  const from = span.from as Record<string, number>;
  const result = (Array.isArray(span.to) ? [] : {}) as Record<string, number>;
  for (const [key, to] of Object.entries(span.to as Record<string, number>)) {
    result[key] = to + ((from[key] ?? to) - to) * remaining;
  }
  return result as Value;
}

function retarget<Value extends Numbers<Value>>(
  span: SharedValue<Span<Value>>,
  progress: SharedValue<number>,
  to: Value,
  motionMs: number,
): void {
  span.modify((last) => {
    'worklet';
    const from = interpolateSpan(last, progress.get());
    progress.set(0);
    progress.set(easeTo(1, motionMs));
    return { ...last, from, to };
  });
}

type Tween<Value> = [current: DerivedValue<Value>, moveTo: (to: Value, motionMs: number) => void];

/** Numbers that move together. A new move starts from wherever the last one had got to. */
export function useTween<Value extends Numbers<Value>>(first: Value): Tween<Value> {
  const span = useSharedValue({ from: first, to: first });
  const progress = useSharedValue(1);
  const current = useDerivedValue(() => interpolateSpan(span.get(), progress.get()));
  return [current, (to, motionMs) => retarget(span, progress, to, motionMs)];
}

/** Numbers that ease to each new target, with the frames that it takes. */
export function useGlide<Value extends Numbers<Value>>(target: Value): DerivedValue<Value> {
  const gate = use(FrameGateContext);
  const motionMs = useMotionMs(MORPH_MS);
  const [current, moveTo] = useTween(target);
  const wanted = JSON.stringify(target);
  const reached = useRef(wanted);
  const glide = useEffectEvent(() => {
    moveTo(target, motionMs);
    void gate?.show(motionMs);
  });
  useLayoutEffect(() => {
    if (wanted !== reached.current) glide();
    reached.current = wanted;
  }, [wanted]);
  return current;
}

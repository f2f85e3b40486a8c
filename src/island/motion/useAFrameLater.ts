import {
  useAnimatedReaction,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

function setNextFrame<Value>(target: SharedValue<Value>, value: Value): void {
  'worklet';
  requestAnimationFrame(() => target.set(value));
}

/** What the source was in the last frame. */
export function useAFrameLater<Value>(
  source: DerivedValue<Value>,
  first: Value,
): DerivedValue<Value> {
  const later = useSharedValue(first);
  useAnimatedReaction(
    () => source.get(),
    (value) => setNextFrame(later, value),
  );
  return later;
}

import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { classifySwipe } from '../motion/swipe';
import { easeTo } from '../motion/useTween';
import type { IslandInput } from '../scene';

const HOLD_MS = 400;
/** A longer touch that ends before the hold is a change of mind, and does nothing. */
const LONGEST_TAP_MS = 200;
const DRAG_STARTS = 10;

interface Finger {
  press: SharedValue<number>;
  pullX: SharedValue<number>;
  pullY: SharedValue<number>;
  /** This touch has opened a card, so that its drift is no swipe. */
  held: SharedValue<boolean>;
}

interface Wiring extends Pick<IslandInput, 'gesture' | 'setTouching'> {
  enabled: boolean;
  expanded: boolean;
  /** With none, the island does not move under the finger either. */
  motionMs: number;
  onDrag(): void;
}

/** Hold, tap and the four swipes. The shape follows on the UI thread; the queue gets the outcome. */
export function islandGesture(finger: Finger, wiring: Wiring): ComposedGesture {
  const { press, pullX, pullY, held } = finger;
  const { enabled, expanded, motionMs, gesture, setTouching, onDrag } = wiring;

  const drag = Gesture.Pan()
    .enabled(enabled)
    .minDistance(DRAG_STARTS)
    .onBegin(() => {
      held.set(false);
      if (!expanded && motionMs > 0) press.set(easeTo(1, HOLD_MS));
      scheduleOnRN(setTouching, true);
    })
    .onStart(() => {
      press.set(easeTo(0, motionMs));
      scheduleOnRN(onDrag);
    })
    .onUpdate(({ translationX, translationY }) => {
      if (held.get() || motionMs === 0) return;
      pullX.set(translationX);
      pullY.set(translationY);
    })
    .onEnd((release, completed) => {
      const swipe = completed && !held.get() ? classifySwipe(release) : null;
      if (swipe) scheduleOnRN(gesture, swipe);
    })
    .onFinalize(() => {
      for (const value of [press, pullX, pullY]) value.set(easeTo(0, motionMs));
      scheduleOnRN(setTouching, false);
    });

  // On a card these two would take touches away from its buttons.
  const hold = Gesture.LongPress()
    .enabled(enabled && !expanded)
    .minDuration(HOLD_MS)
    .maxDistance(DRAG_STARTS)
    .onStart(() => {
      held.set(true);
      press.set(easeTo(0, motionMs));
      scheduleOnRN(gesture, 'hold');
    });
  const tap = Gesture.Tap()
    .enabled(enabled && !expanded)
    .maxDuration(LONGEST_TAP_MS)
    .maxDistance(DRAG_STARTS)
    .onStart(() => scheduleOnRN(gesture, 'tap'));

  return Gesture.Simultaneous(drag, hold, tap);
}

import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Activity } from '@/island/activity';
import { useFramesToShow } from '@/island/motion/useFrames';
import { IslandText, ProgressBar, TARGET, useIslandInput } from '@/island/view/parts';
import { clamp } from '@/lib/numbers';
import { formatCountdown, formatElapsed, SECOND } from '@/lib/time';
import { useRuntime } from '@/runtime/useRuntime';

import type { MusicPayload } from './index';
import { SEEK_PATIENCE_MS, shownPosition, type Seek } from './seeking';

/** Less than a swipe needs, so that a drag along the bar never turns the page. */
const DRAG_STARTS = 3;
const DRAG_STRAYS = 10;
const DIGIT_WIDTH = 7.5;
const SPOKEN_STEP_MS = 10 * SECOND;
const SPOKEN_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SeekBarProps {
  activity: Activity<MusicPayload>;
  now: number;
}

export function SeekBar({ activity, now }: SeekBarProps): ReactNode {
  const { clock } = useRuntime().phone;
  const input = useIslandInput();
  const [width, setWidth] = useState(1);
  const [draggedTo, setDraggedTo] = useState<number | null>(null);
  const [seek, setSeek] = useState<(Seek & { track: string }) | null>(null);
  useFramesToShow();
  // An effect, since a call can take the card away before the drag has ended.
  const dragging = draggedTo !== null;
  useEffect(() => {
    if (!dragging) return;
    input?.setTouching(true);
    return () => input?.setTouching(false);
  }, [dragging, input]);
  useEffect(() => {
    if (seek) return clock.schedule(seek.at + SEEK_PATIENCE_MS, () => setSeek(null));
  }, [clock, seek]);

  const { durationMs, positionAt, seekTo } = activity.payload;
  const reported = positionAt(now);
  if (reported === null) return null;

  const track = `${activity.wording(now).title} ${durationMs}`;
  const position = draggedTo ?? shownPosition(reported, seek?.track === track ? seek : null);
  const seekable = seekTo !== null && input !== null;
  const under = (x: number): number => clamp(x / width, 0, 1) * durationMs;

  function goTo(toMs: number): void {
    if (!seekTo) return;
    setSeek({ toMs, at: clock.now(), track });
    void input?.press(activity, seekTo(toMs));
  }

  const drag = Gesture.Pan()
    .enabled(seekable)
    .runOnJS(true)
    .activeOffsetX([-DRAG_STARTS, DRAG_STARTS])
    .failOffsetY([-DRAG_STRAYS, DRAG_STRAYS])
    .onUpdate(({ x }) => setDraggedTo(under(x)))
    .onEnd(({ x }, completed) => {
      if (completed) goTo(under(x));
      setDraggedTo(null);
    });
  const tap = Gesture.Tap()
    .enabled(seekable)
    .runOnJS(true)
    .maxDistance(DRAG_STRAYS)
    .onStart(({ x }) => goTo(under(x)));

  // The times keep one width for the whole track, so that the bar never shifts under a finger.
  const length = formatElapsed(durationMs);
  const minWidth = length.length * DIGIT_WIDTH;
  return (
    <View style={styles.row}>
      <IslandText variant="caption" ink="muted" tabular style={{ minWidth }}>
        {formatElapsed(position)}
      </IslandText>
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          accessible
          role="slider"
          aria-label="Position"
          aria-disabled={!seekable}
          aria-valuemin={0}
          aria-valuemax={Math.floor(durationMs / SECOND)}
          aria-valuenow={Math.floor(position / SECOND)}
          aria-valuetext={`${formatElapsed(position)} of ${length}`}
          accessibilityActions={SPOKEN_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => {
            const step = nativeEvent.actionName === 'increment' ? SPOKEN_STEP_MS : -SPOKEN_STEP_MS;
            goTo(clamp(position + step, 0, durationMs));
          }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.bar}
        >
          <ProgressBar progress={position / durationMs} thickness={draggedTo === null ? 5 : 9} />
        </View>
      </GestureDetector>
      <IslandText
        variant="caption"
        ink="muted"
        tabular
        style={{ minWidth: minWidth + DIGIT_WIDTH, textAlign: 'right' }}
      >
        {`−${formatCountdown(durationMs - position)}`}
      </IslandText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: -12, marginBottom: -16 },
  bar: { flex: 1, height: TARGET, justifyContent: 'center' },
});

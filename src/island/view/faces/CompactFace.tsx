import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { viewsOf } from '@/activities/views';

import type { Activity } from '../../activity';
import type { CompactLayout } from '../../geometry/compact';
import { centreOf, rightOf } from '../../geometry/rect';
import type { Waveform } from '../paint/painting';
import { usePainting } from '../paint/usePainting';
import { SLOT_GAP } from '../parts/SlotText';
import { spoken, summaryOf, type Standing } from '../spoken';
import { useIslandInput } from '../useIsland';
import { pinned, useMoment, useShift, useTestId } from '../useShell';

const TRAVEL = 6;
/** A narrower slot stays empty. */
const LEAST_SLOT = 12;

interface CompactFaceProps {
  activity: Activity;
  layout: CompactLayout;
  standing: Standing;
  announced: boolean;
}

function waveformOf(activity: Activity, layout: CompactLayout): Waveform | null {
  const { outline, trailing, pictureSize } = layout;
  const { scenery } = viewsOf(activity);
  if (!scenery || trailing.width < LEAST_SLOT) return null;
  const own = scenery.waveformInSlot({ width: trailing.width, size: pictureSize });
  const x = own.x + rightOf(trailing) - rightOf(outline);
  const y = own.y + centreOf(trailing).y - outline.y;
  return { rect: { ...own, x, y }, playing: scenery.isPlaying(activity) };
}

export function CompactFace({
  activity,
  layout,
  standing,
  announced,
}: CompactFaceProps): ReactNode {
  const { outline, leading, trailing, pictureSize } = layout;
  const input = useIslandInput();
  const { now, progress } = useMoment(activity, false);
  const shift = useShift(TRAVEL);
  const waveform = waveformOf(activity, layout);
  usePainting(activity, shift, { on: 'pill', progress, waveform, backdrop: null });
  const shifted = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));
  const testID = useTestId('island-compact');
  const waveformId = useTestId('island-waveform');

  const { Leading, Trailing } = viewsOf(activity);
  const wording = activity.wording(now);
  const shared = { activity, wording, now, announced };
  const slotOf = (width: number) => ({ width, size: Math.min(pictureSize, Math.floor(width)) });
  return (
    <Animated.View
      testID={testID}
      {...spoken(summaryOf(wording), standing, input)}
      style={[StyleSheet.absoluteFill, shifted]}
    >
      <View style={[styles.slot, pinned(leading, outline, 'left')]}>
        {leading.width >= LEAST_SLOT && <Leading {...shared} slot={slotOf(leading.width)} />}
      </View>
      <View
        testID={waveform ? waveformId : undefined}
        style={[styles.slot, styles.trailing, pinned(trailing, outline, 'right')]}
      >
        {Trailing && trailing.width >= LEAST_SLOT && (
          <Trailing {...shared} slot={slotOf(trailing.width)} leadingSlot={slotOf(leading.width)} />
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slot: { flexDirection: 'row', alignItems: 'center', gap: SLOT_GAP, overflow: 'hidden' },
  trailing: { justifyContent: 'flex-end' },
});

import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ACTIVITY_MODULES, type ActivityKind } from '@/activities/registry';
import { useRuntime } from '@/runtime/useRuntime';
import { LOOK_RANGES, type Look } from '@/stores/look';

import { frameIsland, upright, type Size } from '../geometry/framing';
import { EMPTY_SCENE, type IslandState } from '../scene';
import { Island, UNMIRRORED, type Host } from './Island';
import { shownOf } from './shown';

const SLIDERS = Object.keys(LOOK_RANGES) as (keyof typeof LOOK_RANGES)[];

interface IslandPreviewProps {
  look: Look;
  kind: ActivityKind;
  state: Exclude<IslandState, 'hidden'>;
  /** Whether looping motion may run. Turn it off while the preview is out of view. */
  looping: boolean;
}

function previewHost(look: Look, screenWidth: number, viewport: Size): Host {
  return {
    input: null,
    makeRoom: (_area, _motionMs, start) => start(),
    frame: (island) => frameIsland(island, screenWidth, viewport),
    // A morph would trail behind a dragged slider.
    cut: [viewport.width, ...SLIDERS.map((field) => look[field])].join(),
    drawsCamera: true,
  };
}

/** The island with a module's neutral activity, on this phone's screen. It fills its parent. */
export function IslandPreview({ look, kind, state, looping }: IslandPreviewProps): ReactNode {
  const { phone, facts } = useRuntime();
  const screen = upright(useStore(facts.screen));
  const [viewport, setViewport] = useState<Size | null>(null);
  const system = useStore(facts.system);
  const front = ACTIVITY_MODULES[kind].preview(phone.clock.now(), system);
  return (
    <View
      aria-hidden
      testID="island-preview"
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && layout.height > 0) setViewport(layout);
      }}
      style={[styles.preview, UNMIRRORED]}
    >
      {viewport && (
        <Island
          shown={shownOf({ ...EMPTY_SCENE, state, front, looping })}
          look={look}
          screen={screen}
          host={previewHost(look, screen.width, viewport)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});

import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { borderReach } from '@/borders/catalogue';
import { useRuntime } from '@/runtime/useRuntime';

import { canvasBounds } from '../geometry/area';
import { siteOf } from '../geometry/site';
import { createFrameGate } from '../motion/frameGate';
import { FrameGateContext } from '../motion/useFrames';
import { createWindowKeeper } from '../motion/windowKeeper';
import { Island, type Host } from './Island';
import { shownOf } from './shown';

/** The real island: the queue's scene in the overlay window. */
export function OverlayIsland(): ReactNode {
  const { phone, facts, stores, island } = useRuntime();
  const [gate] = useState(() => createFrameGate(phone, (run) => requestAnimationFrame(run)));
  const [makeRoom] = useState(() => createWindowKeeper(phone.overlay, gate));
  const shown = useStore(island.scene, useShallow(shownOf));
  const look = useStore(stores.settings);
  const screen = useStore(facts.screen);

  const reach = borderReach(look.borderStyleId, look.borderThicknessDp);
  const { x: left, y: top, width, height } = canvasBounds(siteOf(look, screen), reach, screen);
  const host: Host = {
    input: island,
    makeRoom,
    frame: () => ({ left, top, zoom: 1 }),
    // A morph cannot carry over to a canvas that has moved or to a screen that has turned.
    cut: [left, top, screen.width, screen.height].join(),
    drawsCamera: false,
  };
  return (
    <FrameGateContext value={gate}>
      <View style={[styles.canvas, { left, top, width, height }]}>
        <Island shown={shown} look={look} screen={screen} host={host} />
      </View>
    </FrameGateContext>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', pointerEvents: 'box-none' },
});

import { useLayoutEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { borderReach } from '@/borders/catalogue';
import { useRuntime } from '@/runtime/useRuntime';

import { canvasBounds } from '../geometry/area';
import { siteOf } from '../geometry/site';
import { openIslandWindow } from '../motion/islandWindow';
import { FrameGateContext } from '../motion/useFrames';
import type { MakeRoom } from '../motion/windowKeeper';
import { Contained } from './Contained';
import { Island, UNMIRRORED, type Host } from './Island';
import type { Shown } from './shown';
import { throttleScene } from './throttleScene';
import { LockedContext } from './useIsland';

function PlacedIsland({ shown, makeRoom }: { shown: Shown; makeRoom: MakeRoom }): ReactNode {
  const { facts, stores, island } = useRuntime();
  const look = useStore(stores.settings);
  const screen = useStore(facts.screen);
  const reach = borderReach(look.borderStyleId, look.borderThicknessDp);
  const { x: left, y: top, width, height } = canvasBounds(siteOf(look, screen), reach, screen);
  const host: Host = {
    input: island,
    makeRoom,
    frame: () => ({ left, top, zoom: 1 }),
    // A morph cannot carry over to a canvas that has moved, or a screen that turned or slept.
    cut: [left, top, screen.width, screen.height, screen.on].join(),
    drawsCamera: false,
  };
  return (
    <View style={[styles.screen, UNMIRRORED]}>
      <View style={[styles.canvas, { left, top, width, height }]}>
        <LockedContext value={screen.locked}>
          <Island shown={shown} look={look} screen={screen} host={host} />
        </LockedContext>
      </View>
    </View>
  );
}

/** An island that cannot be drawn must not go on taking touches. */
function Vacant({ makeRoom }: { makeRoom: MakeRoom }): ReactNode {
  useLayoutEffect(() => void makeRoom(null, 0, () => {}), [makeRoom]);
  return null;
}

/** The real island: the queue's scene in the overlay window. */
export function OverlayIsland(): ReactNode {
  const { phone, facts, island } = useRuntime();
  const [{ gate, makeRoom, own }] = useState(() =>
    openIslandWindow(phone, (run) => requestAnimationFrame(run)),
  );
  useLayoutEffect(() => own(), [own]);
  const [scene] = useState(() => throttleScene(island.scene, facts.screen, gate));
  const shown = useSyncExternalStore(scene.subscribe, scene.getSnapshot);
  return (
    <FrameGateContext value={gate}>
      <Contained retryOn={shown} fallback={<Vacant makeRoom={makeRoom} />}>
        <PlacedIsland shown={shown} makeRoom={makeRoom} />
      </Contained>
    </FrameGateContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  canvas: { position: 'absolute' },
});

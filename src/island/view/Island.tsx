import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { createStore } from 'zustand/vanilla';

import { borderFollowsProgress, borderReach } from '@/borders/catalogue';
import { cornersOf } from '@/borders/outline';
import type { Rect } from '@/phone';
import type { Look } from '@/stores/look';

import { areaAround } from '../geometry/area';
import type { Framing } from '../geometry/framing';
import { layoutOf, poseOf } from '../geometry/layout';
import { insideBoth, shapeOf, UNTOUCHED } from '../geometry/pose';
import { centreOf } from '../geometry/rect';
import { siteOf, type Screen } from '../geometry/site';
import { useAFrameLater } from '../motion/useAFrameLater';
import { useFramesToShow, useFramesWhile } from '../motion/useFrames';
import type { MakeRoom } from '../motion/windowKeeper';
import type { IslandInput } from '../scene';
import { Bubble } from './faces/Bubble';
import { Faces } from './faces/Faces';
import { IslandCanvas } from './IslandCanvas';
import { PaintingsContext, type Painting } from './paint/painting';
import type { Shown } from './shown';
import { tonesOf } from './tones';
import { InputContext, LoopingContext, TonesContext, TypingContext } from './useIsland';
import { useMorph } from './useMorph';
import { ShellContext } from './useShell';
import { useTouch } from './useTouch';

/** The shape sets off towards this at once, and corrects its course when the card is measured. */
const LIKELY_CARD_HEIGHT = 134;

/** For a host's outermost view: the camera does not change sides in a right-to-left language. */
export const UNMIRRORED = { direction: 'ltr' } as const;

/** Where an island is shown: in the overlay window, or in a preview. */
export interface Host {
  /** Null for an island that cannot be touched. */
  input: IslandInput | null;
  makeRoom: MakeRoom;
  frame(island: Rect): Framing;
  /** Whenever this changes, the island takes its new shape without a morph. */
  cut: string;
  drawsCamera: boolean;
}

interface IslandProps {
  shown: Shown;
  look: Look;
  screen: Screen;
  host: Host;
}

/** One shape on one canvas, with its content clipped to it. It fills its parent. */
export function Island({ shown, look, screen, host }: IslandProps): ReactNode {
  const { state, bubble, previewLine, redDot, typing, looping } = shown;
  const [cardHeight, setCardHeight] = useState(LIKELY_CARD_HEIGHT);
  const [paintings] = useState(() => createStore<Painting[]>(() => []));
  const extras = { bubble: bubble !== null, line: previewLine !== null, dot: redDot };
  const layout = layoutOf(siteOf(look, screen), state, extras, cardHeight);
  const reach = borderReach(look.borderStyleId, look.borderThicknessDp);
  const area = state === 'hidden' ? null : areaAround(layout.shown, reach, screen);
  const target = poseOf(layout, host.frame(layout.outline));
  const pose = useMorph(target, area, host.makeRoom, host.cut);
  const { gesture, touch, pullX, pressBubble, input } = useTouch(host.input, state === 'expanded');
  useFramesToShow();
  useFramesWhile(typing);

  const { width, height } = screen;
  const painted = useDerivedValue(() => shapeOf(pose.get(), touch.get(), width));
  const lastPainted = useAFrameLater(painted, shapeOf(target, UNTOUCHED, width));
  const shape = useDerivedValue(() => insideBoth(painted.get(), lastPainted.get()));
  const visible = useAnimatedStyle(() => ({ opacity: shape.get().pose.opacity }));
  const framed = useAnimatedStyle(() => {
    const { left, top, zoom } = shape.get().pose;
    return { transform: [{ scale: zoom }, { translateX: -left }, { translateY: -top }] };
  });
  const clipped = useAnimatedStyle(() => {
    const { content, pill, swell } = shape.get();
    const corners = cornersOf(content);
    return {
      left: content.x,
      top: centreOf(pill).y - content.height / 2,
      width: content.width,
      height: content.height,
      borderTopLeftRadius: corners.top,
      borderTopRightRadius: corners.top,
      borderBottomLeftRadius: corners.bottom,
      borderBottomRightRadius: corners.bottom,
      transform: [{ scale: swell }],
    };
  });

  const showsProgress = borderFollowsProgress(look.borderStyleId);
  const camera = host.drawsCamera ? screen.cutout : null;
  const testID = input ? 'island' : 'island-preview-shape';
  return (
    <TonesContext value={tonesOf(look.bgColor, look.fgColor)}>
      <InputContext value={input}>
        <LoopingContext value={looping}>
          <TypingContext value={typing}>
            <PaintingsContext value={paintings}>
              <ShellContext value={{ shape, pullX, showsProgress }}>
                <Animated.View style={[StyleSheet.absoluteFill, visible]}>
                  <IslandCanvas look={look} shape={painted} camera={camera} store={paintings} />
                  <Animated.View style={[styles.screen, { width, height }, framed]}>
                    <GestureDetector gesture={gesture}>
                      <Animated.View
                        collapsable={false}
                        testID={area ? testID : undefined}
                        style={[styles.pill, clipped]}
                      >
                        <Faces shown={shown} layout={layout} onCardHeight={setCardHeight} />
                      </Animated.View>
                    </GestureDetector>
                    <Bubble
                      activity={layout.compact?.bubble ? bubble : null}
                      size={layout.bubble?.width ?? 0}
                      onPressed={pressBubble}
                    />
                  </Animated.View>
                </Animated.View>
              </ShellContext>
            </PaintingsContext>
          </TypingContext>
        </LoopingContext>
      </InputContext>
    </TonesContext>
  );
}

const styles = StyleSheet.create({
  screen: {
    position: 'absolute',
    left: 0,
    top: 0,
    transformOrigin: '0% 0%',
  },
  pill: { position: 'absolute', overflow: 'hidden' },
});

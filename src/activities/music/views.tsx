import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findControl, type Activity } from '@/island/activity';
import {
  CARD_PICTURE,
  ControlTarget,
  Glyph,
  GlyphWell,
  Headline,
  Picture,
  type ActivityViews,
  type CardProps,
  type GlyphName,
  type SlotProps,
} from '@/island/view/parts';
import type { MediaCommand } from '@/phone';

import type { MusicPayload } from './index';
import { SeekBar } from './SeekBar';

const WAVEFORM = { width: 28, height: 26 };

const BUTTONS: Record<MediaCommand, { label: string; icon: GlyphName; size: number }> = {
  previous: { label: 'Previous', icon: 'play-skip-back', size: 24 },
  play: { label: 'Play', icon: 'play', size: 32 },
  pause: { label: 'Pause', icon: 'pause', size: 34 },
  next: { label: 'Next', icon: 'play-skip-forward', size: 24 },
};

function Art({ activity, size }: { activity: Activity; size: number }): ReactNode {
  return (
    <Picture
      id={activity.art}
      holdLast
      size={size}
      shape="square"
      fallback={<GlyphWell name="musical-notes" size={size} shape="square" />}
    />
  );
}

function SmallArt({ activity, slot }: SlotProps<MusicPayload>): ReactNode {
  return <Art activity={activity} size={slot.size} />;
}

function BubbleArt({ activity, slot }: SlotProps<MusicPayload>): ReactNode {
  return <Art activity={activity} size={Math.round(slot.size * 0.85)} />;
}

function Transport({ activity }: { activity: Activity<MusicPayload> }): ReactNode {
  const commands = ['previous', activity.payload.playing ? 'pause' : 'play', 'next'] as const;
  return (
    <View style={styles.transport}>
      {commands.map((command, place) => (
        <ControlTarget
          key={place}
          activity={activity}
          control={findControl(activity, command)}
          label={BUTTONS[command].label}
          style={styles.button}
        >
          <Glyph name={BUTTONS[command].icon} size={BUTTONS[command].size} />
        </ControlTarget>
      ))}
    </View>
  );
}

function Card({ activity, wording, now }: CardProps<MusicPayload>): ReactNode {
  return (
    <>
      <Headline
        picture={<Art activity={activity} size={CARD_PICTURE} />}
        title={wording.title}
        detail={wording.detail}
      >
        <View style={WAVEFORM} />
      </Headline>
      <SeekBar activity={activity} now={now} />
      <Transport activity={activity} />
    </>
  );
}

export const musicViews: ActivityViews<MusicPayload> = {
  Leading: SmallArt,
  Bubble: BubbleArt,
  Card,
  scenery: {
    waveformInSlot(slot) {
      const width = Math.min(slot.size * 1.17, slot.width);
      const height = slot.size * 0.8;
      return { x: -width, y: -height / 2, width, height };
    },
    waveformInCard: { x: -WAVEFORM.width, y: (CARD_PICTURE - WAVEFORM.height) / 2, ...WAVEFORM },
    isPlaying: ({ payload }) => payload.playing,
  },
};

const styles = StyleSheet.create({
  transport: { flexDirection: 'row', justifyContent: 'center', gap: 16, marginBottom: -8 },
  button: { width: 64 },
});

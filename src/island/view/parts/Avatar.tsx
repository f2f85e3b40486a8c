import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PictureId } from '@/phone';

import { GlyphWell } from './GlyphWell';
import { initialsOf } from './initials';
import { IslandText } from './IslandText';
import { Picture } from './Picture';
import { Tile } from './Tile';

const WASHES = [
  ['#6a6ff0', '#a541c9'],
  ['#12897e', '#2468d4'],
  ['#d1522c', '#bd2c6c'],
  ['#2b76e0', '#5b43d0'],
  ['#3b8a36', '#0d7680'],
] as const;

interface AvatarProps {
  picture: PictureId | null;
  /** Gives the initials that stand in for a picture. Without it the avatar is generic. */
  name: string | null;
  size: number;
}

function Initials({ name, size }: { name: string; size: number }): ReactNode {
  const initials = initialsOf(name);
  if (!initials) return <GlyphWell name="person" size={size} />;
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return (
    <Tile size={size}>
      <LinearGradient
        colors={WASHES[sum % WASHES.length] ?? WASHES[0]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <IslandText
        aria-hidden
        font="semibold"
        color="#ffffff"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.56 }}
      >
        {initials}
      </IslandText>
    </Tile>
  );
}

export function Avatar({ picture, name, size }: AvatarProps): ReactNode {
  return <Picture id={picture} size={size} fallback={<Initials name={name ?? ''} size={size} />} />;
}

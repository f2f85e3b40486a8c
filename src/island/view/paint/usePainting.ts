import { colord } from 'colord';
import { use, useLayoutEffect } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

import { usePicture } from '@/runtime/usePicture';

import type { Activity } from '../../activity';
import { useGlide } from '../../motion/useTween';
import { useFade } from '../Crossfade';
import { useTones } from '../useIsland';
import { accentOf, backdropOf } from './artColors';
import { PaintingsContext, type Painting } from './painting';
import { sampleArt } from './sampleArt';

type Order = Pick<Painting, 'on' | 'progress' | 'waveform' | 'backdrop'>;

function useArtColors(uri: string | null, forBackdrop: boolean): [string | null, number[]] {
  const tones = useTones();
  const art = uri === null ? [] : sampleArt(uri);
  return [accentOf(art, tones), forBackdrop ? backdropOf(art, tones) : []];
}

/** Has the island's canvas paint this for as long as the view is mounted. */
export function usePainting(activity: Activity, shift: DerivedValue<number>, order: Order): void {
  const paintings = use(PaintingsContext);
  const { opacity, leaving } = useFade();
  const { text } = useTones();
  const art = usePicture(activity.art, { holdLast: true });
  const [accent, pixels] = useArtColors(art, order.backdrop !== null);
  const { r, g, b } = colord(accent ?? text).toRgb();
  const energy = order.waveform?.playing ? 1 : 0;
  const mood = useGlide({ red: r / 255, green: g / 255, blue: b / 255, energy });
  const backdropPixels = useGlide(pixels);
  const tinted = accent !== null;

  // Compared by value, so that a tick that changes nothing here costs the canvas no frame.
  const ordered = JSON.stringify(order);
  useLayoutEffect(() => {
    const moving = { opacity, shift, mood, backdropPixels };
    const painting = { ...(JSON.parse(ordered) as Order), ...moving, leaving, tinted };
    paintings?.setState((all) => [...all, painting], true);
    return () => paintings?.setState((all) => all.filter((each) => each !== painting), true);
  }, [paintings, ordered, opacity, shift, mood, backdropPixels, leaving, tinted]);
}

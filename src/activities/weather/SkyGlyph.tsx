import type { ReactNode } from 'react';

import { Glyph, type GlyphName, type Ink } from '@/island/view/parts';

import type { Sky } from './symbols';

const SKIES: Record<Sky, { name: GlyphName; ink: Ink }> = {
  sun: { name: 'sunny', ink: 'yellow' },
  moon: { name: 'moon', ink: 'text' },
  sunAndCloud: { name: 'partly-sunny', ink: 'yellow' },
  moonAndCloud: { name: 'cloudy-night', ink: 'text' },
  cloud: { name: 'cloudy', ink: 'text' },
  fog: { name: 'reorder-four', ink: 'muted' },
  rain: { name: 'rainy', ink: 'blue' },
  sleet: { name: 'rainy', ink: 'text' },
  snow: { name: 'snow', ink: 'blue' },
  thunder: { name: 'thunderstorm', ink: 'yellow' },
  unknown: { name: 'thermometer', ink: 'muted' },
};

export function SkyGlyph({ sky, size }: { sky: Sky; size: number }): ReactNode {
  return <Glyph {...SKIES[sky]} size={size} />;
}

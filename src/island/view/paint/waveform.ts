/** Each bar's greatest height, and the rates in radians a second of the two waves that move it. */
const BARS = [
  { peak: 0.42, slow: 5.3, fast: 11.1 },
  { peak: 0.8, slow: 7.1, fast: 12.7 },
  { peak: 0.6, slow: 4.3, fast: 14.9 },
  { peak: 1, slow: 6.1, fast: 9.7 },
  { peak: 0.7, slow: 8.3, fast: 13.3 },
  { peak: 0.36, slow: 4.9, fast: 10.3 },
];

export const WAVEFORM_BARS = BARS.length;

/** From 0 to 1. It is decorative, since a true waveform would need the microphone. */
export function barLevel(index: number, timeMs: number): number {
  'worklet';
  const bar = BARS[index];
  if (!bar) return 0;
  const seconds = timeMs / 1000;
  return (
    bar.peak * (0.58 + 0.27 * Math.cos(bar.slow * seconds) + 0.15 * Math.cos(bar.fast * seconds))
  );
}

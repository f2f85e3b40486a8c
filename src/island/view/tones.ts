import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import mix from 'colord/plugins/mix';

extend([a11y, mix]);

export const TEXT_CONTRAST = 4.5;
const STEPS = 20;

const HUES = {
  green: '#3ddc97',
  amber: '#ffb04d',
  yellow: '#ffd666',
  red: '#ff6b6b',
  blue: '#5ac8fa',
} as const;

/** Solid grounds with what reads on them, the same on any island. */
export const FILLS = {
  green: { ground: '#15854f', ink: '#ffffff' },
  amber: { ground: '#ffb04d', ink: '#000000' },
  yellow: { ground: '#ffd666', ink: '#000000' },
  red: { ground: '#d63638', ink: '#ffffff' },
  blue: { ground: '#1f6fe5', ink: '#ffffff' },
} as const satisfies Record<Hue, { ground: string; ink: string }>;

export type Hue = keyof typeof HUES;

/** A colour for text and icons. All but the owner's own `text` keep 4.5:1, on wells too. */
export type Ink = Hue | 'text' | 'muted';

export interface Tones extends Record<Ink, string> {
  ground: string;
  /** The ground of buttons, fields and tiles. */
  well: string;
  /** The unfilled part of a bar or ring. */
  track: string;
  /** Laid over whatever is being pressed. */
  pressed: string;
}

export function faded(color: string, alpha: number): string {
  return colord(color).alpha(alpha).toHex();
}

function strongestOn(ground: string): string {
  return colord(ground).contrast('#ffffff') > colord(ground).contrast('#000000')
    ? '#ffffff'
    : '#000000';
}

/** The colour, made just light or dark enough to be read on every one of the grounds. */
export function readableOn(color: string, ground: string, ...others: string[]): string {
  const strongest = strongestOn(ground);
  for (let step = 0; step < STEPS; step++) {
    const tried = colord(
      colord(color)
        .mix(strongest, step / STEPS)
        .toHex(),
    );
    if ([ground, ...others].every((each) => tried.contrast(each) >= TEXT_CONTRAST)) {
      return tried.toHex();
    }
  }
  return strongest;
}

function wellOf(ground: string): string {
  const strongest = colord(strongestOn(ground));
  const raised = colord(ground).mix(strongest, 0.12).toHex();
  // On a mid-tone there is no contrast to spare, so the well goes the other way.
  if (strongest.contrast(raised) >= TEXT_CONTRAST) return raised;
  return colord(ground).mix(strongest.invert(), 0.16).toHex();
}

export function tonesOf(ground: string, text: string): Tones {
  const well = wellOf(ground);
  const ink = (color: string): string => readableOn(color, ground, well);
  return {
    ground,
    well,
    text,
    muted: ink(colord(text).mix(ground, 0.3).toHex()),
    track: faded(text, 0.22),
    pressed: faded(text, 0.18),
    green: ink(HUES.green),
    amber: ink(HUES.amber),
    yellow: ink(HUES.yellow),
    red: ink(HUES.red),
    blue: ink(HUES.blue),
  };
}

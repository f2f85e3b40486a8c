import { RIM_SETTINGS, shaderSource } from './rim';

/** Dashes, dots and bars. */
export const MARK_SETTINGS = {
  ...RIM_SETTINGS,
  /** Just inside, so that the gaps do not notch the island's edge. */
  lift: -0.5,
  /** On the default pill. A multiple of 4, since the smallest shapes have a quarter as many. */
  count: 32,
  /** A mark's length: a share of the way to the next, plus some thicknesses. */
  duty: 0,
  stub: 0,
  rounded: 1,
  /** In laps. */
  travel: 0,
  /** At 1, marks travel down both sides. */
  mirror: 0,
  /** Cuts two dots off the end of each mark. */
  cuts: 0,
  /** A pulse runs through the marks: in order, or at 1 `scatter` at random. */
  pulseCount: 0,
  pulsePhase: 0,
  scatter: 0,
  /** How much a mark fades and shrinks between pulses, and how many haloes it rises on one. */
  dim: 0,
  shrink: 0,
  rise: 0,
  /** How much of the ramp the marks pick from at random. */
  hueScatter: 0,
};

/*
 * Marks keep their share of the rim while the shape morphs, so none races. Each time the shape
 * doubles in size, new ones grow from nothing between the old, so none pops.
 */
export const MARK_SHADER = shaderSource(
  MARK_SETTINGS,
  `
half4 main(float2 xy) {
  Place at = locate(xy);
  float2 dense = density();
  float settled = count * dense.x, growth = dense.y;
  float pitch = at.lap / settled / (1 + growth);

  float place = (mix(at.along, at.sides / 2, mirror) - travel) * settled;
  float old = floor(place + 0.5);
  bool isNew = abs(place - old) > 0.5 / (1 + growth);
  float mark = isNew ? floor(place) + 0.5 : old;
  float ahead = (place - mark) * at.lap / settled;

  float name = mod(floor(mark / settled * count * 8 + 0.5), count * 8);
  float luck = fract(name * 0.1031 + 0.37);
  luck = fract(luck * (luck + 3.33) * 17.7);
  float pulse = 0.5 + 0.5 * cos(TURN * (mark / settled * pulseCount + luck * scatter - pulsePhase));

  float whole = duty * pitch + stub * thickness;
  float age = isNew ? growth : 1;
  float size = min(0.86 * pitch / whole, 1) * mix(1, pulse, shrink);
  float height = rise * halo * pulse * age;
  // A new dash starts as a dot.
  float girth = clamp(whole * age, width * thickness * age, width * thickness);
  float2 extent = float2(whole * age * size, girth * size + height) / 2;
  float corner = rounded * min(extent.x, extent.y);
  float2 q = float2(abs(ahead) + at.turned, abs(at.mitred - outset() - height / 2)) - extent + corner;
  float outside = length(max(q, 0)) + min(max(q.x, q.y), 0) - corner;
  float2 toCuts = abs(ahead - float2(0.04, 0.62) * extent.x);
  outside = mix(outside, max(outside, 0.15 * extent.x - min(toCuts.x, toCuts.y)), cuts);

  // A pixel sees only its nearest mark, so each glow ends before the next begins.
  float room = smoothstep(0, 1, 1 - abs(ahead) / max(pitch * age / 2, 0.01));
  float mist = room * haze(at, outside + at.away - at.mitred, spread);
  float inSpan = saturate(1 - pastSpan(at, at.along - ahead / at.lap) / 2);
  float strength = mix(1, pulse * pulse, dim) * saturate(age * 4) * inSpan * at.shown;
  return blend(colorAt(at, hueScatter * fract(luck * 7)), cover(outside), mist) * half(strength);
}`,
);

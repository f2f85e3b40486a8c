import { RIM_SETTINGS, shaderSource } from './rim';

/** An unbroken line, which light can travel along. */
export const RIBBON_SETTINGS = {
  ...RIM_SETTINGS,
  /** How many lights there are round the rim, down both sides, across, and down. */
  lightsRound: 0,
  lightsSides: 0,
  lightsAcross: 0,
  lightsDown: 0,
  /** Where a light is, and its fade behind and ahead, as shares of the way to the next. */
  travel: 0,
  tail: 0.3,
  /** With none, a light that follows the rim has a round nose. */
  head: 0,
  /** How much the line narrows, and how much of the ramp passes, as a light fades. */
  taper: 0,
  hueFading: 0,
  /** The height of a regular wave, in haloes. */
  wave: 0,
  /** On the default pill; a multiple of 4. */
  waveCount: 8,
  wavePhase: 0,
  /** How far an irregular stir moves the glow, the colour and the line. */
  flicker: 0,
  hueStir: 0,
  wobble: 0,
  stirCount: 1,
  stirPhase: 0,
};

export const RIBBON_SHADER = shaderSource(
  RIBBON_SETTINGS,
  `
half4 main(float2 xy) {
  Place at = locate(xy);
  float middle = outset(), stir = 0;
  if (wave > 0) {
    float2 dense = density();
    float2 waves = sin(TURN * (at.along * waveCount * dense.x * float2(1, 2) - wavePhase));
    middle += wave * halo * mix(waves.x, waves.y, dense.y);
  }
  if (flicker + hueStir + wobble > 0) {
    float3 phases = stirPhase * float3(1, -2, 3) + float3(0, 0.3, 0.7);
    stir = dot(sin(TURN * (at.along * stirCount * float3(3, 5, 8) + phases)), float3(4, 3, 2) / 9);
    // The line calms on a small shape, where it would crowd into spikes.
    middle += wobble * halo * stir * saturate(at.lap / 300);
  }

  float4 lights = float4(lightsRound, lightsSides, lightsAcross, lightsDown);
  float apart = at.lap / max(abs(lightsRound + 2 * lightsSides), 1);
  float ahead = head > 0 ? head : min(2 * halo / apart, 1 - tail);
  float behind = fract(travel - dot(lights, float4(at.along, at.sides, at.box)) + ahead) - ahead;
  float light = smoothstep(0, 1, behind < 0 ? 1 + behind / ahead : 1 - behind / tail);

  float radius = width * thickness / 2 * mix(1, light, taper);
  float past = max(pastSpan(at, at.along), head > 0 ? 0 : -behind * apart);
  float line = cover(length(float2(past, at.mitred - middle)) - radius);
  float flame = 1 - flicker * (0.5 - 0.5 * stir);
  float mist = flame * haze(at, length(float2(past, at.away - middle)) - radius, spread * flame);
  float3 color = colorAt(at, hueStir * stir + hueFading * (1 - light));
  return blend(color, line * saturate(width * 10), mist) * half(light * at.shown);
}`,
);

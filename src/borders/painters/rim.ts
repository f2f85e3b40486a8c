/** One more than the most colours that a layer takes, since the ramp ends where it began. */
export const RAMP_STOPS = 8;

/** How soft an edge is, in dp. */
export const FEATHER = 0.7;

/** The unit of glows and of offsets from the outline, in dp. */
export function haloOf(thickness: number): number {
  'worklet';
  return 9 + 1.5 * thickness;
}

/** What every painter takes, with the defaults. Places on the rim run clockwise from the top. */
export const RIM_SETTINGS = {
  alpha: 1,
  /** In thicknesses. */
  width: 1,
  /** Outwards from the outline, in thicknesses. */
  lift: 0,
  /** Outwards from the outline, in haloes. */
  offset: 0,
  glow: 0,
  /** How far the glow carries, in haloes. */
  spread: 1,
  /** Whitens the line, as in a neon tube. */
  core: 0,
  /** The share of the rim that is drawn, and where its middle is. */
  span: 1,
  centre: 0.5,
  /** The place in the colour ramp, which wraps round. */
  hue: 0,
  /** How much of the ramp passes round the rim, down both sides, across, down, and per halo. */
  hueRound: 0,
  hueSides: 0,
  hueAcross: 0,
  hueDown: 0,
  hueOutwards: 0,
};

/*
 * Each pixel finds its distance from the outline and how far along it that is. Measuring by
 * length, not by angle, keeps motion even on a wide pill, and the distance gives a glow that needs
 * no blur and ends at a known reach.
 */
const PRELUDE = `
const float TURN = 6.2831853;

struct Place {
  float away;   // dp outside the outline
  float mitred; // the same, but keeping a square corner square
  float along;  // 0 to 1, clockwise from the top
  float sides;  // 0 to 1, down either side
  float2 box;   // 0 to 1, across and down
  float lap;    // dp round the whole rim
  float turned; // dp round the outside of a square corner, where "along" stands still
  float shown;  // fades the top edge as it joins, and the shoulders into the screen's edge
};

Place locate(float2 xy) {
  float top = corners.x, bottom = corners.y, shoulder = corners.z, topEdge = corners.w;
  float halfWidth = frame.z / 2;
  float2 p = xy - frame.xy - float2(halfWidth, 0);
  float beyond = abs(p.x) - halfWidth;
  float sideStart = (halfWidth - top) * topEdge + (top + shoulder) * TURN / 4;
  float sideEnd = sideStart + frame.w - top - shoulder - bottom;
  float halfLap = max(sideEnd + bottom * TURN / 4 + halfWidth - bottom, 1);

  bool low = p.y > frame.w / 2;
  bool hollow = !low && shoulder > 0;
  float radius = low ? bottom : top + shoulder;
  float2 q = radius + float2(hollow ? -beyond : beyond, low ? p.y - frame.w : -p.y);
  float2 bend = max(q, 0);
  float nearest = max(q.x, q.y);
  float away = hollow
    ? radius - length(bend) - min(q.x, 0)
    : length(bend) + min(nearest, 0) - radius;

  float edge = low ? 1 : topEdge;
  bool onSide = q.y <= 0 && (hollow || q.x > q.y);
  float past = onSide ? q.y
    : q.x > 0 ? radius * atan(q.y, q.x)
    : radius * TURN / 4 - q.x * edge;
  float sides = (low ? sideEnd + past : sideStart - past) / halfLap;

  return Place(
    away,
    hollow ? away : mix(nearest - radius, away, saturate(radius)),
    p.x < 0 ? 1 - sides / 2 : sides / 2,
    sides,
    saturate((xy - frame.xy) / max(frame.zw, 1)),
    2 * halfLap,
    min(bend.x, bend.y) * saturate(1 - radius / 4),
    hollow ? smoothstep(0.1, 0.7, (bend.x + p.y) / radius) : onSide ? 1 : edge);
}

// Patterns double each time the shape does: how many times the default pill's count it has
// settled on, and how far it has grown towards twice that.
float2 density() {
  float doublings = log2(max((frame.z + frame.w) / 256, 0.26));
  return float2(exp2(floor(doublings)), smoothstep(0.4, 0.65, fract(doublings)));
}

float outset() {
  return lift * thickness + offset * halo;
}

float3 colorAt(Place at, float shift) {
  float stop = colorCount * fract(hue + shift + hueOutwards * at.away / halo +
    dot(float4(hueRound, hueSides, hueAcross, hueDown), float4(at.along, at.sides, at.box)));
  float4 ink = ramp[0];
  for (int i = 1; i < ${RAMP_STOPS}; i++) ink = mix(ink, ramp[i], saturate(stop - float(i - 1)));
  return ink.rgb + ink.a * own;
}

// In dp; 0 within the span.
float pastSpan(Place at, float along) {
  return max(abs(fract(along - centre + 0.5) - 0.5) - span / 2, 0) * at.lap;
}

float cover(float outside) {
  return saturate(0.5 - outside / ${FEATHER});
}

// Little of the glow falls inwards, where the island's content is.
float haze(Place at, float outside, float reach) {
  float near = saturate(1 - max(outside, 0) / max(reach * halo, 0.01));
  float inwards = saturate(1 + at.away / (0.4 * halo));
  return saturate(glow * near * near * (0.35 + 0.65 * near)) * inwards * inwards;
}

half4 blend(float3 color, float line, float mist) {
  return half4(alpha * mix(float4(color, 1) * mist, float4(mix(color, float3(1), core), 1), line));
}
`;

/** A painter's whole shader. Its uniforms are in the order that `paintBorder` fills them. */
export function shaderSource(settings: Record<string, number>, body: string): string {
  return `
uniform float4 frame, corners;
uniform float3 own;
uniform float thickness, halo, colorCount;
uniform float4 ramp[${RAMP_STOPS}];
uniform float ${Object.keys(settings).join(', ')};
${PRELUDE}${body}`;
}

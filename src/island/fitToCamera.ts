import type { ScreenFacts } from '@/phone';
import { DEFAULT_LOOK, lookOf, type Look } from '@/stores/look';

const RIM_AROUND_CAMERA = 4;
const ROOM_FOR_A_SLOT = 72;

/**
 * The look, moved and grown so that the island covers the camera of an upright screen.
 * `offsetXDp` places the island's centre from the screen's centre; `offsetYDp` places its top.
 */
export function fitToCamera(
  look: Look,
  { width, cutout }: Pick<ScreenFacts, 'width' | 'cutout'>,
): Look {
  if (!cutout) return lookOf({ ...look, offsetXDp: 0, offsetYDp: DEFAULT_LOOK.offsetYDp });

  const isNotch = cutout.y < 1 && cutout.width > cutout.height * 2;
  const heightDp = Math.max(look.heightDp, cutout.height + RIM_AROUND_CAMERA * (isNotch ? 1 : 2));
  const style = isNotch ? 'older' : look.style;
  return lookOf({
    ...look,
    style,
    widthDp: Math.max(look.widthDp, cutout.width + ROOM_FOR_A_SLOT * 2),
    heightDp,
    offsetXDp: cutout.x + cutout.width / 2 - width / 2,
    offsetYDp: cutout.y + cutout.height / 2 - heightDp / 2,
  });
}

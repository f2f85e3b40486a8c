import type { Rect, ScreenFacts } from '@/phone';

import type { CameraPosition, PhoneState } from './state';

const HOLE = { y: 14, width: 24, height: 24 };
const STATUS_BAR = { upright: 48, turned: 28 };
const NAVIGATION_BAR = 24;

const CUTOUTS: Record<CameraPosition, (screenWidth: number) => Rect | null> = {
  centre: (screenWidth) => ({ x: (screenWidth - HOLE.width) / 2, ...HOLE }),
  corner: () => ({ x: 22, ...HOLE }),
  notch: (screenWidth) => ({ x: screenWidth / 2 - 70, y: 0, width: 140, height: 30 }),
  none: () => null,
};

/** A turned phone has its camera on the left. */
export function screenOf({ size, camera, landscape, screenOn, locked }: PhoneState): ScreenFacts {
  const cutout = CUTOUTS[camera](size.width);
  const upright = { on: screenOn, locked, ...size, statusBarHeight: STATUS_BAR.upright, cutout };
  if (!landscape) return upright;
  return {
    ...upright,
    width: size.height,
    height: size.width,
    statusBarHeight: STATUS_BAR.turned,
    cutout: cutout && {
      x: cutout.y,
      y: size.width - cutout.x - cutout.width,
      width: cutout.height,
      height: cutout.width,
    },
  };
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export function insetsOf({ width, height, statusBarHeight, cutout }: ScreenFacts): Insets {
  const left = cutout && width > height ? cutout.x + cutout.width : 0;
  return { top: statusBarHeight, right: 0, bottom: NAVIGATION_BAR, left };
}

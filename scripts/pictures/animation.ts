import sharp from 'sharp';

import { FONTS } from '@/theme/typography';

import type { Desk } from '../../dev/desk/desk';
import { CAPTION } from './labels';
import { ALONE_AND_STILL, bareWallpaper, newPhone, SCREEN, type Studio } from './studio';

const FRAME_MS = 40;
const CLIP = { x: 0, y: 0, width: SCREEN.width, height: 244 };

/** What happens in the page, and for how many milliseconds it is filmed. */
const STORY: [(desk: Desk) => unknown, number][] = [
  [() => null, 400],
  [({ apps }) => [apps.player.play(), apps.player.seek(84_000)], 1200],
  [({ runtime }) => runtime.island.gesture('hold'), 1600],
  [({ runtime }) => runtime.island.gesture('swipeUp'), 700],
  [({ apps }) => apps.timers.start(600_000, 'Pasta'), 1100],
  [({ apps }) => apps.calls.ring('dialer'), 1500],
  [({ apps, sim }) => [apps.stopAll(), sim.clock.advance(10_000)], 600],
];

export async function animation(studio: Studio): Promise<Buffer> {
  const phone = await newPhone(studio);
  const { page } = phone;
  await page.clock.install();
  await phone.open({ ...ALONE_AND_STILL, weather: 'off' });
  await phone.run(({ runtime }) =>
    runtime.stores.settings.setState({ borderStyleId: 'rainbow-spectrum' }),
  );
  await phone.skip(10_000);
  await bareWallpaper(phone);
  await page.frames()[1]?.addStyleTag({
    content: `body::after { content: '${CAPTION}'; position: fixed; top: ${CLIP.height - 24}px; left: 12px; font: 11px ${FONTS.medium}; color: #fff }`,
  });
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.clock.runFor(1000);

  const frames: Buffer[] = [];
  for (const [happen, lengthMs] of STORY) {
    await phone.run(happen);
    for (let filmed = 0; filmed < lengthMs; filmed += FRAME_MS) {
      await phone.skip(FRAME_MS);
      await page.clock.runFor(FRAME_MS);
      frames.push(await page.screenshot({ clip: CLIP }));
    }
  }
  return sharp(frames, { join: { animated: true } })
    .webp({ quality: 80, delay: frames.map(() => FRAME_MS) })
    .toBuffer();
}

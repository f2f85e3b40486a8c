import type { Desk } from '../../dev/desk/desk';
import {
  ALONE_AND_STILL,
  bareWallpaper,
  newPhone,
  sheet,
  shoot,
  type Shot,
  type Studio,
} from './studio';

const COMPACT_HEIGHT = 54;
const CARD_HEIGHT = 214;

/** Runs in the page. */
type Staging = (desk: Desk) => unknown;

const COMPACT: Record<string, Staging> = {
  'Music, with charging in the bubble': ({ apps }) => [apps.player.play(), apps.hardware.plugIn()],
  Navigation: ({ apps }) => apps.maps.start(),
  'Screen recording': ({ apps, sim }) => [apps.recorder.start(), sim.clock.jump(12_000)],
  Charging: ({ apps }) => apps.hardware.plugIn(),
  Bluetooth: ({ sim }) =>
    sim.set({ bluetooth: [{ address: '', name: 'Buds', kind: 'headphones', batteryPercent: 80 }] }),
  'Weather, offline': ({ sim }) => sim.set({ online: false }),
};

const CARDS: Record<string, Staging> = {
  Music: ({ apps }) => [apps.player.play(), apps.player.seek(84_000)],
  'A message': ({ apps }) =>
    apps.postShape('signal-message-says-incoming-call-en', {
      messages: [
        { sender: 'Petra Vale', text: 'The ferry is ten minutes late. Meet at the north pier?' },
      ],
      actions: [{ title: 'Reply', freeFormInput: true }],
    }),
  'A call': ({ apps }) => apps.calls.ring('dialer'),
  'A timer': ({ apps, sim }) => [apps.timers.start(600_000, 'Pasta'), sim.clock.jump(190_000)],
  Navigation: ({ apps }) => [apps.maps.start(), apps.maps.nextTurn()],
  'At a glance': async ({ sim }) => {
    const buds = { address: '', name: 'Buds', kind: 'headphones', batteryPercent: 80 } as const;
    sim.set({ bluetooth: [buds], nextAlarmAt: Date.parse('2027-01-16T07:00Z') });
    await sim.clock.advance(30_000);
  },
};

async function clear({ apps, sim }: Desk): Promise<void> {
  apps.stopAll();
  sim.set({ online: true, bluetooth: [] });
  await sim.clock.advance(30_000);
}

export async function islandSheet(studio: Studio): Promise<Buffer> {
  const phone = await newPhone(studio);
  await phone.open(ALONE_AND_STILL);
  await bareWallpaper(phone);

  async function shots(stagings: Record<string, Staging>, expanded: boolean): Promise<Shot[]> {
    const taken: Shot[] = [];
    for (const [label, stage] of Object.entries(stagings)) {
      await phone.run(clear);
      await phone.run(stage);
      if (expanded) await phone.run(({ runtime }) => runtime.island.gesture('hold'));
      taken.push(await shoot(phone, label, expanded ? CARD_HEIGHT : COMPACT_HEIGHT));
    }
    return taken;
  }

  return sheet(studio, 3, await shots(COMPACT, false), await shots(CARDS, true));
}

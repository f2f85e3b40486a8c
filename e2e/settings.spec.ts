import { download, message, PLAYER_PACKAGE, runningTimer } from '../dev/replay/samples';
import { expect, test, type PhonePage } from './support';

const SESSION = {
  id: 'song',
  packageName: PLAYER_PACKAGE,
  title: 'Low Tide at Dusk',
  state: 'playing',
  durationMs: 0,
  positionMs: 0,
  positionAt: 0,
  speed: 1,
  supports: [],
};
const QUIET = {
  media: [],
  bluetooth: [],
  landscape: false,
  battery: { percent: 50, charging: false, plug: 'none' },
};

/** Lets something happen on a quiet phone, reports the island, and leaves the phone quiet again. */
function after({ post = null, world = {}, gesture = null, wait = 0 }) {
  return (phone: PhonePage) =>
    phone.run(
      async ({ sim, runtime: { island }, openEyot }, given) => {
        sim.set(given.world);
        const key = `posted at ${sim.clock.now()}`;
        if (given.post) sim.post({ ...given.post, key });
        await sim.clock.advance(given.wait);
        const felt = sim.haptics.length;
        if (given.gesture) island.gesture(given.gesture);
        await sim.clock.advance(0);
        const { state, front, previewLine, looping } = island.scene.getState();
        const seen = {
          state,
          kind: front?.kind ?? null,
          line: previewLine?.text ?? null,
          looping,
          haptics: sim.haptics.slice(felt),
        };
        sim.remove(key);
        sim.set(given.quiet);
        openEyot();
        await sim.clock.advance(90_000);
        return seen;
      },
      { post, world, gesture, wait, quiet: QUIET },
    );
}

async function restartAt(phone: PhonePage, route: string) {
  await phone.restart();
  await expect(phone.app.getByRole('heading', { name: 'Eyot' })).toBeVisible();
  await phone.run((desk, to) => desk.openEyot(to), route);
}

const music = { world: { media: [SESSION] } };
const charger = { world: { battery: { percent: 50, charging: true, plug: 'ac' } } };

// Each row: the control, what happens, and the island before and after the control is changed.
const SETTINGS = {
  '/': [
    ['switch', 'Island', after(music), { state: 'compact' }, { state: 'hidden' }],
    ['switch', 'Music', after(music), { kind: 'music' }, { kind: 'weather' }],
  ],
  '/behaviour': [
    [
      'slider',
      'Auto-hide delay',
      after({ ...message(), wait: 20_000 }),
      { state: 'notch' },
      { state: 'compact' },
    ],
    [
      'slider',
      'Notification display time',
      after({ ...message(), wait: 7000 }),
      { kind: 'weather' },
      { kind: 'notifications' },
    ],
    ['radio', 'Hide completely', after({ wait: 20_000 }), { state: 'notch' }, { state: 'hidden' }],
    [
      'switch',
      'Hide in landscape',
      after({ world: { ...music.world, landscape: true } }),
      { state: 'hidden' },
      { state: 'compact' },
    ],
    [
      'radio',
      'Expands the island',
      after({ ...music, gesture: 'tap' }),
      { state: 'compact' },
      { state: 'expanded' },
    ],
    [
      'switch',
      'Haptic on expand',
      after({ ...music, gesture: 'hold' }),
      { haptics: ['expand'] },
      { haptics: [] },
    ],
    ['radio', 'Briefly', after({ ...music, wait: 20_000 }), { looping: true }, { looping: false }],
    [
      'radio',
      'Always',
      after({ wait: 20_000 }),
      { looping: false },
      { state: 'notch', looping: true },
    ],
  ],
  '/module/music': [
    [
      'switch',
      'Hide while the player is open',
      after({ world: { ...music.world, foreground: PLAYER_PACKAGE } }),
      { kind: 'music' },
      { kind: 'weather' },
    ],
  ],
  '/module/notifications': [
    [
      'slider',
      'Display time',
      after({ ...message(), wait: 7000 }),
      { kind: 'weather' },
      { kind: 'notifications' },
    ],
    [
      'switch',
      'Preview line',
      after(message()),
      { line: 'Ferry is late' },
      { kind: 'notifications', line: null },
    ],
    [
      'switch',
      'Downloads and live updates',
      after(download()),
      { kind: 'weather' },
      { kind: 'progress' },
    ],
  ],
  '/module/weather': [
    [
      'switch',
      'Keep the weather showing',
      after({ wait: 20_000 }),
      { state: 'notch' },
      { state: 'compact', kind: 'weather' },
    ],
  ],
  '/module/battery': [
    [
      'switch',
      'Show charging only briefly',
      after({ ...charger, wait: 6000 }),
      { kind: 'battery' },
      { kind: 'weather' },
    ],
  ],
  '/module/alarms': [
    [
      'switch',
      'Show on the island',
      after(runningTimer()),
      { kind: 'alarms' },
      { kind: 'weather' },
    ],
  ],
};

for (const [route, rows] of Object.entries(SETTINGS)) {
  for (const [role, name, observe, usual, changed] of rows) {
    test(`“${name}” on ${route} changes the island and survives a restart`, async ({ phone }) => {
      await phone.open({ route, clock: 'still' });
      const control = phone.app.getByRole(role, { name, exact: true });
      const shownValue = role === 'slider' ? 'aria-valuenow' : 'aria-checked';
      const first = await control.getAttribute(shownValue);
      expect(await observe(phone)).toMatchObject(usual);

      const { width, height } = await control.boundingBox();
      await control.click({ position: { x: width - 8, y: height / 2 } });
      await expect(control).not.toHaveAttribute(shownValue, first);
      const chosen = await control.getAttribute(shownValue);
      expect(await observe(phone)).toMatchObject(changed);

      await restartAt(phone, route);
      await expect(control).toHaveAttribute(shownValue, chosen);
      expect(await observe(phone)).toMatchObject(changed);
    });
  }
}

test('the theme and the accent recolour the app and survive a restart', async ({ phone, page }) => {
  await phone.open({ route: '/theme' });
  const choose = (name) => phone.app.getByRole('radio', { name }).click();
  const title = phone.app.getByRole('heading', { name: 'Theme' });
  const [onNight, onLight] = ['rgb(228, 234, 245)', 'rgb(18, 26, 43)'];
  await expect(title).toHaveCSS('color', onNight);

  await choose('System');
  await expect(title).toHaveCSS('color', onLight);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(title).toHaveCSS('color', onNight);

  await choose('Light');
  await choose('Rose');
  await restartAt(phone, '/style');
  await expect(phone.app.getByText('Light · Rose')).toBeVisible();
  await expect(phone.app.getByRole('tab').getByText('Style')).toHaveCSS(
    'color',
    'rgb(179, 34, 99)',
  );
});

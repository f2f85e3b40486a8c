import { readdirSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import type { Locator } from '@playwright/test';

import { message } from '../dev/replay/samples';
import { MODULE_NAMES } from '../src/stores/modules';
import { expect, test, type PhonePage } from './support';

/** Read from the router's folder, so that a new screen is checked without being listed here. */
const ROUTES = readdirSync('src/app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !file.includes('_layout'))
  .map((file) => `/${file.replaceAll('\\', '/').replace(/\(\w+\)\/|index|\+|\.tsx$/g, '')}`)
  .flatMap((route) =>
    route.includes('[name]') ? MODULE_NAMES.map((name) => route.replace('[name]', name)) : route,
  );

const EYOT = '[data-testid="eyot-window"], [aria-modal]';
const CONTROLS = ['button', 'switch', 'radio', 'tab', 'slider']
  .map((role) => `[role=${role}]`)
  .join();

async function show(phone: PhonePage, route: string) {
  await phone.run((desk, to) => desk.openEyot(to), route);
  await expect.poll(() => phone.app.evaluate(() => location.pathname)).toBe(route);
  await expect(phone.app.getByRole('heading').first()).toBeVisible();
  await expect(phone.app.getByRole('progressbar')).toHaveCount(0);
}

async function getCentreY(locator: Locator) {
  const { y, height } = (await locator.boundingBox())!;
  return y + height / 2;
}

async function expectNoSeriousFault(phone: PhonePage, where: string) {
  // Half-faded text would be read as low contrast.
  await expect
    .poll(() =>
      phone.app.evaluate(
        () =>
          document
            .getAnimations()
            .filter(
              (each) => each.playState === 'running' && each.effect.getTiming().iterations === 1,
            ).length,
      ),
    )
    .toBe(0);
  const { violations, passes } = await new AxeBuilder({ page: phone.page })
    .include(['iframe[title="Phone"]', EYOT])
    .analyze();
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
  expect(passes.map(({ id }) => id)).toContain('button-name');
  expect.soft(faults, where).toEqual([]);
}

for (const theme of ['night', 'light']) {
  test.describe(`axe finds no serious fault in ${theme}`, () => {
    test.slow();
    test.beforeEach(async ({ phone }) => {
      await phone.open({ route: '/', clock: 'still' });
      await phone.run(({ sim, runtime }, name) => {
        runtime.stores.theme.setState({ theme: name });
        sim.set({ reduceMotion: true });
      }, theme);
    });

    test('on any screen', async ({ phone }) => {
      expect(ROUTES).toEqual(expect.arrayContaining(['/', '/borders', '/module/music']));
      for (const route of ROUTES) {
        await show(phone, route);
        await expectNoSeriousFault(phone, route);
      }
    });

    test('with permissions missing', async ({ phone }) => {
      await phone.run(({ sim, runtime }) => {
        runtime.stores.setup.setState({ accessibilityConsented: false });
        sim.grant({ overlay: false, accessibility: false, location: false, bluetooth: false });
        sim.set({ listenerBound: false, batteryRestricted: true, advancedProtection: true });
      });
      await expectNoSeriousFault(phone, 'Home');
      await phone.app.getByRole('button', { name: 'Grant Accessibility' }).click();
      await expect(phone.screen.getByRole('dialog')).toBeVisible();
      await expectNoSeriousFault(phone, 'the disclosure');
      await phone.screen.getByRole('button', { name: 'Not now' }).click();
      await show(phone, '/troubleshooting');
      await expectNoSeriousFault(phone, 'Troubleshooting');
      await show(phone, '/onboarding');
      for (const page of [2, 3, 4, 5]) {
        if (page > 2) await phone.app.getByRole('button', { name: 'Next' }).click();
        await expect(phone.app.getByLabel(`Page ${page} of 5`)).toBeVisible();
        await expectNoSeriousFault(phone, `onboarding, page ${page}`);
      }
    });

    test('on a sheet, or with a failed save showing', async ({ phone }) => {
      await show(phone, '/troubleshooting');
      await phone.run(({ sim, runtime }, { post }) => {
        sim.post(post);
        sim.set({ storageFails: true });
        runtime.stores.settings.setState({ hapticOn: false });
      }, message());
      await expect(phone.app.getByRole('alert')).toContainText('Couldn’t save');
      await expectNoSeriousFault(phone, 'a failed save');
      // The notice must not cover the last row.
      await phone.app.getByRole('button', { name: 'Replay set-up' }).click({ trial: true });
      await phone.app.getByRole('button', { name: 'Double pop-ups' }).click();
      await expect(phone.screen.getByRole('button', { name: 'settings of Chat' })).toBeInViewport();
      await expectNoSeriousFault(phone, 'a sheet');
    });
  });
}

for (const landscape of [false, true]) {
  test(`on a small phone${landscape ? ' in landscape' : ''}, no title is cut and no control is too small or off the side`, async ({
    phone,
  }) => {
    await phone.open({ route: '/', size: '320x640', clock: 'still' });
    await phone.run(
      ({ sim }, turned) => sim.set({ landscape: turned, reduceMotion: true }),
      landscape,
    );
    const misfits = () =>
      phone.app.evaluate(
        (app, controls) =>
          [...app.querySelectorAll<HTMLElement>(`${controls}, [role=heading]`)]
            .filter((part) => part.checkVisibility() && !part.closest('[aria-hidden=true]'))
            .filter((part) => {
              const { left, right, width, height } = part.getBoundingClientRect();
              if (left < 0 || right > innerWidth) return true;
              return part.matches(controls)
                ? Math.min(width, height) < 44
                : part.scrollWidth > part.clientWidth;
            })
            .map((part) => part.ariaLabel ?? part.textContent),
        CONTROLS,
      );
    for (const route of ROUTES) {
      await show(phone, route);
      await expect.poll(misfits, { message: route }).toEqual([]);
    }
  });
}

test('the title collapses fully on a screen whose content barely overflows', async ({ phone }) => {
  await phone.open({ route: '/module/calls', clock: 'still' });
  const title = phone.app.getByRole('heading', { name: 'Calls' });
  const backButton = phone.app.getByRole('button', { name: 'Back to Home' });

  await phone.app.getByText('No call').hover();
  await phone.page.mouse.wheel(0, 500);
  await expect.poll(() => getCentreY(title)).toBeCloseTo(await getCentreY(backButton), 0);
});

test.describe('on Appearance at 640 × 320', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.open({ route: '/appearance', size: '320x640', clock: 'still', desk: 'off' });
    await phone.run(({ sim }) => sim.set({ landscape: true, reduceMotion: true }));
  });

  test('the expanded preview is not clipped', async ({ phone }) => {
    await phone.app.getByRole('button', { name: 'Expand the preview' }).click();
    await expect(phone.app.getByText('Song title')).toBeVisible();
    await expect(phone.app.getByTestId('island-preview')).toBeInViewport({ ratio: 1 });
  });

  test('a failed save does not move the footer', async ({ phone }) => {
    const saveButton = phone.app.getByRole('button', { name: 'Save', exact: true });
    await saveButton.hover();
    const expectedY = await getCentreY(saveButton);

    await phone.run(({ sim }) => sim.set({ storageFails: true }));
    await phone.app.getByRole('radio', { name: 'Older' }).click();
    await saveButton.click();
    await expect(phone.app.getByRole('alert')).toContainText('Couldn’t save');
    expect(await getCentreY(saveButton)).toBe(expectedY);
  });
});

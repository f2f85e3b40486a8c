import { expect, test } from '../support';
import { choose, openCalm, playSong, postMessage, restsAs, ring, stopFrames } from './events';

const ON_THE_PILL = { x: 150, y: 26 };

test('a hold expands at 400 ms, and one let go early does nothing', async ({ phone, page }) => {
  await page.clock.install();
  await openCalm(phone);
  await playSong(phone);
  await restsAs(phone, 'compact');
  await stopFrames(phone);
  const { x, y } = await phone.toPage(ON_THE_PILL);
  await page.mouse.move(x, y);

  await page.mouse.down();
  await page.clock.runFor(300);
  expect((await phone.island.getByTestId('island').boundingBox()).width).toBeGreaterThan(224);
  await page.mouse.up();
  await page.clock.runFor(500);
  expect([(await phone.scene()).state, await phone.sent()]).toEqual(['compact', []]);

  await page.mouse.down();
  await page.clock.runFor(390);
  expect((await phone.scene()).state).toBe('compact');
  await page.clock.runFor(30);
  expect((await phone.scene()).state).toBe('expanded');

  await page.mouse.move(x, y + 90, { steps: 3 });
  await page.mouse.up();
  await page.clock.runFor(100);
  expect([(await phone.scene()).state, await phone.sent()]).toEqual(['expanded', []]);
});

test('swipes turn pages, collapse a card and open the shade; the bubble opens', async ({
  phone,
}) => {
  await openCalm(phone);
  await playSong(phone);
  await postMessage(phone);
  const after = async (touch, state, kind) => {
    await touch;
    await expect.poll(() => phone.scene()).toMatchObject({ state, kind });
    await restsAs(phone, state);
  };

  await restsAs(phone, 'compact');
  await after(phone.swipe('left'), 'compact', 'notifications');
  await after(phone.tapBubble(), 'expanded', 'music');
  await after(phone.swipe('right'), 'expanded', 'glance');
  await after(phone.swipe('up'), 'compact', 'music');
  await phone.swipe('down');
  await expect.poll(() => phone.sent()).toEqual(['shade']);
});

test('a swipe that starts on Decline does not decline', async ({ phone }) => {
  await openCalm(phone);
  await ring(phone);
  await restsAs(phone, 'expanded');
  const [card] = await phone.touchable();
  const y = card.y + card.height - 40;

  await phone.drag({ x: 170, y }, { x: 60, y });
  await expect.poll(() => phone.scene()).toMatchObject({ kind: 'glance' });
  await restsAs(phone, 'expanded');
  expect(await phone.sent()).toEqual([]);

  await phone.swipe('right');
  await phone.island.getByRole('button', { name: 'Decline' }).click();
  await expect.poll(() => phone.sent()).toHaveLength(1);
});

test('only the pill and the bubble take touches, not their glow', async ({ phone }) => {
  await openCalm(phone);
  await choose(phone, { borderStyleId: 'rainbow-spectrum', notifPreviewLine: false });
  await playSong(phone);
  await postMessage(phone);
  await restsAs(phone, 'compact');
  const atRest = await phone.run(({ sim }) => sim.window.getState().area);
  expect(atRest.touchable).toEqual([
    { x: 85, y: 8, width: 220, height: 36 },
    { x: 313, y: 8, width: 36, height: 36 },
  ]);

  await phone.tapAt({ x: 150, y: 47 });
  await phone.hold();
  await restsAs(phone, 'expanded');
  await phone.tapOutside();
  await restsAs(phone, 'compact');
  expect(await phone.sent()).toEqual([]);
  await expect.poll(() => phone.run(({ sim }) => sim.window.getState().area)).toEqual(atRest);
});

test('TalkBack reads the island, and can expand it, turn its pages and collapse it', async ({
  phone,
}) => {
  await openCalm(phone);
  await playSong(phone);
  await postMessage(phone);

  // A browser has no such actions, so they are taken from the props that Android would be given.
  const act = (name, action) =>
    phone.island.getByRole('group', { name }).evaluate((element, actionName) => {
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
      while (!fiber.memoizedProps?.accessibilityActions) fiber = fiber.return;
      const { accessibilityActions, onAccessibilityAction } = [fiber, fiber.alternate]
        .map((version) => version?.memoizedProps)
        .find((props) => props['aria-label'] === element.ariaLabel);
      onAccessibilityAction({ nativeEvent: { actionName } });
      return accessibilityActions.map((offered) => offered.name);
    }, action);

  const song = 'Player, Low Tide at Dusk, The Harbour Lights';
  expect(await act(`${song}, 1 of 2`, 'expand')).toEqual([
    'activate',
    'expand',
    'next',
    'previous',
  ]);
  expect(await act(`${song}, 1 of 3`, 'next')).toEqual(['collapse', 'next', 'previous']);
  await act(/^Messages, now, Petra Vale, The ferry .*, 2 of 3$/, 'previous');
  await act(`${song}, 1 of 3`, 'collapse');
  await restsAs(phone, 'compact');
});

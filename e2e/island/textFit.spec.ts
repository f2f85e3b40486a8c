import { VIRTUAL_START } from '../../dev/phone/clocks';
import {
  directions,
  message,
  plugged,
  ringingCall,
  runningTimer,
  song,
} from '../../dev/replay/samples';
import { MINUTE } from '../../src/lib/time';
import { expect, test } from '../support';
import { choose, restsAs } from './events';

test.beforeEach(async ({ phone }) => {
  await phone.open({ clock: 'still', desk: 'off', size: '320x640' });
  await phone.playSteps({ device: { reduceMotion: true } });
});

function getTruncatedTexts(face) {
  // Ionicons are text too, but hidden from accessibility.
  return face
    .locator('[dir="auto"]:not([aria-hidden])')
    .evaluateAll((texts) =>
      texts
        .filter(
          (text) =>
            text.scrollWidth > text.clientWidth || text.scrollHeight > text.clientHeight + 2,
        )
        .map((text) => text.textContent),
    );
}

const PILL_WIDTHS = [104, 120, 136, 152, 168, 180];

const COMPACT_VALUES = {
  'the battery level': plugged(64),
  'a distance': directions(),
  'the weather’s “as of” time': { device: { online: false } },
};

for (const [name, step] of Object.entries(COMPACT_VALUES)) {
  test(`a narrow pill never truncates ${name}`, async ({ phone }) => {
    await phone.playSteps(step);
    for (const widthDp of PILL_WIDTHS) {
      await choose(phone, { widthDp });
      await restsAs(phone, 'compact');
      expect(await getTruncatedTexts(phone.pill), `widthDp ${widthDp}`).toEqual([]);
    }
    await expect(phone.pill).toContainText(/\d/);
  });
}

const UNEVEN_SLOTS = { leading: { offsetXDp: 45 }, trailing: { offsetXDp: -45 } };

for (const [name, settings] of Object.entries(UNEVEN_SLOTS)) {
  test(`the temperature shows once when the ${name} slot is narrow`, async ({ phone }) => {
    await choose(phone, settings);
    await restsAs(phone, 'compact');
    await expect(phone.pill.getByText('18°')).toHaveCount(1);
  });
}

const LONG_ACTIONS = [{ title: 'Als gelesen markieren' }, { title: '既読にしてミュート' }];

const CARDS = {
  'a full battery': [plugged(99), plugged(100)],
  'a call with several page dots': [song(), plugged(64), ringingCall()],
  'a glance with a 12-hour alarm time': [
    { device: { uses24Hour: false, nextAlarmAt: VIRTUAL_START + 150 * MINUTE }, wait: MINUTE },
  ],
  'a timer': [runningTimer()],
  'directions at the widest side margin': [{ settings: { sideMarginDp: 32 } }, directions()],
  'a message with long action labels': [message('Hallo', { actions: LONG_ACTIONS })],
};

for (const [name, steps] of Object.entries(CARDS)) {
  test(`on a 320 dp screen, the card for ${name} truncates no text`, async ({ phone }) => {
    await phone.playSteps(...steps, { gesture: 'hold' });
    await restsAs(phone, 'expanded');
    expect(await getTruncatedTexts(phone.card)).toEqual([]);
  });
}

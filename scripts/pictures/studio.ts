import type { Browser } from '@playwright/test';

import type { PageOptions } from '../../dev/desk/options';
import { PhonePage } from '../../e2e/support/phonePage';
import { CAPTION, LABEL_FONT } from './labels';

export const SCREEN = { width: 390, height: 844 };

const SHARPNESS = 2;
const SETTLING_MS = 1200;

const SHEET_STYLE = `
  @font-face { font-family: Inter; src: url(data:font/ttf;base64,${LABEL_FONT.toString('base64')}) }
  body { width: max-content; margin: 0; padding: 20px; background: #080b12; color: #95a3c0; font: 13px Inter }
  section { display: grid; gap: 14px; margin-bottom: 18px }
  figure { display: grid; gap: 8px; justify-items: center; margin: 0 }
  img { width: ${SCREEN.width}px; border-radius: 16px; outline: 1px solid #829bcd2b }
  p { margin: 0; text-align: right }`;

export interface Shot {
  label: string;
  png: Buffer;
}

/** A browser and the address of the dev page. */
export interface Studio {
  browser: Browser;
  url: string;
}

export async function newPhone({ browser, url }: Studio): Promise<PhonePage> {
  const view = { viewport: SCREEN, deviceScaleFactor: SHARPNESS, timezoneId: 'UTC' };
  return new PhonePage(await browser.newPage({ baseURL: url, ...view }));
}

export const ALONE_AND_STILL: PageOptions = { desk: 'off', clock: 'still' };

/** The wallpaper alone sets the island off best. */
export async function bareWallpaper({ page }: PhonePage): Promise<void> {
  await page.frames()[1]?.addStyleTag({ content: '.status-bar, .wallpaper > * { opacity: 0 }' });
}

/** The top of the screen, once its motion has settled. */
export async function shoot({ page }: PhonePage, label: string, height: number): Promise<Shot> {
  await page.waitForTimeout(SETTLING_MS);
  return { label, png: await page.screenshot({ clip: { x: 0, y: 0, ...SCREEN, height } }) };
}

/** Labelled shots in a grid, each group starting a new row. */
export async function sheet(
  { browser }: Studio,
  columns: number,
  ...groups: Shot[][]
): Promise<Buffer> {
  const figure = ({ label, png }: Shot): string =>
    `<figure><img src="data:image/png;base64,${png.toString('base64')}">${label}</figure>`;
  const section = (shots: Shot[]): string =>
    `<section style="grid-template-columns: repeat(${columns}, auto)">${shots.map(figure).join('')}</section>`;

  const page = await browser.newPage({ deviceScaleFactor: 1.5 });
  await page.setContent(
    `<style>${SHEET_STYLE}</style>${groups.map(section).join('')}<p>${CAPTION}</p>`,
  );
  return page.locator('body').screenshot();
}

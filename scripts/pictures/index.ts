import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';
import sharp from 'sharp';

import { chromiumLaunchOptions } from '../../dev/hosting/chromium';
import { hostPage } from '../../dev/hosting/staticPage';
import { animation } from './animation';
import { borderSheet } from './borderSheet';
import { islandSheet } from './islandSheet';
import { screenSheet } from './screenSheet';
import type { Studio } from './studio';

const FOLDER = 'docs/pictures';

async function still(png: Promise<Uint8Array>): Promise<Buffer> {
  return sharp(await png)
    .webp({ quality: 92, smartSubsample: true })
    .toBuffer();
}

const PICTURES: Record<string, (studio: Studio) => Promise<Buffer>> = {
  island: (studio) => still(islandSheet(studio)),
  screens: (studio) => still(screenSheet(studio)),
  borders: () => still(borderSheet()),
  motion: animation,
};

async function takePictures(): Promise<void> {
  const browser = await chromium.launch(chromiumLaunchOptions());
  const { url, close } = await hostPage();
  await mkdir(FOLDER, { recursive: true });
  for (const [name, take] of Object.entries(PICTURES)) {
    const file = path.join(FOLDER, `${name}.webp`);
    await writeFile(file, await take({ browser, url }));
    await Promise.all(browser.contexts().map((context) => context.close()));
    console.log(file);
  }
  await browser.close();
  close();
}

void takePictures();

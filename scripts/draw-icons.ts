import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { themes } from '../mobile/constants/theme';
import { mobileRoot } from './expo';

// Redraws the committed icons: a round thatched house with a health cross for its door.
// Run it with `npx tsx scripts/draw-icons.ts CHROMIUM`, naming the browser's executable.
const { tabBar: teal, accent: mint, text: white } = themes.navy.colors;
const HOUSE = `
  <path d="M50 22 79 48Q50 54 21 48Z" fill="${mint}" stroke="${mint}" stroke-width="4" stroke-linejoin="round"/>
  <path fill="${white}" fill-rule="evenodd"
    d="M29 55Q50 58 71 55V75Q71 78 68 78.5Q50 81 32 78.5Q29 78 29 75ZM47.3 60v5.3H42v5.4h5.3V76h5.4v-5.3H58v-5.4h-5.3V60Z"/>`;

const IMAGES = [
  { name: 'icon', pixels: 1024, margin: 0, ground: teal },
  { name: 'mark', pixels: 128, margin: -4, ground: teal },
  // Android masks an adaptive icon to its middle two thirds.
  { name: 'emblem', pixels: 1024, margin: 20, ground: 'transparent' },
];

const browser = await chromium.launch({ executablePath: process.argv[2] });
for (const { name, pixels, margin, ground } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
  const side = 100 + 2 * margin;
  await page.setContent(
    `<body style="margin:0;background:${ground}"><svg style="display:block" viewBox="${-margin} ${-margin} ${side} ${side}">${HOUSE}</svg>`,
  );
  await page.screenshot({
    path: join(mobileRoot, `assets/images/${name}.png`),
    omitBackground: true,
  });
}
await browser.close();

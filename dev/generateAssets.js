// Draws the icons and synthesises the alarm sound into assets/. Run it with `npm run assets`.
import { writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';
import { WaveFile } from 'wavefile';

import { colors } from '../styles/colors';
import { LOGO_PATHS } from '../styles/logo';
import { getChromiumLaunchOptions } from './chromium';

// `logoScale` is the logo's share of the image width. Android masks adaptive icons to 61 %.
const IMAGES = [
  { fileName: 'icon.png', size: 1024, logoScale: 0.76, background: colors.background },
  { fileName: 'adaptive-icon.png', size: 1024, logoScale: 0.54 },
  { fileName: 'adaptive-icon-monochrome.png', size: 1024, logoScale: 0.5, isMonochrome: true },
  { fileName: 'splash-icon.png', size: 512, logoScale: 0.98 },
  { fileName: 'notification-icon.png', size: 96, logoScale: 0.92, isMonochrome: true },
];

const SAMPLE_RATE = 22050;
const TONE_SECONDS = 0.18;
// Two rising phrases in the range that carries over road noise. Zero is silence.
const PHRASE_FREQUENCIES = [988, 1319, 1760, 0, 988, 1319, 1760, 0, 0, 0];
const PHRASE_COUNT = 4;

function buildImageHtml({ logoScale, background = 'transparent', isMonochrome }) {
  const logoPaths = isMonochrome ? LOGO_PATHS.filter(({ fill }) => fill === 'none') : LOGO_PATHS;
  const elements = logoPaths.map(
    ({ d, stroke, strokeWidth, fill }) =>
      `<path d="${d}" fill="${fill}" stroke="${isMonochrome ? 'white' : stroke}" stroke-width="${strokeWidth}" />`,
  );
  return `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
    <svg viewBox="0 0 100 100" width="${logoScale * 100}%" stroke-linecap="round">${elements.join('')}</svg>`;
}

async function writeImages() {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const image of IMAGES) {
    const page = await browser.newPage({ viewport: { width: image.size, height: image.size } });
    await page.setContent(buildImageHtml(image));
    await page.screenshot({ path: `assets/${image.fileName}`, omitBackground: !image.background });
  }
  await browser.close();
}

function synthesizeTone(frequency) {
  const length = Math.round(SAMPLE_RATE * TONE_SECONDS);
  return Array.from({ length }, (_, index) => {
    const phase = (2 * Math.PI * frequency * index) / SAMPLE_RATE;
    const envelope = Math.min(1, index / 100, (length - index) / 600);
    return Math.round(30000 * envelope * (Math.sin(phase) + Math.sin(3 * phase) / 4));
  });
}

function writeAlarmSound() {
  const samples = Array(PHRASE_COUNT).fill(PHRASE_FREQUENCIES).flat().flatMap(synthesizeTone);
  const wave = new WaveFile();
  wave.fromScratch(1, SAMPLE_RATE, '16', samples);
  writeFileSync('assets/limit_alarm.wav', wave.toBuffer());
}

writeAlarmSound();
writeImages();

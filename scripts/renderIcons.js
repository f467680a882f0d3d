// Renders the app icon, splash image and notification icon in src/assets/ from the logo coin.
import path from 'node:path';
import { EMBLEM_PATHS } from '../src/components/ItemArt/emblems.js';
import { BRAND_COLORS } from '../src/theme/colors.js';
import { launchChromium } from './launchChromium.js';

const { metalGradient, heroGradient, engraving } = BRAND_COLORS;
const [highlight, midtone, shade] = metalGradient;

const COIN = `
  <linearGradient id="metal" x2="1" y2="1">
    <stop stop-color="${highlight}"/><stop offset=".5" stop-color="${midtone}"/>
    <stop offset="1" stop-color="${shade}"/>
  </linearGradient>
  <circle cx="50" cy="50" r="49" fill="url(#metal)"/>
  <circle cx="50" cy="50" r="43" fill="none" stroke="${engraving}" stroke-opacity=".55"
    stroke-width="1.8" stroke-linecap="round" stroke-dasharray=".1 5.529"/>
  <circle cx="50" cy="50" r="37" fill="${highlight}" fill-opacity=".22" stroke="${highlight}"/>
  <path d="${EMBLEM_PATHS.logo}" fill="${engraving}"/>`;

const SILHOUETTE = `<path fill="white" fill-rule="evenodd"
  d="M50 14a36 36 0 1 0 0 72 36 36 0 1 0 0-72z${EMBLEM_PATHS.logo}"/>`;

const IMAGES = [
  { name: 'icon', size: 1024, margin: 18, background: `linear-gradient(160deg, ${heroGradient})` },
  { name: 'adaptive-icon', size: 1024, margin: 48 },
  { name: 'splash-icon', size: 512, margin: 0 },
  { name: 'notification-icon', size: 96, margin: -8, content: SILHOUETTE },
];

const browser = await launchChromium();
for (const { name, size, margin, background = 'none', content = COIN } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const viewBox = `${-margin} ${-margin} ${100 + 2 * margin} ${100 + 2 * margin}`;
  await page.setContent(
    `<body style="margin:0"><svg viewBox="${viewBox}" style="display:block;background:${background}">${content}</svg>`,
  );
  const outputPath = path.resolve(import.meta.dirname, `../src/assets/${name}.png`);
  await page.screenshot({ path: outputPath, omitBackground: background === 'none' });
}
await browser.close();

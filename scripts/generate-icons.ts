// Renders every icon from assets/mark.svg. The output is committed, because Expo reads it.

import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import appConfig from '../app.json';

interface Icon {
  path: string;
  size: number;
  background?: 'square' | 'roundedSquare';
  markScale?: number;
}

const ACCENT_COLOR = appConfig.expo.primaryColor;
const MARK_SIZE = 100;
const CORNER_RADIUS = 24;
// Launchers show the central 72 dp of a 108 dp adaptive icon.
const ADAPTIVE_SCALE = 72 / 108;
// A status bar icon fills 22 dp of its 24 dp.
const NOTIFICATION_SCALE = 1.3;
const NOTIFICATION_SIZES = { mdpi: 24, hdpi: 36, xhdpi: 48, xxhdpi: 72, xxxhdpi: 96 };

const ICONS: Icon[] = [
  { path: 'assets/images/mark.png', size: 288 },
  { path: 'assets/images/icon.png', size: 1024, background: 'square' },
  { path: 'assets/images/adaptive-icon.png', size: 1024, markScale: ADAPTIVE_SCALE },
  { path: 'assets/images/splash-icon.png', size: 512, background: 'roundedSquare' },
  { path: 'assets/images/favicon.png', size: 96, background: 'roundedSquare', markScale: 1.15 },
  { path: 'public/icons/apple-touch-icon.png', size: 180, background: 'square' },
  { path: 'public/icons/icon-192.png', size: 192, background: 'roundedSquare' },
  { path: 'public/icons/icon-512.png', size: 512, background: 'roundedSquare' },
  { path: 'public/icons/maskable-512.png', size: 512, background: 'square', markScale: 0.85 },
  ...Object.entries(NOTIFICATION_SIZES).map(([density, size]) => ({
    path: `plugins/android-resources/drawable-${density}/ic_notification.png`,
    size,
    markScale: NOTIFICATION_SCALE,
  })),
];

function renderIcon(markSvg: string, { size, background, markScale = 1 }: Icon): Buffer {
  const radius = background === 'roundedSquare' ? CORNER_RADIUS : 0;
  const offset = (MARK_SIZE * (1 - markScale)) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${MARK_SIZE} ${MARK_SIZE}">
    <rect width="100%" height="100%" rx="${radius}" fill="${background ? ACCENT_COLOR : 'none'}" />
    <g transform="translate(${offset} ${offset}) scale(${markScale})">${markSvg}</g>
  </svg>`;
  return new Resvg(svg, { fitTo: { mode: 'width', value: size } }).render().asPng();
}

const markSvg = readFileSync('assets/mark.svg', 'utf8');
for (const icon of ICONS) {
  mkdirSync(dirname(icon.path), { recursive: true });
  writeFileSync(icon.path, renderIcon(markSvg, icon));
}

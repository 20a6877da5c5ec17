// Redraws assets/ from the palette: npx tsx scripts/drawIcons.ts
import path from "node:path";

import { chromium } from "@playwright/test";

import { PALETTES } from "../theme/palette";
import { chromiumOptions } from "./chromium";

interface Picture {
  file: string;
  pixels: number;
  /** The mark's side as a share of the picture's. */
  scale: number;
  ink: string;
  /** Transparent when absent. */
  ground?: string;
}

const { light, dark } = PALETTES;
const onAccent = { ink: light["on-accent"], ground: light.accent };

/** A square that fits the 66 dp circle that every Android launcher leaves of the 108 dp layer. */
const ADAPTIVE_SCALE = 0.4;
/** Android 12 crops the splash picture to a circle. */
const SPLASH_SCALE = 0.62;

const PICTURES: Picture[] = [
  { file: "icon.png", pixels: 1024, scale: 0.64, ...onAccent },
  { file: "adaptive-icon.png", pixels: 432, scale: ADAPTIVE_SCALE, ink: onAccent.ink },
  { file: "favicon.png", pixels: 48, scale: 0.84, ...onAccent },
  { file: "splash-light.png", pixels: 768, scale: SPLASH_SCALE, ink: light.accent },
  { file: "splash-dark.png", pixels: 768, scale: SPLASH_SCALE, ink: dark.accent },
];

/** The corner of the keypad in a 100-unit square: % and ¥ beside the tall = key, signs cut out. */
const MARK = `
  <g fill="white">
    <rect width="47" height="47" rx="10" />
    <rect y="53" width="47" height="47" rx="10" />
    <rect x="53" width="47" height="100" rx="10" />
  </g>
  <g fill="none" stroke="black" stroke-width="4" stroke-linecap="round" stroke-linejoin="round">
    <path d="M33 12 14 35" />
    <circle cx="14.5" cy="15.5" r="4.2" stroke-width="3.4" />
    <circle cx="32.5" cy="31.5" r="4.2" stroke-width="3.4" />
    <path d="M14.5 63.5 23.5 76 32.5 63.5M23.5 76V90M15 76.5H32M15 83.5H32" />
    <path d="M65 43.5H88M65 56.5H88" stroke-width="6" />
  </g>`;

function draw({ pixels, scale, ink, ground = "transparent" }: Picture): string {
  const side = 100 / scale;
  const edge = (100 - side) / 2;
  return `
    <body style="margin: 0; background: ${ground}">
      <svg width="${pixels}" height="${pixels}" viewBox="${edge} ${edge} ${side} ${side}" display="block">
        <mask id="mark">${MARK}</mask>
        <rect x="-2" y="-2" width="104" height="104" fill="${ink}" mask="url(#mark)" />
      </svg>
    </body>`;
}

async function main(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  try {
    const page = await browser.newPage();
    for (const picture of PICTURES) {
      await page.setViewportSize({ width: picture.pixels, height: picture.pixels });
      await page.setContent(draw(picture));
      await page.screenshot({
        path: path.join(__dirname, "..", "assets", picture.file),
        omitBackground: !picture.ground,
      });
    }
  } finally {
    await browser.close();
  }
}

void main();

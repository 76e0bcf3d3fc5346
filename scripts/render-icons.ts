// Draws the app's icons into assets/. Run it with `npm run icons` after changing the mark.
import { chromium } from '@playwright/test';
import { getLaunchOptions } from '../e2e/support/chromium';
import { JOB_COLORS } from '../lib/domain/job';
import { DIAL_ARCS, DIAL_HANDS } from '../lib/theme/dial';
import { lightColors } from '../lib/theme/tokens';

interface IconFile {
  name: string;
  pixelCount: number;
  /** The dial is 108 units wide, so a larger view leaves more margin. */
  viewSize: number;
  hasBackground?: boolean;
  isMonochrome?: boolean;
}

const ICON_FILES: IconFile[] = [
  { name: 'icon', pixelCount: 1024, viewSize: 152, hasBackground: true },
  { name: 'adaptive-icon', pixelCount: 1024, viewSize: 220 },
  { name: 'monochrome-icon', pixelCount: 1024, viewSize: 220, isMonochrome: true },
  { name: 'notification-icon', pixelCount: 96, viewSize: 120, isMonochrome: true },
];

function drawIcon({ viewSize, hasBackground, isMonochrome }: IconFile): string {
  const { hero, heroFill, onHero } = lightColors;
  const arcs = DIAL_ARCS.map(
    ({ path, color }) =>
      `<path d="${path}" stroke="${isMonochrome ? onHero : JOB_COLORS[color]}"/>`,
  );
  return `<body style="margin:0;background:${hasBackground ? hero : 'none'}">
    <svg style="display:block" viewBox="${-viewSize / 2} ${-viewSize / 2} ${viewSize} ${viewSize}" fill="none" stroke-width="11" stroke-linecap="round" stroke-linejoin="round">
      <circle r="48" stroke="${heroFill}"/>${arcs.join('')}<path d="${DIAL_HANDS}" stroke="${onHero}" stroke-width="9"/>
    </svg></body>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  for (const icon of ICON_FILES) {
    const page = await browser.newPage({
      viewport: { width: icon.pixelCount, height: icon.pixelCount },
    });
    await page.setContent(drawIcon(icon));
    await page.screenshot({ path: `assets/${icon.name}.png`, omitBackground: !icon.hasBackground });
  }
  await browser.close();
}

void renderIcons();

import type { Page } from '@playwright/test';
import { textStyles } from '../../lib/theme/tokens';

/** A browser has no system text size, so this scales each text as a phone at 200 % would. */
export async function enlargeText(page: Page) {
  const scalesByLineHeight = Object.fromEntries(
    Object.values(textStyles).map(({ fontSize, lineHeight, letterSpacing, maxScale }) => [
      `${fontSize}/${lineHeight}/${letterSpacing}`,
      maxScale,
    ]),
  );
  await page.evaluate((scales) => {
    const changes = [
      ...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span, input, textarea'),
    ].map((element) => {
      const style = getComputedStyle(element);
      const [fontSize, lineHeight] = [parseFloat(style.fontSize), parseFloat(style.lineHeight)];

      const scale =
        scales[`${fontSize}/${lineHeight}/${parseFloat(style.letterSpacing) || 0}`] ?? 1.6;
      return { element, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
    });
    for (const { element, fontSize, lineHeight } of changes) {
      element.style.fontSize = `${fontSize}px`;
      if (lineHeight) element.style.lineHeight = `${lineHeight}px`;
    }
  }, scalesByLineHeight);
}

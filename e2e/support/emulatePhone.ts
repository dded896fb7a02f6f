import type { Page } from '@playwright/test';

import { PHONE_VIEWPORT } from './fixtures';

export const STANDARD_PHONE = {
  viewport: PHONE_VIEWPORT,
  insets: { top: 47, bottom: 34 },
  fontScale: 1,
};
export const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
  fontScale: 1,
};
export const LARGE_TEXT_PHONE = { ...STANDARD_PHONE, fontScale: 2 };

/** Matches the elements that react-native-web renders for `Text` and `TextInput`. */
const TEXT_SELECTOR = '[dir=auto], [dir=auto] span, :is(input, textarea)[class^=css-]';
const LAYOUT_DELAY_MS = 200;

export function waitForLayout(page: Page) {
  return page.waitForTimeout(LAYOUT_DELAY_MS);
}

/** Scales each text as iOS does, up to its `maxFontSizeMultiplier`, which a browser ignores. */
function scaleTexts(page: Page, fontScale: number) {
  return page.locator(TEXT_SELECTOR).evaluateAll((elements, fontScale) => {
    const scaledStyles = elements.map((element) => {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      let fiber = element[fiberKey].return;
      while (!['Text', 'TextInput'].includes(fiber.type?.displayName) && fiber.return)
        fiber = fiber.return;
      const { allowFontScaling = true, maxFontSizeMultiplier = fontScale } =
        fiber.memoizedProps ?? {};
      const multiplier = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        fontSize: `${parseFloat(fontSize) * multiplier}px`,
        lineHeight: lineHeight === 'normal' ? 'normal' : `${parseFloat(lineHeight) * multiplier}px`,
      };
    });
    // An animation overrides the inline style without changing it, so it is easy to remove.
    elements.forEach((element, index) =>
      element.animate(scaledStyles[index], { id: 'font-scale', fill: 'forwards' }),
    );
  }, fontScale);
}

export async function emulatePhone(page: Page, { viewport, insets, fontScale } = STANDARD_PHONE) {
  await page.setViewportSize(viewport);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.evaluate((fontScale) => {
    for (const animation of document.getAnimations())
      if (animation.id === 'font-scale') animation.cancel();
    globalThis.sorrelFontScale = fontScale;
    visualViewport.dispatchEvent(new Event('resize'));
  }, fontScale);
  if (fontScale === 1) return;
  await waitForLayout(page);
  await scaleTexts(page, fontScale);
}

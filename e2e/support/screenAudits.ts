import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

export const MIN_TARGET_SIZE = 44;

/** A label that wraps its input is that input's target. */
const TARGET_SELECTORS = [
  'a, button, select, textarea, input:not(label *), label:has(input)',
  '[role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]',
];

export async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
      ),
    );
}

function locateVisible(page: Page, selector: string) {
  return page.locator(`:is(${selector}):not([aria-hidden=true] *):visible`);
}

export function listSmallTargets(page: Page) {
  return locateVisible(page, TARGET_SELECTORS.join()).evaluateAll(
    (elements: HTMLElement[], minSize) =>
      elements
        .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
        .map((element) => element.ariaLabel ?? element.textContent),
    MIN_TARGET_SIZE,
  );
}

/** Returns the texts that extend beyond one of their containers, up to the nearest scroll view. */
export function listOverflowingTexts(page: Page) {
  return locateVisible(page, '[dir=auto]').evaluateAll((elements) => {
    const TOLERANCE = 3;
    return elements
      .filter((element) => {
        const text = element.getBoundingClientRect();
        for (let view = element; view.parentElement; view = view.parentElement) {
          if (/absolute|fixed/.test(getComputedStyle(view).position)) return false;
          const { display, overflow } = getComputedStyle(view.parentElement);
          if (/auto|scroll/.test(overflow)) return false;
          if (display === 'contents') continue;
          const { top, right, bottom, left } = view.parentElement.getBoundingClientRect();
          const overflows = [
            top - text.top,
            text.right - right,
            text.bottom - bottom,
            left - text.left,
          ];
          if (Math.max(...overflows) > TOLERANCE) return true;
        }
        return false;
      })
      .map((element) => element.textContent || element.ariaLabel);
  });
}

/** Returns the words and numbers of ordinary length that are split across two lines. */
export function listSplitWords(page: Page) {
  return locateVisible(page, '[dir=auto]').evaluateAll((elements) =>
    elements
      .flatMap((element) => [...element.childNodes].filter((node) => node instanceof Text))
      .flatMap((node) =>
        [...node.data.matchAll(/(?<=^|\s)[\p{L}\d.,]{2,12}(?=\s|$)/gu)]
          .filter(({ 0: word, index }) => {
            const range = new Range();
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
          })
          .map(([word]) => word),
      ),
  );
}

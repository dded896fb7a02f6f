import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import logins from '@dev/accounts.json';

import { PHONE_VIEWPORT } from './fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const MIN_TARGET_SIZE = 44;
const LAYOUT_DELAY_MS = 250;

const STANDARD_PHONE = { viewport: PHONE_VIEWPORT, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

/** Returns the credentials of a seeded account, whose address is her first name. */
export function getSeededLogin(firstName: string, role = 'member') {
  return {
    email: `${firstName}@example.com`,
    password: logins.find((login) => login.role === role)!.password,
  };
}

async function emulatePhone(page: Page, { viewport, insets }: typeof STANDARD_PHONE) {
  await page.setViewportSize(viewport);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

export async function saveScreenshot(page: Page, fileName: string, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${fileName}.png`),
    animations: 'disabled',
  });
}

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

function listSmallTargets(page: Page) {
  const controls = page.locator(
    ':is(input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]):not([aria-hidden=true] *):visible',
  );
  return controls.evaluateAll(
    (elements: HTMLElement[], minSize) =>
      elements
        .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
        .map((element) => element.ariaLabel ?? element.textContent),
    MIN_TARGET_SIZE,
  );
}

/** Saves `screenshots/<name>.light.png` and `.dark.png`, and audits the screen's accessibility. */
export async function captureScreen(page: Page, name: string, { includesSmallPhone = false } = {}) {
  if (includesSmallPhone) {
    await emulatePhone(page, SMALL_PHONE);
    await saveScreenshot(page, `${name}.small`, 'light');
  }
  await emulatePhone(page, STANDARD_PHONE);
  await saveScreenshot(page, `${name}.dark`, 'dark');
  await saveScreenshot(page, `${name}.light`, 'light');

  // A phone scrolls by touch or by screen reader, so a scroll view needs no keyboard focus.
  const violations = (await listSeriousViolations(page)).filter(
    (violation) => !violation.startsWith('scrollable-region-focusable'),
  );
  expect.soft(violations, `accessibility violations on ${name}`).toEqual([]);
  expect
    .soft(await listSmallTargets(page), `targets under ${MIN_TARGET_SIZE} pt on ${name}`)
    .toEqual([]);
}

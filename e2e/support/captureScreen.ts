import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import logins from '@dev/accounts.json';

import {
  emulatePhone,
  LARGE_TEXT_PHONE,
  SMALL_PHONE,
  STANDARD_PHONE,
  waitForLayout,
} from './emulatePhone';
import {
  listOverflowingTexts,
  listSeriousViolations,
  listSmallTargets,
  listSplitWords,
  MIN_TARGET_SIZE,
} from './screenAudits';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

/** Returns the credentials of a seeded account, whose address is her first name. */
export function getSeededLogin(firstName: string, role = 'member') {
  return {
    email: `${firstName}@example.com`,
    password: logins.find((login) => login.role === role)!.password,
  };
}

export async function saveScreenshot(page: Page, fileName: string, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await waitForLayout(page);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${fileName}.png`),
    animations: 'disabled',
  });
}

export async function auditAccessibility(page: Page, name: string) {
  expect.soft(await listSeriousViolations(page), `accessibility violations on ${name}`).toEqual([]);
  expect
    .soft(await listSmallTargets(page), `targets under ${MIN_TARGET_SIZE} pt on ${name}`)
    .toEqual([]);
}

interface CaptureOptions {
  includesSmallPhone?: boolean;
  /** Is scrolled into view in each layout. */
  scrollTarget?: Locator;
}

async function captureLayout(
  page: Page,
  fileName: string,
  phone: typeof STANDARD_PHONE,
  scrollTarget?: Locator,
) {
  await emulatePhone(page, phone);
  await scrollTarget?.scrollIntoViewIfNeeded();
  await saveScreenshot(page, fileName, 'light');
  expect.soft(await listOverflowingTexts(page), `overflowing texts on ${fileName}`).toEqual([]);
  expect.soft(await listSplitWords(page), `split words on ${fileName}`).toEqual([]);
}

/**
 * Saves `screenshots/<name>.light.png`, `.dark.png` and `.large.png`, which has 200% text, and
 * audits the screen's layout and accessibility.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { includesSmallPhone, scrollTarget }: CaptureOptions = {},
) {
  await captureLayout(page, `${name}.light`, STANDARD_PHONE, scrollTarget);
  await auditAccessibility(page, name);
  await saveScreenshot(page, `${name}.dark`, 'dark');
  if (includesSmallPhone) await captureLayout(page, `${name}.small`, SMALL_PHONE, scrollTarget);
  await captureLayout(page, `${name}.large`, LARGE_TEXT_PHONE, scrollTarget);
  await emulatePhone(page, STANDARD_PHONE);
  await waitForLayout(page);
}

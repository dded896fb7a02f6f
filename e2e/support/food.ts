import type { Page } from '@playwright/test';

import { getText } from './phone';

export const SEARCH_URL_PATTERN = /\/foods\?/;

export async function searchFoods(page: Page, query: string) {
  await page.getByRole('searchbox', { name: 'Search foods' }).fill(query);
}

export async function swipeRowLeft(page: Page, title: string) {
  await getText(page, title).scrollIntoViewIfNeeded();
  const { y } = (await getText(page, title).boundingBox())!;
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 300, y }],
  });
  for (let x = 285; x >= 150; x -= 15)
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

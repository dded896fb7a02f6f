import type { Page, Route } from '@playwright/test';

/** Leaves the requests to `url` pending. The returned function fails them and all later ones. */
export async function holdRequests(page: Page, url: string) {
  const pendingRoutes: Route[] = [];
  let isFailing = false;
  await page.route(url, (route) => (isFailing ? route.abort() : pendingRoutes.push(route)));

  return async function failRequests() {
    isFailing = true;
    await Promise.all(pendingRoutes.map((route) => route.abort()));
  };
}

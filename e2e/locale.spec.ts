import { expect, test } from './support/fixtures';
import { getText } from './support/phone';

const DATES_BY_LOCALE = {
  'de-DE': 'Tuesday 4 March',
  'en-US': 'Tuesday, March 4',
};

for (const [locale, expectedDate] of Object.entries(DATES_BY_LOCALE)) {
  test(`Today shows "${expectedDate}" in ${locale}`, async ({ openPhone, member }) => {
    const page = await openPhone(member, {
      locale,
      timezoneId: 'UTC',
      preparePage: (newPage) => newPage.clock.install({ time: '2025-03-04T12:00:00Z' }),
    });

    await expect(getText(page, expectedDate)).toBeVisible();
  });
}

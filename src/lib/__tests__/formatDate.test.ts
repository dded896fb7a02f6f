import { afterEach, describe, expect, it, vi } from 'vitest';

const { DateTimeFormat } = Intl;

function importWithLocale(locale: string) {
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (_locale, options) {
    return new DateTimeFormat(locale, options);
  });
  vi.resetModules();
  return import('../formatDate');
}

afterEach(() => void vi.restoreAllMocks());

describe('formatDayAndMonth', () => {
  it.each([
    ['en-US', 'Mar 4'],
    ['ja-JP', 'Mar 4'],
    ['en-GB', '4 Mar'],
    ['en-ZA', '4 Mar'],
    ['fr-CA', '4 Mar'],
    ['ar-EG', '4 Mar'],
  ])('in %s returns %s', async (locale, expectedText) => {
    const { formatDayAndMonth } = await importWithLocale(locale);

    expect(formatDayAndMonth('2025-03-04')).toBe(expectedText);
  });
});

import { expect, it } from 'vitest';

import { formatPortion } from '../formatFood';

it.each([
  [135, 'metric', '1 piece · 135 g'],
  [135, 'imperial', '1 piece · 4.8 oz'],
  [5, 'imperial', '1 piece · 5 g'],
])('formats a portion of %i g in %s units as %s', (grams, units, expectedText) => {
  expect(formatPortion({ label: '1 piece', grams }, units)).toBe(expectedText);
});

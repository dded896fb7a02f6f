import { expect, it } from 'vitest';

import { createPlanItem } from '@dev/testing/planFixtures';

import { formatClock, formatLoggedSet, formatPrescription } from '../formatTraining';

it.each([
  ['3 × 8 · 40 kg · rest 90 s', {}],
  ['3 × 8–10 · 40 kg', { targetRepsMax: 10, isSupersetWithNext: true }],
  [
    '3 × 45 s each side',
    { targetDurationSec: 45, isPerSide: true, targetLoadKg: null, restSec: 0 },
  ],
])('formats the prescription %s', (expectedText, item) => {
  expect(formatPrescription(createPlanItem(item), 'metric')).toBe(expectedText);
});

it('formats a prescription in kilograms as a weight that exists in pounds', () => {
  const item = createPlanItem({ targetLoadKg: 22 });

  expect(formatPrescription(item, 'imperial')).toBe('3 × 8 · 50 lb · rest 90 s');
});

it.each([
  ['5 × 45 lb', { reps: 5, loadKg: 20.412 }],
  ['1 rep', { reps: 1, loadKg: 0 }],
  ['30 s · 45 lb', { reps: 0, loadKg: 20.412, durationSec: 30 }],
])('formats the set %s', (expectedText, set) => {
  expect(formatLoggedSet(set, 'imperial')).toBe(expectedText);
});

it.each([
  [5, '0:05'],
  [768, '12:48'],
  [3725, '1:02:05'],
])('formats %i seconds as %s', (totalSec, expectedText) => {
  expect(formatClock(totalSec)).toBe(expectedText);
});

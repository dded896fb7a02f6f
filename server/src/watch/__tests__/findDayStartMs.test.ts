import { describe, expect, it } from 'vitest';

import { findDayStartMs } from '../findDayStartMs';

describe('findDayStartMs', () => {
  it.each([
    ['2025-01-06', 'Pacific/Kiritimati', '2025-01-05T10:00:00.000Z'],
    ['2025-01-06', 'Asia/Kathmandu', '2025-01-05T18:15:00.000Z'],
    ['2025-01-06', 'Pacific/Pago_Pago', '2025-01-06T11:00:00.000Z'],
    ['2025-09-07', 'America/Santiago', '2025-09-07T04:00:00.000Z'],
  ])('starts %s in %s at %s', (date, timezone, expectedStart) => {
    expect(new Date(findDayStartMs(date, timezone)).toISOString()).toBe(expectedStart);
  });
});

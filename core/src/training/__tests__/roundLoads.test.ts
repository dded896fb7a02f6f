import { describe, expect, it } from 'vitest';

import { createPlanItem } from '@dev/testing/planFixtures';

import { QUANTITIES, toDisplayValue, toStoredValue } from '../../common/quantities';
import { roundTargetLoad } from '../roundLoads';

function getMemberLoad(prescribedLoad, coachUnits, memberUnits) {
  const item = createPlanItem({
    targetLoadKg: toStoredValue(prescribedLoad, QUANTITIES.load, coachUnits),
  });
  const { targetLoadKg } = roundTargetLoad(item, memberUnits);
  return toDisplayValue(targetLoadKg, QUANTITIES.load, memberUnits);
}

describe('roundTargetLoad', () => {
  it.each([
    [4, 9],
    [8, 17.5],
    [20, 45],
    [22, 50],
    [500, 1100],
  ])('rounds %d kg to %d lb', (loadKg, expectedLoadLb) => {
    expect(getMemberLoad(loadKg, 'metric', 'imperial')).toBe(expectedLoadLb);
  });

  it.each([
    [0.25, 0.5],
    [35, 16],
    [45, 20],
    [135, 60],
    [1102, 500],
  ])('rounds %d lb to %d kg', (loadLb, expectedLoadKg) => {
    expect(getMemberLoad(loadLb, 'imperial', 'metric')).toBe(expectedLoadKg);
  });

  it.each([
    [48.5, 'imperial'],
    [48.3, 'imperial'],
    [21.25, 'metric'],
    [22.3, 'metric'],
  ])('keeps %d when the coach and the member both use %s units', (load, units) => {
    expect(getMemberLoad(load, units, units)).toBe(load);
  });
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createQuantitySchema } from '../fields';
import { getDisplayRange, QUANTITIES, toDisplayValue, toStoredValue } from '../quantities';
import { convertHeightToCm, convertHeightToImperial } from '../units';

describe.each([
  { name: 'body weight', quantity: QUANTITIES.bodyWeight, min: 552, max: 6613, divisor: 10 },
  { name: 'load', quantity: QUANTITIES.load, min: 0, max: 110_230, divisor: 100 },
  { name: 'circumference', quantity: QUANTITIES.circumference, min: 790, max: 9840, divisor: 100 },
])('an imperial $name', ({ quantity, min, max, divisor }) => {
  const imperialValues = fc.integer({ min, max }).map((value) => value / divisor);
  const options = { seed: 1, numRuns: 10_000 };

  it('is displayed as it was typed', () => {
    const property = fc.property(imperialValues, (value) => {
      expect(toDisplayValue(toStoredValue(value, quantity, 'imperial'), quantity, 'imperial')).toBe(
        value,
      );
    });

    fc.assert(property, options);
  });

  it('converts to a value that the schema accepts', () => {
    const schema = createQuantitySchema(quantity);
    const property = fc.property(imperialValues, (value) => {
      expect(schema.safeParse(toStoredValue(value, quantity, 'imperial')).success).toBe(true);
    });

    fc.assert(property, options);
  });
});

describe('getDisplayRange', () => {
  it('rounds the pound limits inward', () => {
    expect(getDisplayRange(QUANTITIES.bodyWeight, 'imperial')).toEqual({ min: 55.2, max: 661.3 });
  });
});

describe('height conversion', () => {
  it('converts 5 ft 6 in to centimetres', () => {
    expect(convertHeightToCm({ feet: 5, inches: 6 })).toBe(167.64);
  });

  it('carries 12 rounded inches into a foot', () => {
    expect(convertHeightToImperial(182.8)).toEqual({ feet: 6, inches: 0 });
  });
});

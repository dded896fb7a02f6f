import { describe, expect, it } from 'vitest';

import { parseQuantity } from '../parseQuantity';
import { QUANTITIES } from '../quantities';

describe('parseQuantity', () => {
  it.each([
    ['93,5', 93.5],
    ['80.5', 80.5],
    [' 70 kg ', 70],
    ['７０', 70],
    ['70.', 70],
    ['25', 25],
    ['300', 300],
    ['65,500', 65.5],
  ])('reads the weight %j as %d kg', (text, value) => {
    expect(parseQuantity(text, QUANTITIES.bodyWeight, 'metric')).toEqual({ value });
  });

  it.each(['1,200', '1.200', '1 200', '1\u202f200', "1'200", '1200.0'])(
    'reads the energy %j as 1200 kcal',
    (text) => {
      expect(parseQuantity(text, QUANTITIES.mealEnergy, 'metric')).toEqual({ value: 1200 });
    },
  );

  it('reads a separator before three zeros as thousands in an integer', () => {
    expect(parseQuantity('10,000', QUANTITIES.steps, 'metric')).toEqual({ value: 10_000 });
  });

  it('reads blank text as null', () => {
    expect(parseQuantity('  ', QUANTITIES.bodyWeight, 'metric')).toEqual({ value: null });
  });

  it.each(['1.2.3', '1e3', '0x46', 'Infinity', '150 lb'])(
    'refuses the metric weight %j',
    (text) => {
      expect(parseQuantity(text, QUANTITIES.bodyWeight, 'metric')).toEqual({
        error: 'not_a_number',
      });
    },
  );

  it.each(['400', '24.9', '-70'])('reports the weight %j as out of range', (text) => {
    expect(parseQuantity(text, QUANTITIES.bodyWeight, 'metric')).toEqual({ error: 'out_of_range' });
  });

  it('refuses a fraction of a rep', () => {
    expect(parseQuantity('8.5', QUANTITIES.reps, 'metric')).toEqual({ error: 'not_an_integer' });
  });

  it('reports text whose two readings are both in range as ambiguous', () => {
    expect(parseQuantity('1,200', QUANTITIES.customGoalValue, 'metric')).toEqual({
      error: 'ambiguous_number',
    });
  });

  it('stores 150 lb as 68.0 kg', () => {
    expect(parseQuantity('150', QUANTITIES.bodyWeight, 'imperial')).toEqual({ value: 68 });
  });
});

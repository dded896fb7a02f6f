import { describe, expect, it } from 'vitest';

import { removeSurveyTerms, selectPortions } from '../usda/surveyTerms';

describe('removeSurveyTerms', () => {
  it.each([
    ['Milk, NFS', 'Milk'],
    ['Yogurt, NS as to type of milk, plain', 'Yogurt, plain'],
    ['Cream, NS as to light, heavy, or half and half', 'Cream'],
    ['Spinach, cooked, as ingredient', 'Spinach, cooked'],
    ['1 fl oz (NFS)', '1 fl oz'],
    ['1 rib (yield after cooking, bone removed)', '1 rib'],
  ])('converts "%s" to "%s"', (text, expectedText) => {
    expect(removeSurveyTerms(text)).toBe(expectedText);
  });
});

describe('selectPortions', () => {
  const cup = { label: '1 cup', grams: 240 };
  const slice = { label: '1 slice', grams: 30 };

  it('puts the portion with the default weight first', () => {
    expect(selectPortions([cup, slice, { label: 'Quantity not specified', grams: 30 }])).toEqual([
      slice,
      cup,
    ]);
  });

  it('labels a default weight without a portion as a serving', () => {
    expect(selectPortions([{ label: 'Quantity not specified', grams: 85 }])).toEqual([
      { label: '1 serving', grams: 85 },
    ]);
  });

  it.each(['1 cubic inch', '1 surface inch', 'Guideline amount per sandwich', '1 oz yields'])(
    'omits "%s"',
    (label) => {
      expect(selectPortions([{ label, grams: 20 }, cup])).toEqual([cup]);
    },
  );
});

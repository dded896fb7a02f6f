import { describe, expect, it } from 'vitest';

import { createPlanItem } from '@dev/testing/planFixtures';

import { applyTargetText, getTargetText, parseTarget } from '../targets';

describe('parseTarget', () => {
  it.for([
    ['reps', '8', { targetReps: 8, targetRepsMax: null }],
    ['reps', '8-10', { targetReps: 8, targetRepsMax: 10 }],
    ['reps', '8 – 10', { targetReps: 8, targetRepsMax: 10 }],
    ['load', '22,5', { targetLoadKg: 22.5 }],
    ['load', '', { targetLoadKg: null }],
    ['rest', '0', { restSec: 0 }],
    ['rest', '90 s', { restSec: 90 }],
  ] as const)('reads %s "%s"', ([field, text, expectedFields]) => {
    expect(parseTarget(field, text, 'metric')).toEqual({ fields: expectedFields });
  });

  it.for([
    ['reps', '10-8', 'invalid_rep_range'],
    ['reps', '8-', 'invalid_rep_range'],
    ['reps', '6-8-10', 'invalid_rep_range'],
    ['reps', '8-101', 'out_of_range'],
    ['sets', '', 'blank'],
    ['load', '1e3', 'not_a_number'],
  ] as const)('refuses %s "%s" as %s', ([field, text, expectedError]) => {
    expect(parseTarget(field, text, 'metric')).toEqual({ error: expectedError });
  });
});

describe('applyTargetText', () => {
  it('shows 45 lb as typed', () => {
    const item = applyTargetText(createPlanItem(), 'load', '45', 'imperial');

    expect(getTargetText(item, 'load', 'imperial')).toBe('45');
  });

  it('keeps invalid text', () => {
    const item = applyTargetText(createPlanItem(), 'load', '600', 'metric');

    expect(getTargetText(item, 'load', 'metric')).toBe('600');
  });

  it('clears the invalid text of the corrected field only', () => {
    const item = { ...createPlanItem(), invalidTexts: { load: '600', sets: '' } };

    expect(applyTargetText(item, 'load', '60', 'metric').invalidTexts).toEqual({ sets: '' });
  });
});

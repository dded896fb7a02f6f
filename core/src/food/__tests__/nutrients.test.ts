import { describe, expect, it } from 'vitest';

import { createChange } from '@dev/testing/fixtures';

import { RecordSet } from '../../sync/RecordSet';
import { adjustKcal, findTargetOnDate, sumNutrients } from '../nutrients';

describe('sumNutrients', () => {
  it('removes floating-point error', () => {
    const meals = [0.1, 0.2].map((fatG) => ({ kcal: 0, proteinG: 0, carbsG: 0, fatG }));

    expect(sumNutrients(meals).fatG).toBe(0.3);
  });
});

describe('adjustKcal', () => {
  it('estimates a new entry from its macronutrients', () => {
    expect(adjustKcal({ proteinG: 10, carbsG: 20, fatG: 10 })).toBe(210);
  });

  it('keeps the energy that macronutrients do not explain', () => {
    const wine = { kcal: 125, proteinG: 0, carbsG: 4, fatG: 0 };

    expect(adjustKcal({ ...wine, carbsG: 5 }, wine)).toBe(129);
  });

  it('stays within the limit of an entry', () => {
    expect(adjustKcal({ proteinG: 0, carbsG: 0, fatG: 1000 })).toBe(5000);
  });
});

describe('findTargetOnDate', () => {
  const records = new RecordSet([
    createChange('nutritionTargets', {
      effectiveFrom: '2025-01-10',
      kcal: 1800,
      updatedAt: '2025-01-10T10:00:00Z',
    }),
    createChange('nutritionTargets', {
      effectiveFrom: '2025-01-10',
      kcal: 1700,
      updatedAt: '2025-01-10T09:00:00Z',
    }),
    createChange('nutritionTargets', { effectiveFrom: '2025-01-01', kcal: 2000 }),
  ]);

  it('returns the earlier target on the day before a change', () => {
    expect(findTargetOnDate(records, '2025-01-09')?.kcal).toBe(2000);
  });

  it('returns the later of two targets saved on one day', () => {
    expect(findTargetOnDate(records, '2025-01-10')?.kcal).toBe(1800);
  });

  it('returns undefined before the first target', () => {
    expect(findTargetOnDate(records, '2024-12-31')).toBeUndefined();
  });
});

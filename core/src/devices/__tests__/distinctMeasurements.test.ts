import { describe, expect, it } from 'vitest';

import { createImport } from '@dev/testing/testImports';

import type { Measurement } from '../../progress/schemas';
import type { Provider } from '../../sync/recordFields';
import { listDistinctMeasurements } from '../distinctMeasurements';

const weighIn = createImport('measurements', 'scaleC', { weightKg: 65.85 });

describe('listDistinctMeasurements', () => {
  it("omits the hub's rounded copy of a weigh-in", () => {
    const copy = createImport('measurements', 'healthHub', { weightKg: 65.9 });

    expect(listDistinctMeasurements([copy, weighIn])).toMatchObject([{ provider: 'scaleC' }]);
  });

  it('omits a weigh-in whose copy is hidden', () => {
    const copy = createImport('measurements', 'healthHub', { weightKg: 65.85, isHidden: true });

    expect(listDistinctMeasurements([copy, weighIn])).toEqual([]);
  });

  it.each<[string, Provider, Partial<Measurement>]>([
    ['another value', 'healthHub', { weightKg: 66 }],
    ['another date', 'healthHub', { weightKg: 65.85, date: '2025-01-05' }],
    ['the same provider', 'scaleC', { weightKg: 65.85 }],
  ])('keeps a weigh-in with %s', (_title, provider, fields) => {
    const otherWeighIn = createImport('measurements', provider, fields);

    expect(listDistinctMeasurements([otherWeighIn, weighIn])).toHaveLength(2);
  });
});

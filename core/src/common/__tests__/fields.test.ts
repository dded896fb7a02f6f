import { describe, expect, it } from 'vitest';

import { timestampSchema, uuidSchema } from '../fields';

describe('timestampSchema', () => {
  it.each(['1900-01-01T00:00:00+14:00', '2999-12-31T23:59:59-12:00'])(
    'rejects %s, whose year is unsupported in UTC',
    (timestamp) => {
      expect(timestampSchema.safeParse(timestamp).success).toBe(false);
    },
  );

  it('rejects text that is no timestamp without throwing', () => {
    expect(timestampSchema.safeParse('2025-13-45').success).toBe(false);
  });
});

describe('uuidSchema', () => {
  it('lowercases an id', () => {
    expect(uuidSchema.parse('ABCDEF00-0000-4000-8000-000000000001')).toBe(
      'abcdef00-0000-4000-8000-000000000001',
    );
  });
});

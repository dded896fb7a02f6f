import { describe, expect, it } from 'vitest';

import { getDateAfterPlans, getDefaultStartDate, sortAssignableClients } from '../assignOptions';

const TODAY = '2025-01-08';

describe('getDefaultStartDate', () => {
  it('is the day after a plan that is ending', () => {
    const client = { planEndDate: '2025-01-12', attentionReasons: ['planEnding'] };

    expect(getDefaultStartDate([client], TODAY)).toBe('2025-01-13');
  });

  it('is today in the middle of a plan', () => {
    const client = { planEndDate: '2025-03-02', attentionReasons: [] };

    expect(getDefaultStartDate([client], TODAY)).toBe('2025-01-08');
  });
});

describe('getDateAfterPlans', () => {
  it('follows the latest end date', () => {
    const clients = ['2025-02-02', null, '2025-01-12'].map((planEndDate) => ({ planEndDate }));

    expect(getDateAfterPlans(clients)).toBe('2025-02-03');
  });
});

describe('sortAssignableClients', () => {
  it('orders a pinned client, then those who need a plan, then the others', () => {
    const clients = [
      { id: 'ana', name: 'Ana', attentionReasons: [] },
      { id: 'zoe', name: 'Zoe', attentionReasons: [] },
      { id: 'sade', name: 'Sade', attentionReasons: ['noPlan'] },
      { id: 'jo', name: 'Jo', attentionReasons: ['planEnding'] },
    ];

    const ids = sortAssignableClients(clients, ['zoe']).map(({ id }) => id);

    expect(ids).toEqual(['zoe', 'jo', 'sade', 'ana']);
  });
});

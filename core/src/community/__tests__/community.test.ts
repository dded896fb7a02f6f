import { describe, expect, it } from 'vitest';

import { getDisplayName } from '../displayName';
import { countReasons, listContentActions } from '../moderation';
import { buildRoster } from '../roster';

describe('getDisplayName', () => {
  it.each([
    ['Priya Nair', 'Priya N.'],
    ['Inés Fernández-Villalobos de la Cruz', 'Inés C.'],
    ['Ana  émile', 'Ana É.'],
    ['Sade', 'Sade'],
  ])('shortens the member %s to %s', (name, expected) => {
    expect(getDisplayName(name, 'member')).toBe(expected);
  });

  it("keeps a coach's full name", () => {
    expect(getDisplayName('Dana Reyes', 'coach')).toBe('Dana Reyes');
  });
});

describe('countReasons', () => {
  it('puts the most frequent reason first', () => {
    expect(countReasons(['Advice', 'Spam', 'Spam'])).toEqual([
      { reason: 'Spam', count: 2 },
      { reason: 'Advice', count: 1 },
    ]);
  });
});

describe('listContentActions', () => {
  const content = { authorId: 'priya', authorRole: 'member' };

  it('offers the author only deletion', () => {
    expect(listContentActions(content, { id: 'priya', role: 'member' }, false)).toEqual(['delete']);
  });

  it('offers a moderator only hiding', () => {
    expect(listContentActions(content, { id: 'dana', role: 'coach' }, true)).toEqual(['hide']);
  });

  it('offers no blocking of a coach', () => {
    const coachContent = { authorId: 'dana', authorRole: 'coach' };

    expect(listContentActions(coachContent, { id: 'maya', role: 'member' }, false)).toEqual([
      'report',
    ]);
  });
});

describe('buildRoster', () => {
  it("lists a group member who is not the coach's client last", () => {
    const groupMembers = [{ id: 'ana', displayName: 'Ana E.', role: 'member' }];

    expect(buildRoster([{ id: 'maya', name: 'Maya Torres' }], groupMembers)).toEqual([
      { id: 'maya', name: 'Maya Torres', isClient: true, isInGroup: false },
      { id: 'ana', name: 'Ana E.', isClient: false, isInGroup: true },
    ]);
  });
});

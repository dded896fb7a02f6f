import { describe, expect, it } from 'vitest';

import { filterClients } from '../filterClients';

const CLIENTS = ['Inés Fernández-Villalobos', 'Małgorzata Sørensen', 'Erin O’Brien'].map(
  (name) => ({ name }),
);

describe('filterClients', () => {
  it.each([
    ['ines', 'Inés Fernández-Villalobos'],
    [' FERNANDEZ  ines ', 'Inés Fernández-Villalobos'],
    ['malgorzata sorensen', 'Małgorzata Sørensen'],
    ["o'brien", 'Erin O’Brien'],
  ])('matches "%s" to %s', (searchText, expectedName) => {
    expect(filterClients(CLIENTS, searchText)).toEqual([{ name: expectedName }]);
  });

  it('treats pattern characters as text', () => {
    expect(filterClients(CLIENTS, '.*')).toEqual([]);
  });
});

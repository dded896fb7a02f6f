import { expect, it } from 'vitest';

import { addDays, getIsoWeekday, getLatestCurrentDate, getWeekRange } from '../dates';

it('adds days across a daylight-saving change', () => {
  expect(addDays('2027-03-13', 2)).toBe('2027-03-15');
});

it('numbers Sunday 7', () => {
  expect(getIsoWeekday('2027-01-10')).toBe(7);
});

it('starts a week on Monday, across a year boundary', () => {
  expect(getWeekRange('2027-01-03')).toEqual({ from: '2026-12-28', to: '2027-01-03' });
});

it('treats tomorrow as current from 10:00 UTC', () => {
  expect(getLatestCurrentDate(Date.parse('2027-01-09T10:00:00Z'))).toBe('2027-01-10');
});

import { describe, expect, it } from 'vitest';

import { DAY_MS } from '../../common/dates';
import { summarizeClient } from '../summarizeClient';

const NOW_MS = Date.parse('2025-01-20T12:00:00Z');
const MISSED_WORKOUTS = ['2025-01-14', '2025-01-15', '2025-01-16'].map((date) => ({
  date,
  isDone: false,
}));

function listReasons(fields) {
  const activity = {
    today: '2025-01-20',
    coachAssignedDate: '2025-01-01',
    lastLogDate: '2025-01-20',
    activeAssignment: { title: 'Strong Start', startDate: '2025-01-06', weeks: 8 },
    workouts: [],
    habits: [],
    pauses: [],
    painLogId: null,
    unreadCount: 0,
    unansweredMessageAtMs: null,
    hasUnreadCheckIn: false,
    ...fields,
  };
  return summarizeClient(activity, NOW_MS).attentionReasons;
}

function createOneWeekAssignment(startDate) {
  return { title: 'Strong Start', startDate, weeks: 1 };
}

describe('attention reasons', () => {
  it.each([
    ['reportedPain', 'an unread pain report', { painLogId: 'log' }],
    [
      'awaitingReply',
      'a read message without a reply',
      { unansweredMessageAtMs: NOW_MS - 2 * DAY_MS },
    ],
    [
      'awaitingReply',
      'an unread message of any age',
      { unansweredMessageAtMs: NOW_MS - 30 * DAY_MS, unreadCount: 1 },
    ],
    [
      'inactive',
      'a last log five days ago',
      { lastLogDate: '2025-01-15', workouts: MISSED_WORKOUTS },
    ],
    ['inactive', 'no log since her assignment', { lastLogDate: null }],
    ['unreadCheckIn', 'an unread check-in', { hasUnreadCheckIn: true }],
    ['lowAdherence', 'three missed workouts', { workouts: MISSED_WORKOUTS }],
    ['noPlan', 'no assignment', { activeAssignment: null }],
    [
      'noPlan',
      'a plan that ended yesterday',
      { activeAssignment: createOneWeekAssignment('2025-01-13') },
    ],
    [
      'planEnding',
      'a plan that ends today',
      { activeAssignment: createOneWeekAssignment('2025-01-14') },
    ],
    [
      'planEnding',
      'a plan with seven days left',
      { activeAssignment: createOneWeekAssignment('2025-01-20') },
    ],
  ])('are [%s] for %s', (expectedReason, _description, fields) => {
    expect(listReasons(fields)).toEqual([expectedReason]);
  });

  it.each([
    ['a read message from three days ago', { unansweredMessageAtMs: NOW_MS - 3 * DAY_MS }],
    ['a last log four days ago', { lastLogDate: '2025-01-16' }],
    ['a new client without a log', { lastLogDate: null, coachAssignedDate: '2025-01-19' }],
    ['one missed workout', { workouts: MISSED_WORKOUTS.slice(0, 1) }],
    ['a plan with eight days left', { activeAssignment: createOneWeekAssignment('2025-01-21') }],
    [
      'a paused client without recent logs',
      {
        lastLogDate: '2025-01-05',
        workouts: MISSED_WORKOUTS,
        pauses: [{ startDate: '2025-01-19', endDate: null }],
      },
    ],
    [
      'a client whose pause ended yesterday',
      { lastLogDate: '2025-01-05', pauses: [{ startDate: '2025-01-06', endDate: '2025-01-19' }] },
    ],
  ])('are empty for %s', (_description, fields) => {
    expect(listReasons(fields)).toEqual([]);
  });
});

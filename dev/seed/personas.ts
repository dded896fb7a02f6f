import type { UnitSystem } from '@core/common/units';

/** The traits from which each feature's seed derives a member's history. */
export interface Persona {
  name: string;
  /** The days since she joined. */
  historyDayCount: number;
  /** The probability that she completes a scheduled item. */
  completionRate: number;
  /** The most recent days, on which she logged nothing. */
  inactiveDayCount?: number;
  planState?: 'none' | 'ending';
  hasReportedPain?: boolean;
  isAwaitingReply?: boolean;
  units?: UnitSystem;
}

export const PRIMARY_MEMBER: Persona = {
  name: 'Maya Torres',
  historyDayCount: 92,
  completionRate: 0.9,
};

export const OTHER_CLIENTS: Persona[] = [
  {
    name: 'Aisha Khan',
    historyDayCount: 40,
    completionRate: 0.8,
    hasReportedPain: true,
    isAwaitingReply: true,
  },
  { name: 'Lena Brandt', historyDayCount: 33, completionRate: 0.7, inactiveDayCount: 5 },
  {
    name: 'Sade Okoro',
    historyDayCount: 1,
    completionRate: 0,
    planState: 'none',
    isAwaitingReply: true,
  },
  { name: 'Priya Nair', historyDayCount: 45, completionRate: 0.97 },
  { name: 'Jo Olsen', historyDayCount: 24, completionRate: 0.8 },
  { name: 'Erin Walsh', historyDayCount: 30, completionRate: 0.8, units: 'imperial' },
  { name: 'Hana Sato', historyDayCount: 54, completionRate: 0.9, planState: 'ending' },
  { name: 'Camille Laurent', historyDayCount: 19, completionRate: 0.35 },
  { name: 'Grace Mensah', historyDayCount: 27, completionRate: 0.9 },
  { name: 'Inés Fernández-Villalobos de la Cruz', historyDayCount: 16, completionRate: 0.85 },
  { name: 'Tess Miller', historyDayCount: 12, completionRate: 0.95, units: 'imperial' },
];

export const WAITING_MEMBER: Persona = {
  name: 'Noor Haddad',
  historyDayCount: 0,
  completionRate: 0,
};

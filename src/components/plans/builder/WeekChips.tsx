import type { ReactNode } from 'react';

import { listWeeks } from '@core/plans/editPlan';

import { t } from '@/i18n';

import { SingleChoiceChips } from '../../Chips';

interface WeekChipsProps {
  weekCount: number;
  value: number;
  onChange: (week: number) => void;
}

export function WeekChips({ weekCount, ...chipProps }: WeekChipsProps): ReactNode {
  const options = listWeeks(1, weekCount).map((week) => ({
    value: week,
    label: t('plans.week', { week }),
  }));
  return (
    <SingleChoiceChips isScrollable label={t('plans.weeks')} options={options} {...chipProps} />
  );
}

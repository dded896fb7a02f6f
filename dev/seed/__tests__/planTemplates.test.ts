import { expect, it } from 'vitest';

import { listDates } from '@core/common/dates';
import { getWorkoutDate } from '@core/training/schedule';

import { createStrongStartPlan } from '../planTemplates';

it.for(listDates({ from: '2025-01-20', to: '2025-01-26' }))(
  'schedules "Lower body strength" in week 3 when today is %s',
  (today) => {
    const { workouts } = createStrongStartPlan(today);

    const workout = workouts.find((slot) => getWorkoutDate('2025-01-06', slot) === today);

    expect(workout).toMatchObject({ week: 3, title: 'Lower body strength' });
  },
);

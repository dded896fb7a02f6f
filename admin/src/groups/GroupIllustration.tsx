import type { ReactNode } from 'react';

import type { AdminGroup } from '@core/admin/community';

import deadlift from '../../../assets/illustrations/deadlift.png';
import lunge from '../../../assets/illustrations/lunge.png';
import plank from '../../../assets/illustrations/plank.png';
import squat from '../../../assets/illustrations/squat.png';
import stretch from '../../../assets/illustrations/stretch.png';

const ILLUSTRATION_URLS = { deadlift, lunge, plank, squat, stretch };

export function GroupIllustration({ name }: { name: AdminGroup['illustration'] }): ReactNode {
  return <img className="illustration" src={ILLUSTRATION_URLS[name]} alt="" />;
}

import type { ReactNode } from 'react';

import { UNIT_SYSTEMS } from '@core/common/units';

import { useUnits, useUpdateProfile } from '@/hooks/useAccount';
import { useShowError } from '@/hooks/useShowError';
import { t } from '@/i18n';

import { SegmentedTabs } from '../SegmentedTabs';

/** Saves the choice to the profile at once. */
export function UnitsPicker(): ReactNode {
  const updateProfile = useUpdateProfile();
  const showError = useShowError();
  const options = UNIT_SYSTEMS.map((value) => ({ value, label: t(`accounts.units.${value}`) }));
  return (
    <SegmentedTabs
      options={options}
      value={useUnits()}
      onChange={(units) => updateProfile({ units }).catch(showError)}
    />
  );
}

import type { ReactNode } from 'react';

import { UNIT_SYSTEMS } from '@core/common/units';

import { useSavePreference } from '@/hooks/settings/useSavePreference';
import { useUnits } from '@/hooks/useAccount';
import { t } from '@/i18n';

import { SegmentedTabs } from '../SegmentedTabs';

/** Saves the choice to the profile at once. */
export function UnitsPicker(): ReactNode {
  const savePreference = useSavePreference();
  const options = UNIT_SYSTEMS.map((value) => ({ value, label: t(`accounts.units.${value}`) }));
  return (
    <SegmentedTabs
      options={options}
      value={useUnits()}
      onChange={(units) => savePreference({ units })}
    />
  );
}

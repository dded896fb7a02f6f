import type { ReactNode } from 'react';

import { useSavePreference } from '@/hooks/settings/useSavePreference';
import { useUser } from '@/hooks/useAccount';
import { t } from '@/i18n';

import { ListCard } from '../Card';
import { Section } from '../Section';
import { SwitchRow } from '../SwitchRow';
import { Text } from '../Text';

export function HiddenNumbersSection(): ReactNode {
  const user = useUser();
  const savePreference = useSavePreference();
  return (
    <Section title={t('settings.privacy.numbers')}>
      <ListCard>
        <SwitchRow
          title={t('settings.privacy.hideCalories')}
          value={user.areCaloriesHidden}
          onChange={(areCaloriesHidden) => savePreference({ areCaloriesHidden })}
        />
        <SwitchRow
          title={t('settings.privacy.hideWeight')}
          value={user.isWeightHidden}
          onChange={(isWeightHidden) => savePreference({ isWeightHidden })}
        />
      </ListCard>
      <Text variant="caption" color="tertiary">
        {t('settings.privacy.numbersHint')}
      </Text>
    </Section>
  );
}

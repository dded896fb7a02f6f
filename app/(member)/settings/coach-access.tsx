import type { ReactNode } from 'react';

import { listDataCategories } from '@core/wellbeing/dataCategories';

import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { SettingsPage } from '@/components/settings/SettingsPage';
import { OfflineLine } from '@/components/sync/ConnectionStatus';
import { Text } from '@/components/Text';
import { DataCategoryIcon } from '@/components/wellbeing/DataCategoryIcon';
import { AllPhotosSwitch, CycleSharingSwitch } from '@/components/wellbeing/SharingSwitches';
import { useUser } from '@/hooks/useAccount';
import { t } from '@/i18n';

export default function CoachAccessScreen(): ReactNode {
  const { coachName: name } = useUser();
  return (
    <SettingsPage
      title={t('wellbeing.coachAccess.title')}
      message={
        name
          ? t('wellbeing.coachAccess.introduction', { name })
          : t('wellbeing.coachAccess.noCoach')
      }
    >
      <Section title={t('wellbeing.coachAccess.optional')}>
        <ListCard>
          {listDataCategories('sharedRecord').map((category) => (
            <AllPhotosSwitch key={category} category={category} />
          ))}
          {listDataCategories('sharedCycle').map((category) => (
            <CycleSharingSwitch key={category} category={category} />
          ))}
        </ListCard>
        <OfflineLine message={t('wellbeing.coachAccess.offline')} />
      </Section>
      <Section title={t('wellbeing.coachAccess.always')}>
        <ListCard>
          {listDataCategories('always').map((category) => (
            <ListRow
              key={category}
              titleVariant="bodyMedium"
              leading={<DataCategoryIcon category={category} />}
              title={t(`wellbeing.coachAccess.categories.${category}`)}
            />
          ))}
        </ListCard>
        <Text variant="caption" color="tertiary">
          {t('wellbeing.coachAccess.footnote')}
        </Text>
      </Section>
    </SettingsPage>
  );
}

import Droplet from 'lucide-react-native/icons/droplet';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IsoDate } from '@core/common/dates';
import { CYCLE_SYMPTOMS, type CycleEntry } from '@core/wellbeing/schemas';

import { useRecordActions } from '@/hooks/useRecordActions';
import { useRecord } from '@/hooks/useRecords';
import { useShowError } from '@/hooks/useShowError';
import { t } from '@/i18n';
import { formatFullDate } from '@/lib/formatDate';
import { SPACING } from '@/theme';

import { ListCard } from '../Card';
import { MultiChoiceChips } from '../Chips';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { Section } from '../Section';
import { SwitchRow } from '../SwitchRow';
import { SyncTag } from '../sync/SyncTag';

/** Each tap saves the entry of `date`. */
export function CycleDayEditor({ date }: { date: IsoDate }): ReactNode {
  const { saveRecord } = useRecordActions();
  const showError = useShowError();
  const { isPeriodDay = false, symptoms = [] } = useRecord('cycleEntries', date) ?? {};

  function saveEntry(fields: Partial<CycleEntry>): void {
    const entry = { id: date, date, deletedAt: null, isPeriodDay, symptoms, ...fields };
    saveRecord('cycleEntries', entry).catch(showError);
  }

  return (
    <Section title={formatFullDate(date)}>
      <ListCard>
        <SwitchRow
          leading={<Icon icon={Droplet} color="training" />}
          title={t('wellbeing.cycle.periodDay')}
          value={isPeriodDay}
          onChange={(value) => saveEntry({ isPeriodDay: value })}
        />
        <Column gap="sm" style={styles.symptoms}>
          <MultiChoiceChips
            label={t('wellbeing.cycle.symptomsTitle')}
            options={CYCLE_SYMPTOMS.map((value) => ({
              value,
              label: t(`wellbeing.cycle.symptoms.${value}`),
            }))}
            values={symptoms}
            onChange={(values) => saveEntry({ symptoms: values })}
          />
          <SyncTag collection="cycleEntries" id={date} />
        </Column>
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ symptoms: { padding: SPACING.md } });

import type { ReactNode } from 'react';

import { useSavePreference } from '@/hooks/settings/useSavePreference';
import { useUser } from '@/hooks/useAccount';
import { t } from '@/i18n';

import { ListCard } from '../Card';
import { SingleChoiceChips } from '../Chips';
import { WEEKDAY_OPTIONS } from '../forms/ChoiceField';
import { Section } from '../Section';
import { SwitchRow } from '../SwitchRow';
import { TimeRow } from './TimeRow';

const DEFAULT_TIME = '08:00';

export function MeasurementReminderSettings(): ReactNode {
  const { measurementReminderTime: time, measurementReminderWeekday: weekday } = useUser();
  const savePreference = useSavePreference();
  return (
    <Section title={t('reminders.settings.measurements')}>
      <ListCard>
        <SwitchRow
          title={t('reminders.settings.measurementSwitch')}
          value={time !== null}
          onChange={(isEnabled) =>
            savePreference({ measurementReminderTime: isEnabled ? DEFAULT_TIME : null })
          }
        />
        {time !== null && (
          <TimeRow
            title={t('reminders.settings.measurementTime')}
            time={time}
            onChange={(measurementReminderTime) => savePreference({ measurementReminderTime })}
          />
        )}
      </ListCard>
      {time !== null && (
        <SingleChoiceChips
          isCompact
          label={t('reminders.settings.measurementDay')}
          options={WEEKDAY_OPTIONS}
          value={weekday}
          onChange={(measurementReminderWeekday) => savePreference({ measurementReminderWeekday })}
        />
      )}
    </Section>
  );
}

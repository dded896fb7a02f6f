import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { PROVIDER_DATA_TYPES } from '@core/devices/providers';

import { useOpenServerPage } from '@/hooks/accounts/useOpenServerPage';
import type { LinkState } from '@/hooks/devices/useDeviceLink';
import { t } from '@/i18n';

import { Card, ListCard } from '../Card';
import { Section } from '../Section';
import { SettingsRow } from '../settings/SettingsRow';
import { DataTypeTags } from './DataTypeTags';

const TOPICS = [
  { name: 'coach', icon: Eye },
  { name: 'history', icon: CalendarClock },
  { name: 'control', icon: ShieldCheck },
] as const;

/** What a source shares, and with whom. */
export function SourceDisclosure({ link }: { link: LinkState }): ReactNode {
  const openPrivacyPolicy = useOpenServerPage('/privacy-policy');
  return (
    <>
      {link.status !== 'connected' && (
        <Section title={t('devices.disclosure.reads')}>
          <Card>
            <DataTypeTags types={PROVIDER_DATA_TYPES[link.provider]} />
          </Card>
        </Section>
      )}
      <Section title={t('devices.disclosure.title')}>
        <ListCard>
          {TOPICS.map(({ name, icon }) => (
            <SettingsRow
              key={name}
              icon={icon}
              title={t(`devices.disclosure.${name}Title`)}
              subtitle={t(`devices.disclosure.${name}Message`)}
            />
          ))}
          <SettingsRow
            icon={FileText}
            title={t('devices.disclosure.privacyPolicy')}
            onPress={openPrivacyPolicy}
          />
        </ListCard>
      </Section>
    </>
  );
}

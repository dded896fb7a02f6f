import { router } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Droplet from 'lucide-react-native/icons/droplet';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';

import { t } from '@/i18n';

import { ListCard } from '../Card';
import { Section } from '../Section';
import { SettingsRow } from './SettingsRow';

export function TrainingSection(): ReactNode {
  return (
    <Section title={t('settings.training')}>
      <ListCard>
        <SettingsRow
          icon={ClipboardList}
          color="nutrition"
          title={t('settings.intake')}
          onPress={() => router.push('/edit-intake')}
        />
        <SettingsRow
          icon={Droplet}
          color="training"
          title={t('settings.cycle')}
          onPress={() => router.push('/cycle')}
        />
        <SettingsRow
          icon={CirclePause}
          color="habit"
          title={t('settings.pause')}
          onPress={() => router.push('/pause')}
        />
        <SettingsRow
          icon={Watch}
          color="body"
          title={t('settings.devices')}
          onPress={() => router.push('/settings/devices')}
        />
      </ListCard>
    </Section>
  );
}

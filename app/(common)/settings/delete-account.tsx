import Camera from 'lucide-react-native/icons/camera';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import User from 'lucide-react-native/icons/user';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { ExportRow } from '@/components/dataExport/ExportRow';
import { Section } from '@/components/Section';
import { SettingsPage } from '@/components/settings/SettingsPage';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { useDeleteAccount } from '@/hooks/settings/useDeleteAccount';
import { useUser } from '@/hooks/useAccount';
import { t } from '@/i18n';

const DATA_ICONS = {
  profile: User,
  logs: Dumbbell,
  photos: Camera,
  conversations: MessageCircle,
  devices: Watch,
  plans: ClipboardList,
};
const MEMBER_DATA = ['profile', 'logs', 'photos', 'conversations', 'devices'] as const;
const COACH_DATA = ['profile', 'plans', 'conversations'] as const;

export default function DeleteAccountScreen(): ReactNode {
  const isMember = useUser().role === 'member';
  const [deleteAccount, isDeleting] = useDeleteAccount();
  return (
    <SettingsPage
      title={t('settings.deletion.title')}
      message={t('settings.deletion.message')}
      footer={
        <Button
          variant="destructive"
          label={t('settings.deletion.submit')}
          isLoading={isDeleting}
          onPress={deleteAccount}
        />
      }
    >
      <Section title={t('settings.deletion.dataTitle')}>
        <ListCard>
          {(isMember ? MEMBER_DATA : COACH_DATA).map((kind) => (
            <SettingsRow
              key={kind}
              icon={DATA_ICONS[kind]}
              title={t(`settings.deletion.data.${kind}`)}
            />
          ))}
        </ListCard>
      </Section>
      {isMember && (
        <Section title={t('settings.deletion.exportTitle')}>
          <ListCard>
            <ExportRow />
          </ListCard>
        </Section>
      )}
    </SettingsPage>
  );
}

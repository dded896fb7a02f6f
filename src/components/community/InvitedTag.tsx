import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';

import { t } from '@/i18n';

import { Tag } from '../Tag';

export function InvitedTag(): ReactNode {
  return <Tag icon={MailOpen} tone="habit" label={t('community.directory.invited')} />;
}

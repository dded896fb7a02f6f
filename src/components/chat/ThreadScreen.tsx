import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode } from 'react';

import { getFirstName } from '@core/accounts/profile';

import { t } from '@/i18n';
import type { LocalThread } from '@/lib/chat/ThreadStore';

import { Divider } from '../Card';
import { Notice } from '../Notice';
import { ComposerFooter, ComposerScreen } from './ComposerScreen';
import { MessageComposer } from './MessageComposer';
import { ThreadHeader } from './ThreadHeader';
import { ThreadMessages } from './ThreadMessages';

export function ThreadScreen({ thread }: { thread: LocalThread }): ReactNode {
  return (
    <ComposerScreen header={<ThreadHeader thread={thread} />}>
      <Divider />
      <ThreadMessages key={thread.id} thread={thread} />
      <ComposerFooter>
        {thread.isReadOnly ? (
          <Notice
            icon={Lock}
            tone="body"
            message={t('chat.readOnly', { name: getFirstName(thread.coachName) })}
          />
        ) : (
          <MessageComposer thread={thread} />
        )}
      </ComposerFooter>
    </ComposerScreen>
  );
}

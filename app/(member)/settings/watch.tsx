import type { ReactNode } from 'react';

import { QueryView } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { SettingsPage } from '@/components/settings/SettingsPage';
import { PairedWatchList } from '@/components/watch/PairedWatchList';
import { PairingForm } from '@/components/watch/PairingForm';
import { usePairedWatches } from '@/hooks/watch/useWatches';
import { t } from '@/i18n';

/** The height of the hint and the Pair watch button, which follow the code field. */
const KEYBOARD_CLEARANCE = 108;

export default function WatchScreen(): ReactNode {
  const watchesQuery = usePairedWatches();
  return (
    <SettingsPage
      title={t('watch.title')}
      message={t('watch.message')}
      keyboardClearance={KEYBOARD_CLEARANCE}
      onRefresh={watchesQuery.refetch}
    >
      <QueryView query={watchesQuery} skeleton={null}>
        {(watches) => <PairedWatchList watches={watches} />}
      </QueryView>
      <Section
        title={t(watchesQuery.data?.length ? 'watch.pair.anotherTitle' : 'watch.pair.title')}
      >
        <PairingForm />
      </Section>
    </SettingsPage>
  );
}

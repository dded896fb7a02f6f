import Trash from 'lucide-react-native/icons/trash';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';

import type { PairedWatch } from '@core/watch/pairing';

import { useRemoveWatch } from '@/hooks/watch/useWatches';
import { t } from '@/i18n';
import { getLocalDate } from '@/lib/clock';
import { formatShortDate } from '@/lib/formatDate';

import { IconAvatar } from '../Avatar';
import { ListCard } from '../Card';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Section } from '../Section';

function PairedWatchRow({ watch }: { watch: PairedWatch }): ReactNode {
  const [removeWatch, isRemoving] = useRemoveWatch(watch);
  return (
    <ListRow
      title={watch.name}
      subtitle={t('watch.paired.since', { date: formatShortDate(getLocalDate(watch.pairedAt)) })}
      leading={<IconAvatar icon={Watch} tone="training" />}
      trailing={
        <IconButton
          icon={Trash}
          label={t('watch.remove.label', { name: watch.name })}
          disabled={isRemoving}
          onPress={removeWatch}
        />
      }
    />
  );
}

export function PairedWatchList({ watches }: { watches: readonly PairedWatch[] }): ReactNode {
  if (watches.length === 0) return null;
  return (
    <Section title={t('watch.paired.title')}>
      <ListCard>
        {watches.map((watch) => (
          <PairedWatchRow key={watch.id} watch={watch} />
        ))}
      </ListCard>
    </Section>
  );
}

import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';

import { type HiddenImport, useHiddenImports } from '@/hooks/devices/useHiddenImports';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useClock';
import { useRecordActions } from '@/hooks/useRecordActions';
import { t } from '@/i18n';
import { formatRelativeDate } from '@/lib/formatDate';
import { formatSourceName } from '@/lib/formatSource';
import { showToast } from '@/lib/toast';

import { Button } from '../Button';
import { ListCardItem } from '../Card';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { ScreenList } from '../ScreenList';

function HiddenImportRow({ collection, id, date, provider, name }: HiddenImport): ReactNode {
  const today = useToday();
  const { saveRecord } = useRecordActions();
  const [showImport] = useAction(async () => {
    await saveRecord(collection, { id, isHidden: false });
    showToast(t('devices.hidden.shown'));
  });
  return (
    <ListRow
      overline={formatRelativeDate(date, today)}
      title={name}
      subtitle={provider ? formatSourceName(provider) : undefined}
      accessory={
        <Button
          isCompact
          variant="secondary"
          label={t('devices.hidden.show')}
          aria-label={t('devices.hidden.showEntry', { name })}
          onPress={showImport}
        />
      }
    />
  );
}

export function HiddenImportList(): ReactNode {
  const hiddenImports = useHiddenImports();
  return (
    <ScreenList
      data={hiddenImports}
      keyExtractor={({ collection, id }) => `${collection}/${id}`}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === hiddenImports.length - 1}>
          <HiddenImportRow {...item} />
        </ListCardItem>
      )}
      ListEmptyComponent={
        <EmptyState
          icon={EyeOff}
          tone="body"
          title={t('devices.hidden.emptyTitle')}
          message={t('devices.hidden.emptyMessage')}
        />
      }
    />
  );
}

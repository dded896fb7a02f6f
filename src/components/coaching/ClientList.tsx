import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { filterClients } from '@core/coaching/filterClients';
import type { ClientSummary } from '@core/coaching/schemas';

import { useAction } from '@/hooks/useAction';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useScrollReset } from '@/hooks/useScrollReset';
import { t } from '@/i18n';
import { buildClientListItems, type ClientListItem } from '@/lib/coaching/clientListItems';
import { SPACING } from '@/theme';

import { ListCardItem } from '../Card';
import { EmptyState } from '../EmptyState';
import { ScreenList } from '../ScreenList';
import { Section } from '../Section';
import { ClientRow } from './ClientRow';

interface ClientListProps {
  clients: readonly ClientSummary[];
  searchText: string;
  onRefresh: () => Promise<unknown>;
}

function ClientListRow({ item, index }: { item: ClientListItem; index: number }): ReactNode {
  const hasColumnLabel = !useIsLargeText() && index === 0;
  if (item.type === 'client') {
    return (
      <ListCardItem isFirst={item.isFirst} isLast={item.isLast}>
        <ClientRow client={item.client} />
      </ListCardItem>
    );
  }
  return (
    <View style={[styles.heading, index > 0 && styles.laterHeading]}>
      <Section
        title={t(`coaching.clients.sections.${item.key}`)}
        detail={hasColumnLabel ? t('coaching.clients.adherenceColumn') : String(item.clientCount)}
      />
    </View>
  );
}

export function ClientList({ clients, searchText, onRefresh }: ClientListProps): ReactNode {
  const [refreshList, isRefreshing] = useAction(() => onRefresh());
  const listRef = useScrollReset<ClientListItem>(searchText);
  const items = useMemo(
    () => buildClientListItems(filterClients(clients, searchText)),
    [clients, searchText],
  );
  return (
    <ScreenList
      ref={listRef}
      data={items}
      renderItem={({ item, index }) => <ClientListRow item={item} index={index} />}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('coaching.clients.noMatchTitle')}
          message={t('coaching.clients.noMatchMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: SPACING.sm },
  laterHeading: { paddingTop: SPACING.md },
});

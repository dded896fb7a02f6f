import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { filterClients } from '@core/coaching/filterClients';
import type { ClientSummary } from '@core/coaching/schemas';
import type { PlanSummary } from '@core/plans/schemas';

import { useAssignPlanForm } from '@/hooks/plans/useAssignPlanForm';
import { useScrollReset } from '@/hooks/useScrollReset';
import { t } from '@/i18n';
import { sortAssignableClients } from '@/lib/plans/assignOptions';
import { SPACING } from '@/theme';

import { ListCardItem } from '../../Card';
import { Column } from '../../Layout';
import { NavigationHeader } from '../../NavigationHeader';
import { Screen } from '../../Screen';
import { ScreenList } from '../../ScreenList';
import { SearchInput } from '../../SearchInput';
import { Text } from '../../Text';
import { AssignFooter } from './AssignFooter';
import { ClientListHeading } from './ClientListHeading';
import { ClientOption } from './ClientOption';
import { PlanChoice } from './PlanChoice';
import { PlanDates } from './PlanDates';

const MIN_SEARCHABLE_CLIENT_COUNT = 10;

interface AssignPlanEditorProps {
  plans: PlanSummary[];
  clients: ClientSummary[];
  initialPlanId?: string;
  initialMemberId?: string;
}

export function AssignPlanEditor({
  plans,
  clients,
  initialPlanId,
  initialMemberId,
}: AssignPlanEditorProps): ReactNode {
  const initialClients = clients.filter(({ id }) => id === initialMemberId);
  const { form, submitForm, isSubmitting } = useAssignPlanForm(initialPlanId, initialClients);
  const [searchText, setSearchText] = useState('');
  const listRef = useScrollReset<ClientSummary>(searchText);
  const [pinnedIds, setPinnedIds] = useState(initialClients.map(({ id }) => id));
  const { planId, memberIds, startDate } = form.watch();
  const plan = plans.find(({ id }) => id === planId);
  const selectedClients = clients.filter(({ id }) => memberIds.includes(id));
  const listedClients = sortAssignableClients(filterClients(clients, searchText), pinnedIds);

  function toggleClient(memberId: string): void {
    const otherIds = selectedClients.map(({ id }) => id).filter((id) => id !== memberId);
    form.setValue('memberIds', memberIds.includes(memberId) ? otherIds : [...otherIds, memberId]);
    if (searchText === '') return;
    // Shows the dates again, with this client's intake directly below them.
    setPinnedIds([...pinnedIds, memberId]);
    setSearchText('');
  }

  const listHeader = (
    <Column style={styles.listHeader}>
      <PlanChoice
        plans={plans}
        selectedPlan={plan}
        onChange={(id) => form.setValue('planId', id)}
      />
      {plan && <PlanDates form={form} plan={plan} clients={selectedClients} />}
      {plan && <ClientListHeading form={form} clients={clients} />}
    </Column>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <NavigationHeader title={t('plans.assign.title')} />
          {plan && clients.length >= MIN_SEARCHABLE_CLIENT_COUNT && (
            <SearchInput
              label={t('coaching.clients.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
        </>
      }
      footer={
        plan && (
          <AssignFooter
            form={form}
            clients={selectedClients}
            isSubmitting={isSubmitting}
            onSubmit={submitForm}
          />
        )
      }
    >
      <ScreenList
        ref={listRef}
        data={plan ? listedClients : []}
        keyExtractor={({ id }) => id}
        // Without the header, the matches appear above the keyboard.
        ListHeaderComponent={searchText === '' ? listHeader : null}
        ListEmptyComponent={
          plan && (
            <Text color="secondary">
              {t(searchText ? 'coaching.clients.noMatchTitle' : 'plans.assign.noClients')}
            </Text>
          )
        }
        renderItem={({ item: client, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === listedClients.length - 1}>
            <ClientOption
              client={client}
              isSelected={memberIds.includes(client.id)}
              startDate={startDate}
              onPress={() => toggleClient(client.id)}
            />
          </ListCardItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { paddingBottom: SPACING.sm } });

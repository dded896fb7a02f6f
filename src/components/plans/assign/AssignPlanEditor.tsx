import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ClientSummary } from '@core/coaching/schemas';
import type { PlanSummary } from '@core/plans/schemas';

import { useAssignPlanForm } from '@/hooks/plans/useAssignPlanForm';
import { t } from '@/i18n';
import { SPACING } from '@/theme';

import { ListCardItem } from '../../Card';
import { Column } from '../../Layout';
import { NavigationHeader } from '../../NavigationHeader';
import { Screen, SCREEN_CONTENT_STYLE } from '../../Screen';
import { Section } from '../../Section';
import { Text } from '../../Text';
import { AssignFooter } from './AssignFooter';
import { ClientOption } from './ClientOption';
import { PlanChoice } from './PlanChoice';
import { PlanDates } from './PlanDates';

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
  const otherClients = clients
    .filter(({ id }) => id !== initialMemberId)
    .sort((left, right) => left.name.localeCompare(right.name));
  const { form, submitForm, isSubmitting } = useAssignPlanForm(
    initialPlanId,
    initialClients.map(({ id }) => id),
  );
  const { planId, memberIds } = form.watch();
  const plan = plans.find(({ id }) => id === planId);
  const selectedClients = clients.filter(({ id }) => memberIds.includes(id));

  function toggleClient(memberId: string): void {
    const otherIds = selectedClients.map(({ id }) => id).filter((id) => id !== memberId);
    form.setValue('memberIds', memberIds.includes(memberId) ? otherIds : [...otherIds, memberId]);
  }

  const listHeader = (
    <Column style={styles.listHeader}>
      <PlanChoice
        plans={plans}
        selectedPlan={plan}
        onChange={(id) => form.setValue('planId', id)}
      />
      {plan && <PlanDates form={form} plan={plan} />}
      {plan && (
        <Section title={t('common.tabs.clients')}>
          {clients.length === 0 && <Text color="secondary">{t('plans.assign.noClients')}</Text>}
        </Section>
      )}
    </Column>
  );

  return (
    <Screen
      isScrollable={false}
      header={<NavigationHeader title={t('plans.assign.title')} />}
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
      <FlashList
        data={plan ? [...initialClients, ...otherClients] : []}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        ListHeaderComponent={listHeader}
        renderItem={({ item: client, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === clients.length - 1}>
            <ClientOption
              client={client}
              isSelected={memberIds.includes(client.id)}
              onPress={() => toggleClient(client.id)}
            />
          </ListCardItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { paddingBottom: SPACING.sm } });

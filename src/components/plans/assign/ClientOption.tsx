import type { ReactNode } from 'react';

import type { ClientSummary } from '@core/coaching/schemas';

import { t } from '@/i18n';
import { formatShortDate } from '@/lib/formatDate';

import { Avatar } from '../../Avatar';
import { CheckMark } from '../../Checkbox';
import { ListRow } from '../../ListRow';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { IntakeSummaryLine } from '../../wellbeing/IntakeSummaryLine';

interface ClientOptionProps {
  client: ClientSummary;
  isSelected: boolean;
  onPress: () => void;
}

function describeCurrentPlan(
  { planTitle, planEndDate }: ClientSummary,
  isSelected: boolean,
): string {
  if (planTitle === null || planEndDate === null) return t('plans.assign.noPlan');
  return t(isSelected ? 'plans.assign.replacesPlan' : 'plans.assign.currentPlan', {
    title: planTitle,
    date: formatShortDate(planEndDate),
  });
}

export function ClientOption({ client, isSelected, onPress }: ClientOptionProps): ReactNode {
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onPress}>
      <ListRow
        title={client.name}
        leading={<Avatar name={client.name} />}
        trailing={<CheckMark isChecked={isSelected} />}
      >
        <Text variant="caption" color={isSelected && client.planTitle ? 'habit' : 'tertiary'}>
          {describeCurrentPlan(client, isSelected)}
        </Text>
        {isSelected && <IntakeSummaryLine memberId={client.id} />}
      </ListRow>
    </Touchable>
  );
}

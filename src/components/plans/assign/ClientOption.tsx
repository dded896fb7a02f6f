import type { ReactNode } from 'react';

import type { ClientSummary } from '@core/coaching/schemas';
import type { IsoDate } from '@core/common/dates';

import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { t } from '@/i18n';
import { formatShortDate } from '@/lib/formatDate';
import { isPlanReplaced } from '@/lib/plans/assignOptions';

import { Avatar } from '../../Avatar';
import { CheckMark } from '../../Checkbox';
import { ListRow } from '../../ListRow';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { IntakeSummaryLine } from '../../wellbeing/IntakeSummaryLine';

interface ClientOptionProps {
  client: ClientSummary;
  isSelected: boolean;
  startDate: IsoDate;
  onPress: () => void;
}

function describeCurrentPlan({ client, isSelected, startDate }: ClientOptionProps): string {
  const { planTitle: title, planEndDate } = client;
  if (planEndDate === null) return t('plans.assign.noPlan');
  if (isSelected && isPlanReplaced(client, startDate))
    return t('plans.assign.replacesPlan', { title });
  return t(isSelected ? 'plans.assign.followsPlan' : 'plans.assign.currentPlan', {
    title,
    date: formatShortDate(planEndDate),
  });
}

export function ClientOption(props: ClientOptionProps): ReactNode {
  const { client, isSelected, startDate, onPress } = props;
  const isNarrow = useIsNarrowScreen();
  const isWarning = isSelected && isPlanReplaced(client, startDate);
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onPress}>
      <ListRow
        title={client.name}
        leading={!isNarrow && <Avatar name={client.name} />}
        trailing={<CheckMark isChecked={isSelected} />}
      >
        <Text variant="caption" color={isWarning ? 'habit' : 'tertiary'}>
          {describeCurrentPlan(props)}
        </Text>
        {isSelected && <IntakeSummaryLine memberId={client.id} />}
      </ListRow>
    </Touchable>
  );
}

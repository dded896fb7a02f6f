import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactNode } from 'react';

import type { Pause } from '@core/wellbeing/schemas';

import { useToday } from '@/hooks/useClock';
import { useEndPause } from '@/hooks/wellbeing/useEndPause';
import { t } from '@/i18n';
import { formatPause } from '@/lib/wellbeing/formatWellbeing';

import { IconAvatar } from '../Avatar';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { SyncTag } from '../sync/SyncTag';
import { Text } from '../Text';

/** The member's current or upcoming pause. */
export function PauseCard({ pause, onEdit }: { pause: Pause; onEdit: () => void }): ReactNode {
  const today = useToday();
  const endPause = useEndPause();
  return (
    <Card>
      <Row>
        <IconAvatar icon={CirclePause} tone="body" size={48} />
        <Column fill gap="xs">
          <Text role="heading" variant="subheading">
            {formatPause(pause, today)}
          </Text>
          <Row wrap gap="sm">
            <Text color="secondary">{t(`wellbeing.pause.reasons.${pause.reason}`)}</Text>
            <SyncTag collection="pauses" id={pause.id} />
          </Row>
        </Column>
      </Row>
      <Button
        label={t(
          pause.startDate <= today ? 'wellbeing.pause.resumeToday' : 'wellbeing.pause.cancel',
        )}
        onPress={() => endPause(pause)}
      />
      <Button variant="secondary" label={t('wellbeing.pause.edit')} onPress={onEdit} />
    </Card>
  );
}

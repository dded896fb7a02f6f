import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';

import { countReasons } from '@core/community/moderation';
import type { ModerationItem } from '@core/community/schemas';

import { useContentActions } from '@/hooks/community/useContentActions';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { createStyles, RADII, SPACING } from '@/theme';

import { Button } from '../Button';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { StackingRow } from '../StackingRow';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { AuthorRow } from './AuthorRow';
import { PostImage } from './PostImage';

function ReportSummary({ item }: { item: ModerationItem }): ReactNode {
  const reportCountLabel = t('community.moderation.reportCount', { count: item.reportCount });
  return (
    <Column gap="sm" style={useStyles().summary}>
      <Row gap="xs" wrap>
        <Tag tone="error" icon={Flag} label={reportCountLabel} />
        {item.status === 'hidden' ? (
          <Tag tone="habit" icon={EyeOff} label={t('community.moderation.hidden')} />
        ) : (
          <Tag tone="body" icon={Eye} label={t('community.moderation.visible')} />
        )}
      </Row>
      {countReasons(item.reasons).map(({ reason, count }) => (
        <Row key={reason}>
          <Column fill>
            <Text variant="captionMedium">{reason}</Text>
          </Column>
          <Text variant="caption" color="secondary">
            {t('community.moderation.reasonCount', { count })}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

/** In a recycled row, key it by `item.id`, so that a pending review blocks no other item. */
export function ModerationCard({ item }: { item: ModerationItem }): ReactNode {
  const actions = useContentActions(item.type, item);
  const [hideContent, isHiding] = useAction(() => actions.removeContent('hide'));
  const [dismissReports, isDismissing] = useAction(actions.dismissReports);
  return (
    <Card role="article" style={useStyles().card}>
      <Text variant="label" color="tertiary">
        {t(`community.moderation.${item.type}`, { name: item.groupName })}
      </Text>
      <AuthorRow content={item} />
      {item.parentText ? (
        <Text variant="caption" color="tertiary" numberOfLines={2}>
          {t('community.moderation.replyTo', { text: item.parentText })}
        </Text>
      ) : null}
      <Text>{item.text}</Text>
      {item.imagePath ? <PostImage path={item.imagePath} authorName={item.authorName} /> : null}
      <ReportSummary item={item} />
      <StackingRow gap="sm">
        <Button
          fill
          variant="secondary"
          icon={Check}
          label={t('community.moderation.dismiss')}
          isLoading={isDismissing}
          onPress={dismissReports}
        />
        <Button
          fill
          icon={EyeOff}
          label={t('community.hide.confirm')}
          isLoading={isHiding}
          onPress={hideContent}
        />
      </StackingRow>
    </Card>
  );
}

const useStyles = createStyles((palette) => ({
  card: { gap: SPACING.md },
  summary: {
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: palette.surfaceInset,
  },
}));

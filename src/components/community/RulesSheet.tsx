import Flag from 'lucide-react-native/icons/flag';
import Heart from 'lucide-react-native/icons/heart';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { t } from '@/i18n';

import { IconAvatar } from '../Avatar';
import { Button } from '../Button';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { Sheet, type SheetProps } from '../Sheet';
import { Text } from '../Text';

const RULES = [
  { key: 'kindness', icon: Heart, tone: 'training' },
  { key: 'safety', icon: ShieldCheck, tone: 'nutrition' },
  { key: 'privacy', icon: Lock, tone: 'body' },
  { key: 'reporting', icon: Flag, tone: 'habit' },
] as const;

interface RulesSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  /** Omitted when the user has already accepted the rules. */
  onAccept?: () => void;
}

export function RulesSheet({ onAccept, ...sheetProps }: RulesSheetProps): ReactNode {
  return (
    <Sheet title={t('community.rules.title')} {...sheetProps}>
      <ListCard>
        {RULES.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            title={t(`community.rules.${key}.title`)}
            subtitle={t(`community.rules.${key}.message`)}
            leading={<IconAvatar icon={icon} tone={tone} />}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="secondary">
        {t('community.rules.visibility')}
      </Text>
      {onAccept && <Button label={t('community.rules.accept')} onPress={onAccept} />}
    </Sheet>
  );
}

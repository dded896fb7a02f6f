import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { t } from '@/i18n';
import { closeScreen } from '@/lib/navigation';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

const DISMISS_ICONS = { back: ChevronLeft, close: X, minimize: ChevronDown };

interface NavigationHeaderProps {
  title?: string;
  dismissal?: keyof typeof DISMISS_ICONS;
  onDismiss?: () => void;
  trailing?: ReactNode;
}

/** The header of a pushed screen or a modal. */
export function NavigationHeader({
  title,
  dismissal = 'back',
  onDismiss = closeScreen,
  trailing,
}: NavigationHeaderProps): ReactNode {
  return (
    <Row>
      <IconButton
        icon={DISMISS_ICONS[dismissal]}
        label={t(dismissal === 'back' ? 'common.back' : 'common.close')}
        onPress={onDismiss}
      />
      <Column fill>
        {title ? (
          <Text role="heading" variant="rowTitle" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
}

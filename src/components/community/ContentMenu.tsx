import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ContentAction, listContentActions } from '@core/community/moderation';
import type { Content, ContentType } from '@core/community/schemas';

import { type Removal, useContentActions } from '@/hooks/community/useContentActions';
import { useUser } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { SPACING } from '@/theme';

import { ActionSheet, type SheetAction } from '../ActionSheet';
import { IconButton } from '../IconButton';
import { ReportSheet } from './ReportSheet';

const ACTION_ICONS = { delete: Trash, hide: EyeOff, report: Flag, block: Ban };

interface ContentMenuProps {
  type: ContentType;
  content: Content;
  isModerator: boolean;
  onRemoved?: () => void;
}

/** In a recycled row, key it by `content.id`, so that an open sheet never acts on other content. */
export function ContentMenu({
  type,
  content,
  isModerator,
  onRemoved,
}: ContentMenuProps): ReactNode {
  const actions = listContentActions(content, useUser(), isModerator);
  const { removeContent, reportContent } = useContentActions(type, content);
  const [overlay, setOverlay] = useState<'menu' | 'report' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const [sendReport] = useAction(reportContent);
  const [runRemoval] = useAction(async (removal: Removal) => {
    if (await removeContent(removal)) onRemoved?.();
  });
  const textValues = { noun: t(`community.nouns.${type}`), name: content.authorName };

  const createSheetAction = (action: ContentAction): SheetAction => ({
    label: t(`community.${action}.action`, textValues),
    icon: ACTION_ICONS[action],
    isDestructive: action !== 'report',
    onPress: () => (action === 'report' ? setOverlay('report') : runRemoval(action)),
  });

  if (actions.length === 0) return null;
  return (
    <View style={styles.container}>
      <IconButton
        variant="plain"
        icon={Ellipsis}
        label={t('community.post.options', textValues)}
        onPress={() => setOverlay('menu')}
      />
      <ActionSheet
        title={content.authorName}
        isVisible={overlay === 'menu'}
        onClose={closeOverlay}
        actions={actions.map(createSheetAction)}
      />
      <ReportSheet isVisible={overlay === 'report'} onClose={closeOverlay} onReport={sendReport} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginRight: -SPACING.md } });

import { router } from 'expo-router';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Group } from '@core/community/schemas';

import { t } from '@/i18n';
import { formatGroupSummary } from '@/lib/community/formatGroup';
import { PALETTES, RADII } from '@/theme';

import { Illustration } from '../Illustration';
import { ListRow } from '../ListRow';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { getGroupTone } from './GroupCard';

const THUMBNAIL_SIZE = 64;

export function GroupRow({ group }: { group: Group }): ReactNode {
  const tone = getGroupTone(group);
  const isInvited = !group.open && !group.isJoined && !group.isModerator;
  return (
    <ListRow
      title={group.name}
      subtitle={group.description}
      leading={
        <View style={[styles.thumbnail, { backgroundColor: PALETTES.light[tone].tint }]}>
          <Illustration name={group.illustration} height={THUMBNAIL_SIZE * 0.75} />
        </View>
      }
      onPress={() => router.push(`/group/${group.id}`)}
    >
      <Text variant="captionMedium" color={tone}>
        {formatGroupSummary(group)}
      </Text>
      {isInvited && <Tag icon={MailOpen} tone="habit" label={t('community.directory.invited')} />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.control,
  },
});

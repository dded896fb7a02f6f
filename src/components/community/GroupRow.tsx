import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isInvited } from '@core/community/membership';
import type { Group } from '@core/community/schemas';

import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { formatGroupSummary } from '@/lib/community/formatGroup';
import { PALETTES, RADII } from '@/theme';

import { Illustration } from '../Illustration';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { getGroupTone } from './GroupCard';
import { InvitedTag } from './InvitedTag';

const THUMBNAIL_SIZE = 64;

export function GroupRow({ group }: { group: Group }): ReactNode {
  const isNarrow = useIsNarrowScreen();
  const tone = getGroupTone(group);
  return (
    <ListRow
      title={group.name}
      subtitle={group.description}
      leading={
        !isNarrow && (
          <View style={[styles.thumbnail, { backgroundColor: PALETTES.light[tone].tint }]}>
            <Illustration name={group.illustration} height={THUMBNAIL_SIZE * 0.75} />
          </View>
        )
      }
      onPress={() => router.push(`/group/${group.id}`)}
    >
      <Text variant="captionMedium" color={tone}>
        {formatGroupSummary(group)}
      </Text>
      {isInvited(group) && <InvitedTag />}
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

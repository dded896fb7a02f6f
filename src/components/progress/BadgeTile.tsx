import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Badge } from '@core/progress/schemas';

import { useBadgeText } from '@/hooks/progress/useBadgeText';
import { FONTS, SPACING } from '@/theme';

import { Card } from '../Card';
import { Text } from '../Text';
import { BadgeMedal } from './BadgeMedal';

export const BadgeTile = memo(function BadgeTile({ badge }: { badge: Badge }): ReactNode {
  const { title, detail } = useBadgeText(badge);
  return (
    <Card
      aria-label={`${title}, ${detail}`}
      onPress={() => router.push({ pathname: '/badge/[badgeId]', params: { badgeId: badge.id } })}
      style={styles.tile}
    >
      <BadgeMedal kind={badge.kind} size={72} />
      <View style={styles.text}>
        <Text variant="captionMedium" align="center" numberOfLines={3} style={styles.title}>
          {title}
        </Text>
        <Text variant="tag" color="tertiary" align="center" numberOfLines={2}>
          {detail}
        </Text>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  text: { alignSelf: 'stretch' },
  title: { fontFamily: FONTS.heading },
});

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, RADII, SPACING } from '@/theme';

import { Icon, type LucideIcon } from '../Icon';
import { Text } from '../Text';

/** The shape of every progress photo and its placeholder. */
export const PHOTO_FRAME_STYLE = {
  width: '100%',
  aspectRatio: 3 / 4,
  borderRadius: RADII.control,
} as const;

export function EmptyPhotoFrame({ icon, label }: { icon: LucideIcon; label: string }): ReactNode {
  return (
    <View style={useStyles().frame}>
      <Icon icon={icon} color="body" />
      <Text variant="captionMedium" color="secondary" align="center">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  frame: {
    ...PHOTO_FRAME_STYLE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.border,
    backgroundColor: palette.surfaceInset,
  },
}));

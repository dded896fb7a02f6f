import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createStyles, RADII, SIZES, SPACING, useTextColor } from '@/theme';

import { Icon, type LucideIcon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'inverse',
  secondary: 'primary',
  plain: 'primary',
  destructive: 'error',
} as const;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  isLoading?: boolean;
  /** For a button inside a row or a notice. */
  isCompact?: boolean;
  /** Shares the width of a `Row` with its siblings. */
  fill?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isLoading,
  isCompact,
  fill,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  const spinnerColor = useTextColor(color);
  const hasRoomForIcon = !useIsLargeText();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        fill && styles.fill,
        style,
      ]}
      {...touchableProps}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden size="small" color={spinnerColor} />
      ) : (
        icon && hasRoomForIcon && <Icon icon={icon} size={16} color={color} />
      )}
      <Text variant={isCompact ? 'label' : 'button'} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  button: {
    maxWidth: '100%',
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.md },
  fill: { flex: 1, paddingHorizontal: SPACING.sm },
  primary: { backgroundColor: palette.text.primary },
  secondary: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.border },
  destructive: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.border },
  plain: { paddingHorizontal: SPACING.sm },
}));

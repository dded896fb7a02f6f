import type { ReactNode } from 'react';

import { createStyles, RADII, SIZES } from '@/theme';

import { Icon, type LucideIcon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  variant?: 'outlined' | 'filled' | 'plain';
}

export function IconButton({
  icon,
  label,
  variant = 'outlined',
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      <Icon icon={icon} color={variant === 'filled' ? 'inverse' : 'primary'} />
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    borderRadius: RADII.round,
  },
  outlined: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.border },
  filled: { backgroundColor: palette.text.primary },
  plain: {},
}));

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAvatarTone, getInitials } from '@core/accounts/profile';

import { RADII, type Tone, usePalette } from '@/theme';

import { Icon, type LucideIcon } from './Icon';
import { Text } from './Text';

const DEFAULT_SIZE = 40;

function TintedCircle({
  tone,
  size,
  children,
}: {
  tone: Tone;
  size: number;
  children: ReactNode;
}): ReactNode {
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: usePalette()[tone].tint },
      ]}
    >
      {children}
    </View>
  );
}

/** A person's initials, in a tone that stays the same for her name. */
export function Avatar({ name, size = DEFAULT_SIZE }: { name: string; size?: number }): ReactNode {
  const tone = getAvatarTone(name);
  return (
    <TintedCircle tone={tone} size={size}>
      <Text
        variant="numberSmall"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.34, lineHeight: size / 2 }}
      >
        {getInitials(name)}
      </Text>
    </TintedCircle>
  );
}

export function IconAvatar({
  icon,
  tone,
  size = DEFAULT_SIZE,
}: {
  icon: LucideIcon;
  tone: Tone;
  size?: number;
}): ReactNode {
  return (
    <TintedCircle tone={tone} size={size}>
      <Icon isFixedSize icon={icon} size={size * 0.48} color={tone} />
    </TintedCircle>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
});

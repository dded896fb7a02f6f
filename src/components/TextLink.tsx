import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextLinkProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isSmall?: boolean;
  /** Lets the touch target overlap the gaps above and below, so that its line keeps its height. */
  isInline?: boolean;
}

export function TextLink({
  label,
  isSmall,
  isInline,
  style,
  ...touchableProps
}: TextLinkProps): ReactNode {
  return (
    <Touchable style={[isInline && styles.inline, style]} {...touchableProps}>
      <Text variant={isSmall ? 'captionMedium' : 'bodyMedium'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  inline: { marginVertical: -13, paddingVertical: 13, alignItems: 'flex-end' },
  label: { textDecorationLine: 'underline' },
});

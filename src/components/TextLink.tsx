import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextLinkProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isSmall?: boolean;
}

export function TextLink({ label, isSmall, ...touchableProps }: TextLinkProps): ReactNode {
  return (
    <Touchable {...touchableProps}>
      <Text variant={isSmall ? 'captionMedium' : 'bodyMedium'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ label: { textDecorationLine: 'underline' } });

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme';

import { Column } from './Layout';
import { Text } from './Text';

/** The large title at the top of a screen's content, with an optional explanation. */
export function Introduction({ title, message }: { title: string; message?: string }): ReactNode {
  return (
    <Column gap="sm" style={styles.introduction}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {message ? <Text color="secondary">{message}</Text> : null}
    </Column>
  );
}

const styles = StyleSheet.create({ introduction: { marginVertical: SPACING.xs } });

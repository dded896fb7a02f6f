import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { QueryView } from './QueryView';

/** A `QueryView` around a list that pads itself. Only the skeleton and the error are padded. */
export function ListQueryView<Data>({
  children,
  ...viewProps
}: ComponentProps<typeof QueryView<Data>>): ReactNode {
  return (
    <View style={styles.container}>
      <QueryView {...viewProps}>
        {(data) => <View style={styles.list}>{children(data)}</View>}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingHorizontal: SPACING.xl },
  list: { flex: 1, marginHorizontal: -SPACING.xl },
});

import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '@/theme';

/** Shared by the header and the rows of the set table. */
export const setColumns = StyleSheet.create({
  row: { gap: 6, paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
  number: { minWidth: 28, flexShrink: 0 },
  previous: { flex: 4 },
  field: { flex: 3, minWidth: 52 },
  checkbox: { width: SIZES.touchTarget },
});

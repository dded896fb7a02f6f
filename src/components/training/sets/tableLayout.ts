import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '@/theme';

/** The cells of the set table have a fixed width. */
export const MAX_CELL_FONT_SCALE = 1.4;

/** Shared by the header and the rows of the set table. */
export const columnStyles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
  number: { minWidth: 30, flexShrink: 0 },
  previous: { flex: 4 },
  field: { flex: 3, minWidth: 52 },
  checkbox: { width: SIZES.touchTarget },
});

/** The arrow-shaped sorrel leaf, as SVG paths in a square of `size` units. */
export const LEAF_MARK = {
  size: 48,
  bladePath:
    'M24 3C33 9 37.5 17.5 37.5 26C37.5 31 36.8 35 35 38.5C31 37.8 27 36 24 33C21 36 17 37.8 13 38.5C11.2 35 10.5 31 10.5 26C10.5 17.5 15 9 24 3Z',
  stemPath: 'M24 13V45M24 22L29 17.5M24 28L18.5 23',
  stemWidth: 1.8,
};

import { expect, it } from 'vitest';

import { findDropIndex } from '../findDropIndex';

it.for([
  [100, 1],
  [101, 2],
  [1000, 3],
  [-31, 0],
])('drops row 1, dragged by %i, at index %i', ([translationY, expectedIndex]) => {
  expect(findDropIndex([60, 60, 200, 60], 1, translationY)).toBe(expectedIndex);
});

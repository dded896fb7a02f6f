import type { ReactNode } from 'react';

import { type Category, formatCategory } from './labels';

export function CategoryOptions({ categories }: { categories: readonly Category[] }): ReactNode {
  return categories.map((category) => (
    <option key={category} value={category}>
      {formatCategory(category)}
    </option>
  ));
}

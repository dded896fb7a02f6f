import type { ComponentProps, ReactNode } from 'react';

import { NavigationHeader } from '../NavigationHeader';
import { QueryView } from '../QueryView';
import { Screen } from '../Screen';

/** A `QueryView` around a `FormScreen`. The skeleton and the error get a screen that can be closed. */
export function FormQueryView<Data>(viewProps: ComponentProps<typeof QueryView<Data>>): ReactNode {
  const { query, children } = viewProps;
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen header={<NavigationHeader dismissal="close" />}>
      <QueryView {...viewProps} />
    </Screen>
  );
}

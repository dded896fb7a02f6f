import type { ComponentProps, ReactNode } from 'react';

import { getAccessibleData } from '@/lib/coaching/getAccessibleData';

import { NavigationHeader } from '../NavigationHeader';
import { QueryView } from '../QueryView';
import { Screen } from '../Screen';

/** A `QueryView` around a `FormScreen`. The skeleton and the error get a screen that can be closed. */
export function FormQueryView<Data>(viewProps: ComponentProps<typeof QueryView<Data>>): ReactNode {
  const data = getAccessibleData(viewProps.query);
  if (data !== undefined) return viewProps.children(data);
  return (
    <Screen header={<NavigationHeader dismissal="close" />}>
      <QueryView {...viewProps} />
    </Screen>
  );
}

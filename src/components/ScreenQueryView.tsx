import type { ComponentProps, ReactNode } from 'react';

import { getAccessibleData } from '@/lib/api/getAccessibleData';

import { NavigationHeader } from './NavigationHeader';
import { QueryView } from './QueryView';
import { Screen } from './Screen';

type ScreenQueryViewProps<Data> = ComponentProps<typeof QueryView<Data>> &
  Pick<ComponentProps<typeof NavigationHeader>, 'title' | 'dismissal'>;

/** A `QueryView` around a whole screen. The skeleton and the error get a screen with a header. */
export function ScreenQueryView<Data>({
  title,
  dismissal,
  ...viewProps
}: ScreenQueryViewProps<Data>): ReactNode {
  const data = getAccessibleData(viewProps.query);
  if (data !== undefined) return viewProps.children(data);
  return (
    <Screen header={<NavigationHeader title={title} dismissal={dismissal} />}>
      <QueryView {...viewProps} />
    </Screen>
  );
}

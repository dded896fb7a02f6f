import type { ComponentProps, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { getAccessibleData } from '@/lib/api/getAccessibleData';

import { QueryView } from './QueryView';
import { SCREEN_CONTENT_STYLE } from './Screen';

/** A `QueryView` around a `ScreenList`. The skeleton and the error get a padded scroll view. */
export function ListQueryView<Data>(viewProps: ComponentProps<typeof QueryView<Data>>): ReactNode {
  const data = getAccessibleData(viewProps.query);
  if (data !== undefined) return viewProps.children(data);
  return (
    <ScrollView tabIndex={0} contentContainerStyle={SCREEN_CONTENT_STYLE}>
      <QueryView {...viewProps} />
    </ScrollView>
  );
}

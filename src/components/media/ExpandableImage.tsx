import { type ComponentProps, type ReactNode, useState } from 'react';

import { t } from '@/i18n';

import { Touchable } from '../Touchable';
import { ImageViewer } from './ImageViewer';
import { MediaImage } from './MediaImage';

/** A `MediaImage` that opens full screen on a tap. */
export function ExpandableImage(imageProps: ComponentProps<typeof MediaImage>): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const { path, style } = imageProps;
  return (
    <>
      <Touchable
        aria-label={t('media.viewPhoto')}
        onPress={() => setIsExpanded(true)}
        style={style}
      >
        <MediaImage {...imageProps} />
      </Touchable>
      <ImageViewer path={isExpanded ? path : null} onClose={() => setIsExpanded(false)} />
    </>
  );
}

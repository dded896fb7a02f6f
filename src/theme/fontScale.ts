import { createContext } from 'react';

/** A pinned header or footer cannot scroll, so it stops growing sooner than the content. */
export const MAX_FONT_SCALES = { content: 2, pinned: 1.5, icon: 1.4 } as const;

export const MaxFontScaleContext = createContext<number>(MAX_FONT_SCALES.content);

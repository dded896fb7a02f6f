import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 290;

/** True when the font size leaves no room for two texts side by side. Never true at 100%. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}

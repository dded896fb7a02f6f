import { Dimensions } from 'react-native';

declare global {
  /** Set by the screenshot tests, before they resize the window. */
  var sorrelFontScale: number | undefined;
}

/** Stands in for the phone's text size setting. react-native-web always reports a scale of 1. */
export function reportFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = globalThis.sorrelFontScale ?? 1;
  });
}

import type { TextStyle } from 'react-native';

/** A colour that names a domain. `fill` is for shapes, `text` for text, and `tint` for grounds. */
export type Tone = 'training' | 'nutrition' | 'habit' | 'body' | 'neutral' | 'error';

export type ColorScheme = 'light' | 'dark';

export type Palette = Record<Tone, { fill: string; text: string; tint: string }> & {
  background: string;
  surface: string;
  surfaceInset: string;
  border: string;
  scrim: string;
  /** The selected segment is lighter than its track in both schemes. */
  segment: { track: string; selected: string };
  text: { primary: string; secondary: string; tertiary: string; inverse: string };
};

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    background: '#E8ECE9',
    surface: '#FFFFFF',
    surfaceInset: '#F1F4F2',
    border: '#D3DAD6',
    scrim: 'rgba(15, 22, 24, 0.45)',
    segment: { track: '#D3DAD6', selected: '#FFFFFF' },
    text: { primary: '#0F1618', secondary: '#3B484A', tertiary: '#5A6666', inverse: '#FFFFFF' },
    training: { fill: '#C15A39', text: '#A24428', tint: '#F7E6DF' },
    nutrition: { fill: '#4C8E85', text: '#2F6A62', tint: '#DFEEEB' },
    habit: { fill: '#A07D42', text: '#755A2C', tint: '#F3EBDA' },
    body: { fill: '#5E84A6', text: '#406382', tint: '#E1EAF3' },
    neutral: { fill: '#0F1618', text: '#3B484A', tint: '#F1F4F2' },
    error: { fill: '#B00020', text: '#B00020', tint: '#FBE7EA' },
  },
  dark: {
    background: '#0F1618',
    surface: '#1A2325',
    surfaceInset: '#232E30',
    border: '#2E3A3C',
    scrim: 'rgba(0, 0, 0, 0.65)',
    segment: { track: '#232E30', selected: '#3B484A' },
    text: { primary: '#EEF2F0', secondary: '#C2CCC9', tertiary: '#98A5A3', inverse: '#0F1618' },
    training: { fill: '#DB7652', text: '#EE9C7E', tint: '#38231C' },
    nutrition: { fill: '#5FA99E', text: '#86C9BF', tint: '#17312E' },
    habit: { fill: '#C29C5B', text: '#DDBD84', tint: '#322A19' },
    body: { fill: '#769FC3', text: '#9DBFDD', tint: '#1B2A38' },
    neutral: { fill: '#EEF2F0', text: '#C2CCC9', tint: '#232E30' },
    error: { fill: '#FF8A93', text: '#FF8A93', tint: '#3A1D21' },
  },
};

/** Steps of the 4 pt grid: `xl` is the screen edge, `lg` the card padding, `md` the gap. */
export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;
export type SpacingStep = keyof typeof SPACING;

export const RADII = { control: 8, card: 12, sheet: 20, round: 999 } as const;
export const SIZES = { control: 48, touchTarget: 44 } as const;
export const DURATIONS_MS = { fast: 120, normal: 200, slow: 350 } as const;
export const OPACITIES = { pressed: 0.6, disabled: 0.4 } as const;

export const FONTS = {
  title: 'SpaceGrotesk_500Medium',
  heading: 'SpaceGrotesk_600SemiBold',
  number: 'SpaceGrotesk_700Bold',
  label: 'Archivo_700Bold',
  body: 'DMSans_400Regular',
  bodyMedium: 'DMSans_500Medium',
} as const;

const capitals = {
  fontFamily: FONTS.label,
  letterSpacing: 1.4,
  textTransform: 'uppercase',
} as const;

export const TEXT_STYLES = {
  title: { fontFamily: FONTS.title, fontSize: 30, lineHeight: 34, letterSpacing: -1.1 },
  heading: { fontFamily: FONTS.heading, fontSize: 24, lineHeight: 27, letterSpacing: -0.6 },
  subheading: { fontFamily: FONTS.heading, fontSize: 20, lineHeight: 24, letterSpacing: -0.4 },
  rowTitle: { fontFamily: FONTS.heading, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  numberHero: { fontFamily: FONTS.number, fontSize: 60, lineHeight: 66, letterSpacing: -2.4 },
  numberLarge: { fontFamily: FONTS.number, fontSize: 40, lineHeight: 46, letterSpacing: -1.4 },
  numberMedium: { fontFamily: FONTS.number, fontSize: 24, lineHeight: 28, letterSpacing: -0.6 },
  numberSmall: { fontFamily: FONTS.number, fontSize: 15, lineHeight: 20 },
  label: { ...capitals, fontSize: 11, lineHeight: 14 },
  button: { ...capitals, fontSize: 13, lineHeight: 16 },
  body: { fontFamily: FONTS.body, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: FONTS.bodyMedium, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONTS.body, fontSize: 13, lineHeight: 18 },
  captionMedium: { fontFamily: FONTS.bodyMedium, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: FONTS.bodyMedium, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** The colours of a part on the near and the far side of the body. */
export interface Shades {
  near: string;
  far: string;
}
export type Side = keyof Shades;

export interface Appearance {
  skin: Shades;
  hairColor: string;
  hairStyle: 'ponytail' | 'bun' | 'curls' | 'bob' | 'hijab';
  top: Shades;
  topStyle: 'cropped' | 'tank' | 'longSleeved';
  leggings: Shades;
  /** Scales the widths of the body. */
  girth: number;
}

const SKIN_TONES = {
  fair: { near: '#EBBD9C', far: '#D6A380' },
  light: { near: '#E0AB84', far: '#C9926A' },
  olive: { near: '#CE9668', far: '#B67E53' },
  tan: { near: '#B97B54', far: '#9F6442' },
  brown: { near: '#96603F', far: '#7C4C30' },
  deep: { near: '#7A4A32', far: '#603825' },
};
const RUST = { near: '#C15A39', far: '#A24428' };
const TEAL = { near: '#4C8E85', far: '#39746C' };
const BLUE = { near: '#5E84A6', far: '#486C8C' };
const OCHRE = { near: '#D9A23F', far: '#BC8628' };
const CHARCOAL = { near: '#1B2527', far: '#3B484A' };
const NAVY = { near: '#212E42', far: '#41516A' };
const PLUM = { near: '#3D2733', far: '#5F4552' };

export const APPEARANCES = {
  tanPonytail: {
    skin: SKIN_TONES.tan,
    hairColor: '#251A17',
    hairStyle: 'ponytail',
    top: RUST,
    topStyle: 'cropped',
    leggings: CHARCOAL,
    girth: 1.02,
  },
  deepPonytail: {
    skin: SKIN_TONES.deep,
    hairColor: '#17110F',
    hairStyle: 'ponytail',
    top: RUST,
    topStyle: 'cropped',
    leggings: CHARCOAL,
    girth: 1.05,
  },
  auburnBun: {
    skin: SKIN_TONES.light,
    hairColor: '#7A3F22',
    hairStyle: 'bun',
    top: TEAL,
    topStyle: 'tank',
    leggings: CHARCOAL,
    girth: 1.34,
  },
  greyBun: {
    skin: SKIN_TONES.fair,
    hairColor: '#94979A',
    hairStyle: 'bun',
    top: RUST,
    topStyle: 'tank',
    leggings: CHARCOAL,
    girth: 1.06,
  },
  brownCurls: {
    skin: SKIN_TONES.brown,
    hairColor: '#1E1512',
    hairStyle: 'curls',
    top: OCHRE,
    topStyle: 'cropped',
    leggings: PLUM,
    girth: 1.22,
  },
  blackBob: {
    skin: SKIN_TONES.light,
    hairColor: '#1C1A1D',
    hairStyle: 'bob',
    top: BLUE,
    topStyle: 'cropped',
    leggings: NAVY,
    girth: 0.98,
  },
  oliveHijab: {
    skin: SKIN_TONES.olive,
    hairColor: '#2B4A4A',
    hairStyle: 'hijab',
    top: TEAL,
    topStyle: 'longSleeved',
    leggings: CHARCOAL,
    girth: 1.08,
  },
} satisfies Record<string, Appearance>;

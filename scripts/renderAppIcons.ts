import path from 'node:path';

import sharp from 'sharp';

import { LEAF_MARK } from '@/theme/leafMark';
import { PALETTES } from '@/theme/tokens';

interface IconDefinition {
  fileName: string;
  /** Relative to the project's root. The default is `assets`. */
  outputDirectory?: string;
  sizePx: number;
  /** The fraction of the icon's width that the mark takes. */
  markScale: number;
  bladeColor: string;
  stemColor: string;
  backgroundColor?: string;
}

const { light, dark } = PALETTES;
const LIGHT_MARK = { sizePx: 1024, bladeColor: light.training.fill, stemColor: light.text.primary };
const DARK_MARK = { sizePx: 1024, bladeColor: dark.training.fill, stemColor: dark.text.primary };
const WHITE_MARK = { sizePx: 1024, bladeColor: '#FFFFFF', stemColor: '#FFFFFF' };

const WEAR_RESOURCES = 'targets/wear/src/main/res';

const ICONS: IconDefinition[] = [
  { ...LIGHT_MARK, fileName: 'icon.png', markScale: 0.74, backgroundColor: light.training.tint },
  { ...LIGHT_MARK, fileName: 'adaptive-icon.png', markScale: 0.5 },
  { ...WHITE_MARK, fileName: 'monochrome-icon.png', markScale: 0.5 },
  { ...LIGHT_MARK, fileName: 'splash-icon.png', markScale: 0.8 },
  { ...DARK_MARK, fileName: 'splash-icon-dark.png', markScale: 0.8 },
  { ...WHITE_MARK, fileName: 'notification-icon.png', markScale: 1, sizePx: 96 },
  {
    ...LIGHT_MARK,
    fileName: 'watch-icon.png',
    markScale: 0.68,
    backgroundColor: light.training.tint,
  },
  { ...DARK_MARK, fileName: 'watch-mark.png', markScale: 1, sizePx: 120 },
  {
    ...LIGHT_MARK,
    fileName: 'ic_launcher_foreground.png',
    outputDirectory: `${WEAR_RESOURCES}/mipmap-xxxhdpi`,
    markScale: 0.5,
    sizePx: 432,
  },
  {
    ...DARK_MARK,
    fileName: 'leaf_mark.png',
    outputDirectory: `${WEAR_RESOURCES}/drawable-nodpi`,
    markScale: 1,
    sizePx: 120,
  },
];

async function renderIcon({
  fileName,
  outputDirectory = 'assets',
  sizePx,
  markScale,
  bladeColor,
  stemColor,
  backgroundColor,
}: IconDefinition): Promise<void> {
  const viewSize = LEAF_MARK.size / markScale;
  const origin = (LEAF_MARK.size - viewSize) / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
      viewBox="${origin} ${origin} ${viewSize} ${viewSize}">
      <path d="${LEAF_MARK.bladePath}" fill="${bladeColor}"/>
      <path d="${LEAF_MARK.stemPath}" stroke="${stemColor}"
        stroke-width="${LEAF_MARK.stemWidth}" stroke-linecap="round"/>
    </svg>`;
  await sharp(Buffer.from(svg))
    .flatten(backgroundColor ? { background: backgroundColor } : false)
    .toFile(path.join(__dirname, '..', outputDirectory, fileName));
}

void Promise.all(ICONS.map(renderIcon));

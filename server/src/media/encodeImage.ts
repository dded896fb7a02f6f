import sharp from 'sharp';

import { createFieldError } from '@core/common/api';
import { type ImageVariant, MAX_EDGE_PX, MAX_UPLOAD_PIXEL_COUNT } from '@core/media/schemas';

import { RequestError } from '../http/RequestError';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const JPEG_QUALITY = 82;

function throwInvalidImageError(): never {
  throw new RequestError(
    415,
    createFieldError('invalid_image', 'file', 'must be a complete JPEG, PNG or WebP image'),
  );
}

/** Reads only the header, so an oversized image is refused before it is decoded. */
async function validateHeader(input: Buffer): Promise<void> {
  if (input.length === 0) throwInvalidImageError();
  const { format, width, height } = await sharp(input, { limitInputPixels: false })
    .metadata()
    .catch(throwInvalidImageError);
  if (!ACCEPTED_FORMATS.includes(format)) throwInvalidImageError();
  if (width * height > MAX_UPLOAD_PIXEL_COUNT) {
    const message = `must have at most ${MAX_UPLOAD_PIXEL_COUNT} pixels, received ${width} x ${height}`;
    throw new RequestError(413, createFieldError('image_too_large', 'file', message));
  }
}

function encodeVariant(input: Buffer, variant: ImageVariant): Promise<Buffer> {
  const edgePx = MAX_EDGE_PX[variant];
  return sharp(input, { autoOrient: true })
    .resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/** Returns upright JPEG variants of `input`. sharp omits all metadata from its output. */
export async function encodeImage(input: Buffer): Promise<Record<ImageVariant, Buffer>> {
  await validateHeader(input);
  const full = await encodeVariant(input, 'full').catch(throwInvalidImageError);
  return { full, thumbnail: await encodeVariant(full, 'thumbnail') };
}

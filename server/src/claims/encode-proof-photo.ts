import sharp from 'sharp';
import { InvalidFieldError } from '../common/api-error.js';

const MAX_INPUT_PIXEL_COUNT = 25_000_000;
const MAX_OUTPUT_SIDE = 1600;
const JPEG_OR_PNG_SIGNATURE = /^(ffd8ff|89504e47)/;

function createPhotoError(): InvalidFieldError {
  const detail = `photo must be a base64 JPEG or PNG of at most ${MAX_INPUT_PIXEL_COUNT} pixels`;
  return new InvalidFieldError('photo', 'unreadable_photo', detail);
}

/** Returns an upright JPEG of the pixels alone: sharp drops all metadata, including the GPS position. */
export async function encodeProofPhoto(base64: string): Promise<Buffer> {
  const input = Buffer.from(base64, 'base64');
  // The signature check keeps uploads away from sharp's other decoders, such as the one for SVG.
  if (!JPEG_OR_PNG_SIGNATURE.test(input.toString('hex', 0, 4))) throw createPhotoError();
  try {
    return await sharp(input, { limitInputPixels: MAX_INPUT_PIXEL_COUNT, autoOrient: true })
      .resize(MAX_OUTPUT_SIDE, MAX_OUTPUT_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch {
    throw createPhotoError();
  }
}

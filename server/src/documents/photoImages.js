import sharp from 'sharp';
import { ApiError } from '../errors/ApiError.js';
import { LIMITS } from '../schemas/limits.js';
import { stripJpegMetadata } from './jpegSegments.js';

const PHOTO_JPEG_QUALITY = 85;
const THUMBNAIL_JPEG_QUALITY = 75;
const THUMBNAIL_LONG_EDGE_PIXELS = 400;
const UPRIGHT_ORIENTATION = 1;

// The first bytes of JPEG, PNG and WebP in hexadecimal. No other decoder of sharp, such as SVG's, sees an upload.
const ACCEPTED_SIGNATURE_PATTERN = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const SIGNATURE_LENGTH = 12;

function rejectAsCorrupt(error) {
  const [cause] = error.message.split('\n');
  throw new ApiError('photo_corrupt', `The image is truncated or corrupt: ${cause}`);
}

async function readAcceptedHeader(upload) {
  if (!ACCEPTED_SIGNATURE_PATTERN.test(upload.toString('hex', 0, SIGNATURE_LENGTH))) {
    throw new ApiError('photo_format_unsupported', 'Expected a JPEG, PNG or WebP image as the request body');
  }

  const header = await sharp(upload, { limitInputPixels: false }).metadata().catch(rejectAsCorrupt);
  if (header.width * header.height > LIMITS.maxPhotoPixels) {
    const message = `Expected at most ${LIMITS.maxPhotoPixels} pixels, received ${header.width}x${header.height}`;
    throw new ApiError('photo_too_many_pixels', message);
  }
  return header;
}

/** Removing an orientation or a colour profile changes how the pixels look, so they have to be converted. */
function hasStorablePixels({ width, height, space, hasProfile, orientation = UPRIGHT_ORIENTATION }) {
  return (
    Math.max(width, height) <= LIMITS.photoLongEdgePixels &&
    orientation === UPRIGHT_ORIENTATION &&
    space !== 'cmyk' &&
    !hasProfile
  );
}

function encodeJpeg(image, longEdgePixels, quality) {
  return sharp(image, { autoOrient: true })
    .resize(longEdgePixels, longEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality });
}

/** A header says nothing about the rest of the file. Reaching the last pixel decodes all of it. */
async function assertDecodable(jpeg, { width, height }) {
  const lastPixel = { left: width - 1, top: height - 1, width: 1, height: 1 };
  await sharp(jpeg).extract(lastPixel).raw().toBuffer().catch(rejectAsCorrupt);
}

async function reencodePhoto(upload) {
  const { data, info } = await encodeJpeg(upload, LIMITS.photoLongEdgePixels, PHOTO_JPEG_QUALITY)
    .toBuffer({ resolveWithObject: true })
    .catch(rejectAsCorrupt);
  return { content: data, width: info.width, height: info.height };
}

/** Returns `{ content, width, height }` of an upright JPEG within the size limit and without metadata. */
export async function normalizePhotoImage(upload) {
  const header = await readAcceptedHeader(upload);
  if (header.format !== 'jpeg') return reencodePhoto(upload);

  const strippedJpeg = stripJpegMetadata(upload);
  if (!strippedJpeg) throw new ApiError('photo_corrupt', 'The JPEG segments do not reach the end marker');
  if (!hasStorablePixels(header)) return reencodePhoto(upload);

  await assertDecodable(strippedJpeg, header);
  return { content: strippedJpeg, width: header.width, height: header.height };
}

export function createThumbnailImage(jpeg) {
  return encodeJpeg(jpeg, THUMBNAIL_LONG_EDGE_PIXELS, THUMBNAIL_JPEG_QUALITY).toBuffer();
}

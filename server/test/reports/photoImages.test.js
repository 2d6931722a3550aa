import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { normalizePhotoImage } from '../../src/documents/photoImages.js';
import { createImage } from '../support/reportFixtures.js';

const SECRET = 'private-location';

function createPlainImage(width, height, background = 'gray') {
  return sharp({ create: { width, height, channels: 4, background } });
}

function insertSegment(jpeg, marker, text) {
  const segmentHeader = Buffer.from([0xff, marker, 0, text.length + 2]);
  return Buffer.concat([jpeg.subarray(0, 2), segmentHeader, Buffer.from(text), jpeg.subarray(2)]);
}

async function readStoredMetadata(image) {
  const { content } = await normalizePhotoImage(await image.toBuffer());
  return sharp(content).metadata();
}

describe('normalizePhotoImage', () => {
  it('turns a 4000×3000 JPEG with orientation 6 into an upright 1200×1600', async () => {
    const metadata = await readStoredMetadata(
      createPlainImage(4000, 3000).withMetadata({ orientation: 6 }).jpeg(),
    );

    expect(metadata).toMatchObject({ width: 1200, height: 1600 });
    expect(metadata.exif).toBeUndefined();
  });

  it('rotates a small JPEG without enlarging it', async () => {
    const metadata = await readStoredMetadata(
      createPlainImage(800, 600).withMetadata({ orientation: 8 }).jpeg(),
    );

    expect(metadata).toMatchObject({ width: 600, height: 800 });
  });

  it.each([false, true])('keeps the bytes of a clean 800×600 JPEG (progressive: %s)', async (progressive) => {
    const jpeg = await createImage(800, 600).jpeg({ progressive }).toBuffer();

    expect((await normalizePhotoImage(jpeg)).content.equals(jpeg)).toBe(true);
  });

  it.each([
    ['EXIF', (jpeg) => insertSegment(jpeg, 0xe1, `Exif\0\0${SECRET}`)],
    ['a comment', (jpeg) => insertSegment(jpeg, 0xfe, SECRET)],
    ['a vendor segment', (jpeg) => insertSegment(jpeg, 0xe5, SECRET)],
    ['fill bytes', (jpeg) => Buffer.concat([jpeg.subarray(0, -2), Buffer.from('ffffffd9', 'hex')])],
    ['trailing data', (jpeg) => Buffer.concat([jpeg, Buffer.from(SECRET)])],
  ])('removes %s without re-encoding', async (_, addMetadata) => {
    const jpeg = await createImage().jpeg().toBuffer();

    expect((await normalizePhotoImage(addMetadata(jpeg))).content.equals(jpeg)).toBe(true);
  });

  it.each([
    [
      'PNG',
      () =>
        createImage()
          .withExif({ IFD0: { Artist: SECRET } })
          .png(),
    ],
    ['WebP', () => createImage().webp()],
    ['CMYK', () => createImage().toColourspace('cmyk').jpeg()],
    ['Display P3', () => createImage().withIccProfile('p3').jpeg()],
  ])('converts %s to an sRGB JPEG without metadata', async (_, createUpload) => {
    const metadata = await readStoredMetadata(createUpload());

    expect(metadata).toMatchObject({ format: 'jpeg', space: 'srgb', hasProfile: false, width: 320 });
    expect(metadata.exif).toBeUndefined();
  });

  it('draws transparency as white', async () => {
    const { content } = await normalizePhotoImage(
      await createPlainImage(8, 8, 'transparent').png().toBuffer(),
    );

    expect((await sharp(content).raw().toBuffer())[0]).toBe(255);
  });

  describe.each(['jpeg', 'png', 'webp'])('with a %s file', (format) => {
    it.each([20, 5000, -200])('refuses the first %i bytes', async (endOffset) => {
      const upload = (await createImage(800, 600).toFormat(format).toBuffer()).subarray(0, endOffset);

      await expect(normalizePhotoImage(upload)).rejects.toMatchObject({ code: 'photo_corrupt' });
    });
  });

  it('refuses a JPEG above the size limit that lacks its last bytes', async () => {
    const upload = (await createPlainImage(4000, 3000).jpeg().toBuffer()).subarray(0, -20);

    await expect(normalizePhotoImage(upload)).rejects.toMatchObject({ code: 'photo_corrupt' });
  });

  it.each([5000, -100])('refuses a JPEG cut at byte %i that still has its end marker', async (endOffset) => {
    const jpeg = await createImage(1600, 1200).jpeg().toBuffer();
    const upload = Buffer.concat([jpeg.subarray(0, endOffset), jpeg.subarray(-2)]);

    await expect(normalizePhotoImage(upload)).rejects.toMatchObject({ code: 'photo_corrupt' });
  });

  it.each([
    ['SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['GIF', () => createImage().gif().toBuffer()],
    ['text', () => Buffer.from('not an image')],
  ])('refuses %s', async (_, createUpload) => {
    await expect(normalizePhotoImage(await createUpload())).rejects.toMatchObject({
      code: 'photo_format_unsupported',
    });
  });

  it('refuses more than 50 megapixels from the header alone', async () => {
    const jpeg = await createImage().jpeg().toBuffer();
    const frameHeaderOffset = jpeg.indexOf('ffc00011', 'hex');
    jpeg.writeUInt16BE(30_000, frameHeaderOffset + 5);
    jpeg.writeUInt16BE(30_000, frameHeaderOffset + 7);

    await expect(normalizePhotoImage(jpeg)).rejects.toMatchObject({ code: 'photo_too_many_pixels' });
  });
});

// A JPEG file is a sequence of segments: 0xFF, a marker byte, a two-byte length and a payload (ITU T.81, annex B).
const MARKER_PREFIX = 0xff;
const MARKER_LENGTH = 2;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const COMMENT = 0xfe;
const FIRST_APPLICATION_MARKER = 0xe0;
const LAST_APPLICATION_MARKER = 0xef;
const ADOBE_COLOR_TRANSFORM = 0xee;
const FIRST_RESTART_MARKER = 0xd0;
const LAST_RESTART_MARKER = 0xd7;
const JFIF_LENGTH_WITHOUT_THUMBNAIL = 16;
const MAX_SEGMENT_COUNT = 1000;

function isMetadataSegment(marker, length) {
  if (marker === FIRST_APPLICATION_MARKER) return length !== JFIF_LENGTH_WITHOUT_THUMBNAIL;
  if (marker === ADOBE_COLOR_TRANSFORM) return false;
  return marker === COMMENT || (marker > FIRST_APPLICATION_MARKER && marker <= LAST_APPLICATION_MARKER);
}

/** Inside a scan's pixel data, 0xFF is followed by 0 or a restart marker. Any other byte starts a segment. */
function findEndOfScan(jpeg, scanOffset) {
  let offset = jpeg.indexOf(MARKER_PREFIX, scanOffset);
  while (offset !== -1) {
    const nextByte = jpeg[offset + 1];
    if (nextByte !== 0 && !(nextByte >= FIRST_RESTART_MARKER && nextByte <= LAST_RESTART_MARKER))
      return offset;
    offset = jpeg.indexOf(MARKER_PREFIX, offset + MARKER_LENGTH);
  }
  return jpeg.length;
}

/**
 * Removes EXIF, XMP, IPTC, comments, vendor segments and trailing data, and leaves the pixel data as it is.
 * Returns null for a file whose segments do not follow each other directly up to the end marker.
 */
export function stripJpegMetadata(jpeg) {
  const keptParts = [jpeg.subarray(0, MARKER_LENGTH)];
  let offset = MARKER_LENGTH;

  for (let segmentIndex = 0; segmentIndex < MAX_SEGMENT_COUNT; segmentIndex += 1) {
    // Any number of 0xFF fill bytes may precede a marker.
    while (jpeg[offset] === MARKER_PREFIX && jpeg[offset + 1] === MARKER_PREFIX) offset += 1;
    const marker = jpeg[offset + 1];
    const lengthOffset = offset + MARKER_LENGTH;
    if (jpeg[offset] !== MARKER_PREFIX) return null;
    if (marker === END_OF_IMAGE) return Buffer.concat([...keptParts, jpeg.subarray(offset, lengthOffset)]);
    if (lengthOffset + 2 > jpeg.length) return null;

    const length = jpeg.readUInt16BE(lengthOffset);
    const payloadEnd = lengthOffset + length;
    const segmentEnd = marker === START_OF_SCAN ? findEndOfScan(jpeg, payloadEnd) : payloadEnd;
    if (!isMetadataSegment(marker, length)) keptParts.push(jpeg.subarray(offset, segmentEnd));
    offset = segmentEnd;
  }
  return null;
}

import { closeSync, openSync, readSync } from 'node:fs';
import path from 'node:path';
import { bytesToHeader, TileType } from 'pmtiles';

const HEADER_BYTE_COUNT = 127;
const SIGNATURE = 'PMTiles\x03';

function readHeaderBytes(file) {
  const bytes = Buffer.alloc(HEADER_BYTE_COUNT);
  const fileDescriptor = openSync(file);
  try {
    readSync(fileDescriptor, bytes);
  } finally {
    closeSync(fileDescriptor);
  }
  return bytes;
}

/** Returns the absolute `file` and the `bounds` that it covers. Throws unless it is a PMTiles file of vector tiles. */
export function readBasemap(file) {
  const bytes = readHeaderBytes(file);
  if (bytes.toString('latin1', 0, SIGNATURE.length) !== SIGNATURE) {
    throw new Error('Expected a PMTiles file of version 3');
  }

  const { tileType, minLon, minLat, maxLon, maxLat } = bytesToHeader(bytes.buffer);
  if (tileType !== TileType.Mvt) throw new Error(`Expected vector tiles, received tile type ${tileType}`);
  return { file: path.resolve(file), bounds: { west: minLon, south: minLat, east: maxLon, north: maxLat } };
}

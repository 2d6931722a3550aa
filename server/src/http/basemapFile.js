import { ApiError } from '../errors/ApiError.js';

/** Serves the basemap by range requests, and to anyone: like the console's assets, it holds no record. */
export function createBasemapFileHandler({ basemap }) {
  return function sendBasemapFile(request, response) {
    if (!basemap) throw new ApiError('not_found', 'BASEMAP_FILE is not set');
    // no-transform turns compression off, which would invalidate the byte ranges.
    const headers = { 'Cache-Control': 'public, max-age=3600, no-transform' };
    response.sendFile(basemap.file, { headers, dotfiles: 'allow' });
  };
}

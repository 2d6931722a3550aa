import compression from 'compression';

/** An import can answer with an error for each row. Other writes have short responses. */
function canHaveLongResponse({ method, path }) {
  return method === 'GET' || path.startsWith('/api/imports/');
}

/** The library's own `filter` comes too late: a request that it has seen stays in memory until a full garbage collection. */
export function createCompressor() {
  const compressResponse = compression();
  return function compressLongResponse(request, response, next) {
    if (canHaveLongResponse(request)) compressResponse(request, response, next);
    else next();
  };
}

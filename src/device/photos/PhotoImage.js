import { Image } from 'expo-image';
import { getDocumentFile } from './files';

const FADE_DURATION_MS = 120;

function buildImageSource({ path, url, token, userId }) {
  if (path) return { uri: getDocumentFile(path).uri };
  // The cache ignores headers, so the user's id keeps one user's photos from being served to the next.
  return { uri: url, headers: { Authorization: `Bearer ${token}` }, cacheKey: `${userId}:${url}` };
}

/**
 * @param {{ path: string } | { url: string, token: string, userId: string }} props.source A file in the document
 *   directory, or a photo of the API.
 * @param {'cover' | 'contain'} props.contentFit
 */
export function PhotoImage({ source, contentFit, onError, style }) {
  return (
    <Image
      source={buildImageSource(source)}
      cachePolicy={source.path ? 'memory' : 'memory-disk'}
      contentFit={contentFit}
      transition={FADE_DURATION_MS}
      onError={onError}
      style={style}
    />
  );
}

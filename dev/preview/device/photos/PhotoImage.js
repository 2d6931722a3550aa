import { useEffect, useEffectEvent, useState } from 'react';
import { Image } from 'react-native';
import { files } from './files';

/** An <img> cannot send a bearer token, so the bytes are fetched first. */
async function loadBlob({ path, url, token }) {
  if (path) {
    const bytes = await files.readFile(path);
    if (!bytes) throw new Error(`File ${path} is missing`);
    return new Blob([bytes], { type: 'image/jpeg' });
  }
  const response = await fetch(url, { headers: { Authorization: `Bearer ${token}` } });
  if (!response.ok) throw new Error(`GET ${url} answered ${response.status}`);
  return response.blob();
}

export function PhotoImage({ source: { path, url, token }, contentFit, onError, style }) {
  const [uri, setUri] = useState(null);
  const reportError = useEffectEvent(() => onError?.());

  useEffect(() => {
    loadBlob({ path, url, token }).then(
      (blob) => setUri(URL.createObjectURL(blob)),
      () => reportError(),
    );
  }, [path, url, token]);

  useEffect(() => () => URL.revokeObjectURL(uri), [uri]);

  return uri && <Image source={{ uri }} resizeMode={contentFit} style={style} />;
}
